import { useStore } from 'zustand';
import { isMonitoring } from '@/lib/arrival/arrival-watch';
import { useAppStores } from './use-app-stores';
import { useActiveWatch } from './use-watch';

/** Returns the id of the saved address that the monitored route leads to. */
export function useMonitoredAddressId(): string | undefined {
  const { savedAddresses } = useAppStores();
  const watch = useActiveWatch();
  return useStore(savedAddresses, () =>
    watch && isMonitoring(watch) ? savedAddresses.findAt(watch)?.id : undefined,
  );
}
