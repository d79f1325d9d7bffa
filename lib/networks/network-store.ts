import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { DEFAULT_NETWORK, type Network } from '@/constants/networks';
import type { DeviceStore } from '@/lib/device/device-store';
import type { Position } from '@/lib/position/location-provider';
import type { PositionStore } from '@/lib/position/position-store';
import type { Services } from '@/lib/services';
import { createValueParser, type RecordDefinition } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';
import { HOUR_MS } from '@/lib/time';
import { findCoveringNetwork, findNetworkById } from './find-networks';

/** The system's last known position can date from before a journey to another city. */
const MAX_POSITION_AGE_MS = HOUR_MS;

const selectionSchema = v.object({
  /** Null until the first position or the rider chooses a network. */
  networkId: v.nullable(v.string()),
  /** Networks that have been offered and that the rider has not selected since. */
  offeredNetworkIds: v.fallback(v.array(v.string()), []),
  isNoticeDismissed: v.fallback(v.boolean(), false),
});

const SELECTION_RECORD: RecordDefinition<v.InferOutput<typeof selectionSchema>> = {
  key: 'network',
  version: 1,
  defaultValue: { networkId: null, offeredNetworkIds: [], isNoticeDismissed: false },
  parseData: createValueParser(selectionSchema),
};

export interface NetworkState {
  /** The selected network; `DEFAULT_NETWORK` until the stored selection has loaded. */
  network: Network;
  /** While false, `network` may not be the rider's, so nothing is discarded for differing from it. */
  isLoaded: boolean;
  /** Another network, in whose city the rider is. Offered during one run of the app. */
  offeredNetwork: Network | null;
  /** True while neither a position nor the rider has chosen a city, unless dismissed. */
  hasDefaultCityNotice: boolean;
}

export interface NetworkStore extends StoreApi<NetworkState> {
  /** Resolves once the stored selection has been read or has failed to. Never rejects. */
  load(): Promise<void>;
  selectNetwork(network: Network): void;
  dismissOffer(): void;
  dismissNotice(): void;
}

interface Dependencies {
  services: Pick<Services, 'clock'>;
  records: RecordStorage;
  device: DeviceStore;
  position: PositionStore;
}

export function createNetworkStore({
  services,
  records,
  device,
  position,
}: Dependencies): NetworkStore {
  const selection = records.openRecord(SELECTION_RECORD);
  const store = createStore<NetworkState>(() => ({
    network: DEFAULT_NETWORK,
    isLoaded: false,
    offeredNetwork: null,
    hasDefaultCityNotice: false,
  }));
  /** The network whose offer started in this run, and has been neither accepted nor dismissed. */
  let openOffer: Network | null = null;

  function getRecentPosition(): Position | null {
    const fix = position.getState().position;
    return fix && services.clock.getNow() - fix.timestamp < MAX_POSITION_AGE_MS ? fix : null;
  }

  function findLocalNetwork(): Network | null {
    const point = getRecentPosition();
    return point && findCoveringNetwork(point);
  }

  function selectNetwork({ id: networkId }: Network): void {
    // Choosing another city answers the offer of the local one in advance.
    const localNetworkId = findLocalNetwork()?.id ?? networkId;
    openOffer = null;
    void selection.update((current) => {
      const offeredNetworkIds = new Set(current.offeredNetworkIds).add(localNetworkId);
      offeredNetworkIds.delete(networkId);
      return { ...current, networkId, offeredNetworkIds: [...offeredNetworkIds] };
    });
  }

  function startOffer(network: Network): void {
    openOffer = network;
    void selection.update((current) => ({
      ...current,
      offeredNetworkIds: [...current.offeredNetworkIds, network.id],
    }));
  }

  /** A branch that updates `selection` causes another call, which publishes the state. */
  function updateState(): void {
    const { value, isLoaded } = selection.getState();
    const network = findNetworkById(value.networkId) ?? DEFAULT_NETWORK;
    const localNetwork = findLocalNetwork();
    const isUnselected = isLoaded && value.networkId === null;
    const isInOtherCity = isLoaded && localNetwork !== null && localNetwork !== network;
    const isOfferDue = isInOtherCity && !value.offeredNetworkIds.includes(localNetwork.id);

    if (isUnselected && getRecentPosition()) {
      selectNetwork(localNetwork ?? DEFAULT_NETWORK);
    } else if (isOfferDue && device.getState().isActive) {
      startOffer(localNetwork);
    } else {
      const state = {
        network,
        isLoaded,
        offeredNetwork: openOffer === localNetwork ? openOffer : null,
        hasDefaultCityNotice: isUnselected && !value.isNoticeDismissed,
      };
      if (!shallow(state, store.getState())) store.setState(state);
    }
  }

  selection.subscribe(updateState);
  device.subscribeToActivation(updateState);
  position.subscribe((state, previous) => {
    if (state.position !== previous.position) updateState();
  });

  return {
    ...store,
    async load() {
      await selection.load();
    },
    selectNetwork,
    dismissOffer() {
      openOffer = null;
      updateState();
    },
    dismissNotice() {
      void selection.update((current) => ({ ...current, isNoticeDismissed: true }));
    },
  };
}
