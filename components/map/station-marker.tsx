import { memo, type ReactNode } from 'react';
import { getCountColor } from '@/constants/count-appearance';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFavoriteStation } from '@/hooks/use-favorite-station';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationState } from '@/hooks/use-stations';
import { getMarkerAppearance } from '@/lib/map/marker-appearance';
import type { MapMode } from '@/lib/stations/station';
import { MARKER_LAYERS } from './marker-layers';
import { StationMarkerFace } from './station-marker-face';
import { ViewMarker } from './view-marker';

const REGULAR_BOX = { width: 48, height: 48, anchorY: 0.5 };
/** The anchor is the tip of the pointer. */
const SELECTED_BOX = { width: 68, height: 68, anchorY: 0.93 };

interface StationMarkerProps {
  stationId: string;
  mode: MapMode;
  isSelected: boolean;
}

/** Subscribes by id, so a refresh re-renders it only when its own count changed. */
export const StationMarker = memo(function StationMarker({
  stationId,
  mode,
  isSelected,
}: StationMarkerProps): ReactNode {
  const { map } = useAppStores();
  const { t } = useLocalizer();
  const { isFavorite, label } = useFavoriteStation(stationId);
  const marker = useStationState(({ stationsById, hasMechanicalBikes, isStale }) => {
    const station = stationsById.get(stationId);
    if (!station) return null;
    const { name, lat, lon } = station;
    return { name, lat, lon, isStale, ...getMarkerAppearance(station, mode, hasMechanicalBikes) };
  });
  if (!marker) return null;

  const { name, lat, lon, isStale, ...appearance } = marker;
  const color = getCountColor(mode, appearance.count, isStale);
  const face = { ...appearance, color, isFavorite, isSelected };
  const countText =
    appearance.style === 'closed'
      ? t('stations.closure.closed')
      : t(`stations.count.${mode}`, { count: appearance.count });

  function getLayer(): number {
    if (isSelected) return MARKER_LAYERS.selectedStation;
    if (isFavorite) return MARKER_LAYERS.favoriteStation;
    return appearance.count > 0 ? MARKER_LAYERS.station : MARKER_LAYERS.emptyStation;
  }

  return (
    <ViewMarker
      // Apple Maps misplaces a marker whose size changes.
      key={String(isSelected)}
      lat={lat}
      lon={lon}
      {...(isSelected ? SELECTED_BOX : REGULAR_BOX)}
      contentKey={Object.values(face).join()}
      zIndex={getLayer()}
      label={`${label ?? name}, ${countText}`}
      onPress={() => map.selectStation({ id: stationId, lat, lon })}
    >
      <StationMarkerFace {...face} />
    </ViewMarker>
  );
});
