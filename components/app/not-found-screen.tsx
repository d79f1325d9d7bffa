import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useLocalizer } from '@/hooks/use-localizer';
import { navigateToMap } from '@/hooks/use-map-navigation';

export function NotFoundScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="wrong-location"
          color="dock"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.notFound.action'), icon: 'map', onPress: navigateToMap }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
