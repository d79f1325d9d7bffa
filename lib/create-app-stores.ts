import { createActionController } from './actions/action-controller';
import { createArrivalController } from './arrival/arrival-controller';
import { createCameraStore } from './camera/camera-store';
import { createDeviceStore } from './device/device-store';
import { createDiagnosticsLog } from './diagnostics/diagnostics-log';
import { createDirections } from './directions/directions';
import { createFavoriteStationStore } from './favorites/favorite-station-store';
import { createSavedAddressStore } from './favorites/saved-address-store';
import { createAddressLookup } from './geocoding/address-lookup';
import { createLocaleStore } from './i18n/locale-store';
import { createMapStore } from './map/map-store';
import { createNetworkStore } from './networks/network-store';
import { createPermissionStore } from './permissions/permission-store';
import { createPositionStore } from './position/position-store';
import { createSearchHistoryStore } from './search/search-history-store';
import type { Services } from './services';
import { SETTINGS_RECORD } from './settings/settings';
import { createStationStore } from './stations/station-store';
import { createRecordStorage } from './storage/record-storage';
import { createToastStore } from './toast/toast-store';
import { createWidgetController } from './widgets/widget-controller';

export type AppStores = ReturnType<typeof createAppStores>;

/**
 * Builds the stores and controllers in dependency order. An entry point calls it once per
 * process; screens, background tasks and the widget handler share the result.
 */
export function createAppStores(services: Services) {
  const records = createRecordStorage(services);
  const device = createDeviceStore(services);
  const diagnostics = createDiagnosticsLog({ services, records });
  const settings = records.openRecord(SETTINGS_RECORD);
  const locale = createLocaleStore({ services, settings, device });
  const toasts = createToastStore(services.clock);
  const permissions = createPermissionStore({ services, records, device, diagnostics });
  const core = { services, records, device, diagnostics, settings, locale, toasts, permissions };

  const position = createPositionStore(core);
  const network = createNetworkStore({ ...core, position });
  const stations = createStationStore({ ...core, network });
  const map = createMapStore({ network });
  const camera = createCameraStore({ ...core, position, network, stations, map });
  const addressLookup = createAddressLookup({ ...core, network });
  const directions = createDirections(core);
  const city = { ...core, position, network, stations, map, camera, addressLookup, directions };

  const favoriteStations = createFavoriteStationStore(city);
  const savedAddresses = createSavedAddressStore(city);
  const searchHistory = createSearchHistoryStore(city);
  const personal = { ...city, favoriteStations, savedAddresses, searchHistory };

  const arrival = createArrivalController(personal);
  const widgets = createWidgetController(personal);
  const actions = createActionController({ ...personal, arrival });
  return { ...personal, arrival, widgets, actions };
}
