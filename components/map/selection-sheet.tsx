import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PointDetails } from '@/components/point/point-details';
import { StationDetails } from '@/components/stations/station-details';
import { Sheet } from '@/components/ui/sheet';
import { useAppStores } from '@/hooks/use-app-stores';
import { formatCoordinates } from '@/lib/geo/geo-point';

/** Station Sheet or Point Sheet for the map's selection. The map stays usable behind it. */
export function SelectionSheet({
  onHeightChange,
}: {
  onHeightChange: (height: number) => void;
}): ReactNode {
  const { map } = useAppStores();
  const selection = useStore(map, (state) => state.selection);
  if (!selection) return null;

  return (
    <Sheet isModal={false} onClose={map.clearSelection} onHeightChange={onHeightChange}>
      {selection.kind === 'station' ? (
        <StationDetails
          key={selection.stationId}
          stationId={selection.stationId}
          onSelectStation={map.selectStation}
          onClose={map.clearSelection}
        />
      ) : (
        <PointDetails
          key={formatCoordinates(selection.point)}
          point={selection.point}
          knownAddress={selection.address}
          onClose={map.clearSelection}
        />
      )}
    </Sheet>
  );
}
