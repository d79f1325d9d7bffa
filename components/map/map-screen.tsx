import { useIsFocused } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TAB_BAR_HEIGHT } from '@/components/app/tab-navigator';
import { WatchOverlay } from '@/components/arrival/watch-overlay';
import { SavedAddressPins } from '@/components/favorites/saved-address-pins';
import { useAppStores } from '@/hooks/use-app-stores';
import { useRiderSensors } from '@/hooks/use-rider-sensors';
import type { GeoPoint } from '@/lib/geo/geo-point';
import { MapCanvas } from './map-canvas';
import { MapControls } from './map-controls';
import { MapPanel } from './map-panel';
import { MapPrimitivesContext } from './map-primitives';
import { MapTopBar } from './map-top-bar';
import { MapUnavailable } from './map-unavailable';
import { SelectedPointOverlay } from './selected-point-overlay';
import { SelectionSheet } from './selection-sheet';
import { ListButton } from './list-button';
import { StationMarkers } from './station-markers';
import { StatusBarScrim } from './status-bar-scrim';

const TOP_MARGIN = 8;
const PANEL_MARGIN = 12;
/** With less map than this between the top bar and a sheet, the top bar is hidden. */
const MIN_VISIBLE_MAP_HEIGHT = 120;

export function MapScreen(): ReactNode {
  const { map, services } = useAppStores();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const hasMap = use(MapPrimitivesContext) !== null;
  const hasSelection = useStore(map, (state) => state.selection !== null);
  const isFocused = useIsFocused();
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  useRiderSensors();

  const topBarBottom = insets.top + TOP_MARGIN + topBarHeight;
  const isTopBarHidden =
    hasSelection && windowHeight - topBarBottom - sheetHeight < MIN_VISIBLE_MAP_HEIGHT;
  // A sheet covers the tab bar, which the map does not extend under.
  const sheetOverlap = sheetHeight - TAB_BAR_HEIGHT - insets.bottom;
  const panelOverlap = panelHeight + PANEL_MARGIN;

  function dropPin(point: GeoPoint): void {
    services.haptics.playImpact();
    map.selectPoint(point);
  }

  return (
    <View className="flex-1 bg-background">
      {hasMap ? (
        <MapCanvas
          topInset={isTopBarHidden ? insets.top : topBarBottom}
          bottomInset={hasSelection ? Math.max(sheetOverlap, panelOverlap) : panelOverlap}
          onPress={map.clearSelection}
          onLongPress={dropPin}
          overlays={
            <>
              <WatchOverlay />
              <SelectedPointOverlay />
            </>
          }
        >
          <SavedAddressPins />
          <StationMarkers />
        </MapCanvas>
      ) : (
        <MapUnavailable topInset={topBarBottom} bottomInset={panelOverlap} />
      )}
      <StatusBarScrim height={insets.top + 2 * TOP_MARGIN} />

      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 justify-between"
        style={{ top: insets.top + TOP_MARGIN, bottom: PANEL_MARGIN }}
      >
        <View
          aria-hidden={isTopBarHidden}
          pointerEvents={isTopBarHidden ? 'none' : 'box-none'}
          style={{ flexShrink: 1, opacity: isTopBarHidden ? 0 : 1 }}
          onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}
        >
          <MapTopBar />
        </View>

        {!hasSelection && (
          <View
            pointerEvents="box-none"
            style={{ gap: PANEL_MARGIN, paddingHorizontal: PANEL_MARGIN }}
          >
            {hasMap && (
              <MapControls>
                <ListButton />
              </MapControls>
            )}
            <View onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
              <MapPanel />
            </View>
          </View>
        )}
      </View>

      {isFocused && <SelectionSheet onHeightChange={setSheetHeight} />}
    </View>
  );
}
