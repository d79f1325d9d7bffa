import type { ArrivalController } from '@/lib/arrival/arrival-controller';
import type { ArrivalWatch } from '@/lib/arrival/arrival-watch';
import type { StartFailure } from '@/lib/arrival/watch-blocker';
import type { SavedAddress, SavedAddressStore } from '@/lib/favorites/saved-address-store';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { Station } from '@/lib/stations/station';
import type { StationStore } from '@/lib/stations/station-store';
import type { RecordStorage } from '@/lib/storage/record-storage';
import type { AddressActionKind } from './action-links';
import type { ParsedLink } from './parse-link';

export type ActionFailure =
  | { kind: 'malformed' | 'unknownStation' | 'otherNetwork' }
  | { kind: 'stationsUnavailable' | 'addressesUnavailable' }
  | { kind: 'unknownAddress'; action: AddressActionKind; address: string }
  | { kind: 'watchRefused'; label: string; reason: StartFailure };

export type ActionOutcome =
  | { kind: 'showStation'; station: Station }
  | { kind: 'showStationsNear'; address: SavedAddress }
  | { kind: 'getNearestStations' }
  | { kind: 'watchStarted'; watch: ArrivalWatch }
  | { kind: 'unknownPath' }
  | ActionFailure;

export interface ActionDependencies {
  records: RecordStorage;
  network: NetworkStore;
  stations: StationStore;
  savedAddresses: SavedAddressStore;
  arrival: Pick<ArrivalController, 'startWatch'>;
}

/** Resolves `action` against the selected network, and starts a watch if it asks for one. */
export async function performAction(
  action: Exclude<ParsedLink, { kind: 'openApp' }>,
  dependencies: ActionDependencies,
): Promise<ActionOutcome> {
  await dependencies.records.loadRecords();
  switch (action.kind) {
    case 'showStation':
      return findStation(action.stationId, action.networkId, dependencies);
    case 'showStationsNear':
    case 'startWatch':
      return performAddressAction(action.kind, action.address, dependencies);
    default:
      return { kind: action.kind };
  }
}

async function findStation(
  stationId: string,
  networkId: string | null,
  { network, stations }: ActionDependencies,
): Promise<ActionOutcome> {
  await stations.load();
  if (!stations.getState().stationsById.has(stationId)) await stations.refresh();
  if (networkId !== null && networkId !== network.getState().network.id) {
    return { kind: 'otherNetwork' };
  }

  const { stationsById, hasRefreshFailed } = stations.getState();
  const station = stationsById.get(stationId);
  if (station) return { kind: 'showStation', station };
  return { kind: hasRefreshFailed ? 'stationsUnavailable' : 'unknownStation' };
}

async function performAddressAction(
  action: AddressActionKind,
  idOrLabel: string,
  { savedAddresses, arrival }: ActionDependencies,
): Promise<ActionOutcome> {
  const { addresses, isLoaded } = savedAddresses.getState();
  if (!isLoaded) return { kind: 'addressesUnavailable' };
  const address =
    addresses.find(({ id }) => id === idOrLabel) ?? savedAddresses.findByLabel(idOrLabel);
  if (!address) return { kind: 'unknownAddress', action, address: idOrLabel };
  if (action === 'showStationsNear') return { kind: action, address };

  const { lat, lon, label } = address;
  const result = await arrival.startWatch({ lat, lon, label }, { opensNavigation: false });
  return result.isStarted
    ? { kind: 'watchStarted', watch: result.watch }
    : { kind: 'watchRefused', label, reason: result.reason };
}
