import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { IconName } from '@/components/ui/icon';
import { IconRow } from '@/components/ui/icon-row';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { getLocationAccess } from '@/lib/permissions/get-location-access';
import type { PermissionKind } from '@/lib/permissions/permission-store';

export function LocationPermissionRow(): ReactNode {
  const { t } = useLocalizer();
  const access = useStore(useAppStores().permissions, getLocationAccess);
  const isOff = access === 'servicesOff' || access === 'denied' || access === 'notAsked';

  return (
    <PermissionRow
      icon={isOff ? 'near-me-disabled' : 'near-me'}
      title={t('settings.permissions.location.title')}
      status={t(`settings.permissions.location.${access}`)}
      isSufficient={access === 'always'}
      promptKind={access === 'notAsked' ? 'foreground' : null}
    />
  );
}

export function NotificationPermissionRow(): ReactNode {
  const { t } = useLocalizer();
  const status = useStore(useAppStores().permissions, (state) => state.notifications);

  return (
    <PermissionRow
      icon={status === 'granted' ? 'notifications-active' : 'notifications-off'}
      title={t('settings.permissions.notifications.title')}
      status={t(`settings.permissions.notifications.${status === 'granted' ? 'on' : 'off'}`)}
      isSufficient={status === 'granted'}
      promptKind={status === 'undetermined' ? 'notifications' : null}
    />
  );
}

interface PermissionRowProps {
  icon: IconName;
  title: string;
  status: string;
  /** True when the permission is enough for arrival alerts. */
  isSufficient: boolean;
  /** Set for a permission that was never requested, which the system settings do not list yet. */
  promptKind: PermissionKind | null;
}

function PermissionRow({
  icon,
  title,
  status,
  isSufficient,
  promptKind,
}: PermissionRowProps): ReactNode {
  const { permissions, services } = useAppStores();
  return (
    <IconRow
      icon={icon}
      iconColor={isSufficient ? 'position' : 'caution'}
      title={title}
      value={isSufficient ? status : undefined}
      subtitle={isSufficient ? undefined : status}
      hasChevron
      onPress={() =>
        promptKind ? permissions.request(promptKind) : services.externalApps.openSystemSettings()
      }
    />
  );
}
