import type { ReactNode } from 'react';
import { WatchPanel } from '@/components/arrival/watch-panel';
import { LocationIntroPanel } from '@/components/position/location-intro-panel';
import { useIsLocationIntroVisible } from '@/hooks/use-location-hints';
import { useActiveWatch } from '@/hooks/use-watch';
import { NearestStationPanel } from './nearest-station-panel';

/** The panel at the bottom of Map. */
export function MapPanel(): ReactNode {
  const watch = useActiveWatch();
  const isLocationIntroVisible = useIsLocationIntroVisible();

  if (watch) return <WatchPanel />;
  return isLocationIntroVisible ? <LocationIntroPanel /> : <NearestStationPanel />;
}
