import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/hooks/use-app-stores';
import { useMapMode } from '@/hooks/use-map-mode';
import { useVisibleMarkers } from '@/hooks/use-visible-markers';
import { useRouteStationId } from '@/hooks/use-watch';
import { ClusterMarker } from './cluster-marker';
import { StationMarker } from './station-marker';

export const StationMarkers = memo(function StationMarkers(): ReactNode {
  const mode = useMapMode();
  const { stationIds, clusters } = useVisibleMarkers();
  const routeStationId = useRouteStationId();
  const selectedId = useStore(useAppStores().map, ({ selection }) =>
    selection?.kind === 'station' ? selection.stationId : null,
  );
  // The highlighted station keeps its own marker even where a cluster covers it.
  const highlightedId = selectedId ?? routeStationId;
  const markerIds = new Set(highlightedId === null ? stationIds : [...stationIds, highlightedId]);

  return (
    <>
      {clusters.map((cluster) => (
        <ClusterMarker key={cluster.id} {...cluster} mode={mode} />
      ))}
      {[...markerIds].map((id) => (
        <StationMarker
          key={id}
          stationId={id}
          mode={id === routeStationId ? 'docks' : mode}
          isSelected={id === highlightedId}
        />
      ))}
    </>
  );
});
