import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { NavigationApp } from '@/lib/directions/directions-links';
import { useAppStores } from './use-app-stores';

/** Null until the first query completes. Queries again on each return to the foreground. */
export function useInstalledNavigationApps(): NavigationApp[] | null {
  const { directions, device } = useAppStores();
  const isActive = useStore(device, (state) => state.isActive);
  const [installedApps, setInstalledApps] = useState<NavigationApp[] | null>(null);

  useEffect(() => {
    if (isActive) void directions.listInstalledApps().then(setInstalledApps);
  }, [directions, isActive]);

  return installedApps;
}
