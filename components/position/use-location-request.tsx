import { useState, type ReactNode } from 'react';
import { useAppStores } from '@/hooks/use-app-stores';
import { useForegroundAccess } from '@/hooks/use-rider-state';
import { LocationSettingsSheet } from './location-settings-sheet';

interface LocationRequest {
  /** Shows the system's prompt where there is one, and otherwise opens `settingsSheet`. */
  requestLocation: () => Promise<void>;
  settingsSheet: ReactNode;
}

export function useLocationRequest(): LocationRequest {
  const { permissions, services } = useAppStores();
  const access = useForegroundAccess();
  const [sheetReason, setSheetReason] = useState<'denied' | 'servicesOff' | null>(null);

  async function requestLocation(): Promise<void> {
    if (access === 'undetermined') {
      await permissions.request('foreground');
    } else if (access === 'servicesOff' && services.deviceInfo.os === 'android') {
      await services.location.requestLocationServices();
      await permissions.refresh();
    } else if (access === 'servicesOff' || access === 'denied') {
      setSheetReason(access);
    }
  }

  return {
    requestLocation,
    settingsSheet: sheetReason && (
      <LocationSettingsSheet reason={sheetReason} onClose={() => setSheetReason(null)} />
    ),
  };
}
