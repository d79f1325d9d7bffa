import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconRow } from '@/components/ui/icon-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useInstalledNavigationApps } from '@/hooks/use-navigation-apps';
import { listChooserApps } from '@/lib/directions/directions';
import {
  supportsTravelMode,
  type Destination,
  type NavigationApp,
  type TravelMode,
} from '@/lib/directions/directions-links';
import { NAVIGATION_APP_APPEARANCE } from './navigation-app-appearance';

const TRAVEL_MODES: TravelMode[] = ['walking', 'cycling'];

interface DirectionsSheetProps {
  destination: Destination;
  initialMode: TravelMode;
  onClose: () => void;
}

/** Lets the rider choose a travel mode and the maps app that gives the directions. */
export function DirectionsSheet({
  destination,
  initialMode,
  onClose,
}: DirectionsSheetProps): ReactNode {
  const { directions, services, toasts } = useAppStores();
  const { os, osVersion } = services.deviceInfo;
  const { t } = useLocalizer();
  const installedApps = useInstalledNavigationApps();
  const [mode, setMode] = useState(initialMode);

  function getHint(app: NavigationApp): string | null {
    if (installedApps && !installedApps.includes(app)) return t('directions.opensInBrowser');
    return supportsTravelMode(app, mode, osVersion) ? null : t('directions.chooseModeInApp');
  }

  async function openApp(app: NavigationApp): Promise<void> {
    onClose();
    if (await directions.openDirections(destination, mode, app)) return;
    toasts.showToast({ message: t('directions.openFailed') });
  }

  return (
    <Sheet onClose={onClose}>
      <SheetHeader
        title={t('directions.title')}
        subtitle={t('directions.subtitle', { label: destination.label })}
        onClose={onClose}
      />
      <SegmentedControl
        options={TRAVEL_MODES.map((value) => ({ value, label: t(`directions.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Card>
        {listChooserApps(os, installedApps ?? []).map((app) => (
          <IconRow
            key={app}
            {...NAVIGATION_APP_APPEARANCE[app]}
            title={t(`directions.app.${app}`)}
            subtitle={getHint(app)}
            trailing={<Icon name="arrow-outward" size={20} color="textMuted" />}
            onPress={() => openApp(app)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
