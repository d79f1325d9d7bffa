import type { ReactNode } from 'react';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';

interface LocationSettingsSheetProps {
  reason: 'denied' | 'servicesOff';
  onClose: () => void;
}

/** Explains why there is no position, and links to the system settings. */
export function LocationSettingsSheet({ reason, onClose }: LocationSettingsSheetProps): ReactNode {
  const { externalApps } = useAppStores().services;
  const { t } = useLocalizer();

  return (
    <ConfirmationSheet
      title={t(`position.${reason}.title`)}
      message={t(`position.${reason}.message`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => {
        onClose();
        void externalApps.openSystemSettings();
      }}
      onClose={onClose}
    />
  );
}
