import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useWatchBlocker } from '@/hooks/use-watch';
import { needsSystemSettings, type WatchBlocker } from '@/lib/arrival/watch-blocker';

const BLOCKER_ICONS: Record<WatchBlocker, IconName> = {
  locationServicesOff: 'location-off',
  locationDenied: 'location-off',
  backgroundDenied: 'location-off',
  impreciseLocation: 'location-searching',
  notificationsDenied: 'notifications-off',
  offline: 'cloud-off',
};

/** Says why a monitored route cannot start. Renders nothing when it can. */
export function WatchBlockerNotice(): ReactNode {
  const { externalApps } = useAppStores().services;
  const { t } = useLocalizer();
  const blocker = useWatchBlocker();
  if (!blocker) return null;

  const action = { label: t('common.openSettings'), onPress: externalApps.openSystemSettings };
  return (
    <Notice
      icon={BLOCKER_ICONS[blocker]}
      message={t(`arrival.startFailure.${blocker}`)}
      action={needsSystemSettings(blocker) ? action : undefined}
    />
  );
}
