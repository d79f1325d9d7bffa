import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocalizer } from '@/hooks/use-localizer';

/** Replaces the map in an Android build without a Google Maps key. */
export function MapUnavailable({
  topInset,
  bottomInset,
}: {
  topInset: number;
  bottomInset: number;
}): ReactNode {
  const { t } = useLocalizer();
  return (
    <ScrollView
      style={{ marginTop: topInset, marginBottom: bottomInset }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16 }}
    >
      <EmptyState
        icon="map"
        color="brand"
        title={t('map.unavailable.title')}
        message={t('map.unavailable.message')}
        action={{
          label: t('map.unavailable.action'),
          icon: 'format-list-bulleted',
          onPress: () => router.navigate('/list'),
        }}
      />
    </ScrollView>
  );
}
