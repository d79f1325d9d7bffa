import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useLocalizer } from '@/hooks/use-localizer';

export function ListButton(): ReactNode {
  const { t } = useLocalizer();
  return (
    <IconButton
      icon="format-list-bulleted"
      variant="floating"
      label={t('map.list')}
      onPress={() => router.navigate('/list')}
    />
  );
}
