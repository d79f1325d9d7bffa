import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';

/** The root error boundary. The stores live outside it, so a running watch is unaffected. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { diagnostics, map, services } = useAppStores();
  const { t } = useLocalizer();

  useEffect(() => {
    diagnostics.recordError('render', error);
    services.lifecycle.hideSplashScreen();
  }, [diagnostics, error, services]);

  function retryRender(): void {
    // The open sheet may be what failed to render.
    map.clearSelection();
    void retry();
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="build"
          color="caution"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: retryRender }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
