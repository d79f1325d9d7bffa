import { useIsFocused } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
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

const PANEL_MARGIN = 12;
const PANEL_POSITION = { left: PANEL_MARGIN, right: PANEL_MARGIN, bottom: PANEL_MARGIN };

export function MapScreen(): ReactNode {
  const { map, services } = useAppStores();
  const insets = useSafeAreaInsets();
  const hasMap = use(MapPrimitivesContext) !== null;
  const hasSelection = useStore(map, (state) => state.selection !== null);
  const isFocused = useIsFocused();
  const [topBarHeight, setTopBarHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  useRiderSensors();

  // A sheet covers the tab bar, which the map does not extend under.
  const sheetOverlap = sheetHeight - TAB_BAR_HEIGHT - insets.bottom;
  const panelOverlap = panelHeight + PANEL_MARGIN;
  const bottomInset = hasSelection ? Math.max(sheetOverlap, panelOverlap) : panelOverlap;

  function dropPin(point: GeoPoint): void {
    services.haptics.playImpact();
    map.selectPoint(point);
  }

  return (
    <View className="flex-1 bg-background">
      {hasMap ? (
        <MapCanvas
          topInset={topBarHeight}
          bottomInset={bottomInset}
          onPress={map.clearSelection}
          onLongPress={dropPin}
        >
          <WatchOverlay />
          <SelectedPointOverlay />
          <SavedAddressPins />
          <StationMarkers />
        </MapCanvas>
      ) : (
        <MapUnavailable topInset={topBarHeight} bottomInset={panelOverlap} />
      )}

      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0 px-4"
        style={{ paddingTop: insets.top + 8 }}
        onLayout={({ nativeEvent }) => setTopBarHeight(nativeEvent.layout.height)}
      >
        <MapTopBar />
      </View>

      {!hasSelection && (
        <View pointerEvents="box-none" className="absolute gap-3" style={PANEL_POSITION}>
          {hasMap && (
            <View pointerEvents="box-none" className="items-end pr-1">
              <MapControls>
                <ListButton />
              </MapControls>
            </View>
          )}
          <View onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}>
            <MapPanel />
          </View>
        </View>
      )}

      {isFocused && <SelectionSheet onHeightChange={setSheetHeight} />}
    </View>
  );
}
