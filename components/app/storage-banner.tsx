import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';

/** Stays on screen for as long as a personal record cannot be read or written. */
export function StorageBanner({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const { records } = useAppStores();
  const { t } = useLocalizer();
  const failure = useStore(records, (state) => state.failure);
  if (!failure) return null;

  return (
    <Banner
      icon="error-outline"
      color="danger"
      title={t(`common.storage.${failure}.title`)}
      message={t(`common.storage.${failure}.message`)}
      action={{ label: t('common.retry'), onPress: records.retryFailures }}
      isFloating={isFloating}
    />
  );
}
