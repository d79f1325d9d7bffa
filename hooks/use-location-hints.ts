import { useStore } from 'zustand';
import type { LocationHint } from '@/lib/position/location-hints';
import { useAppStores } from './use-app-stores';
import { useForegroundAccess } from './use-rider-state';

/** False until storage has been read, so that a dismissed hint never flashes. */
export function useCanShowHint(hint: LocationHint): boolean {
  return useStore(
    useAppStores().position.dismissedHints,
    ({ value, isLoaded, failure }) => (isLoaded || failure !== null) && !value.includes(hint),
  );
}

export function useIsLocationIntroVisible(): boolean {
  const canShowIntro = useCanShowHint('intro');
  return useForegroundAccess() === 'undetermined' && canShowIntro;
}
