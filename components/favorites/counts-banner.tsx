import type { ReactNode } from 'react';
import { NoDataBanner } from '@/components/stations/no-data-banner';
import { OfflineBanner } from '@/components/stations/offline-banner';
import { useStationLoadState } from '@/hooks/use-station-load-state';

/** Says why the counts are missing or not live. Renders nothing while they are live or loading. */
export function CountsBanner(): ReactNode {
  const loadState = useStationLoadState();
  if (loadState === 'loading') return null;
  if (loadState === 'ready') return <OfflineBanner isFloating={false} />;
  return <NoDataBanner reason={loadState} isFloating={false} />;
}
