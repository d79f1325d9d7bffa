import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { DEFAULT_NETWORK, type Network } from '@/constants/networks';
import type { DeviceStore } from '@/lib/device/device-store';
import type { PositionStore } from '@/lib/position/position-store';
import { createValueParser, type RecordDefinition } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';
import { findCoveringNetwork, findNetworkById } from './find-networks';

const selectionSchema = v.object({
  /** Null until the first position or the rider chooses a network. */
  networkId: v.nullable(v.string()),
  /** The areas for which the rider has already been offered another city. */
  promptedAreas: v.fallback(v.array(v.string()), []),
});

const SELECTION_RECORD: RecordDefinition<v.InferOutput<typeof selectionSchema>> = {
  key: 'network',
  version: 1,
  defaultValue: { networkId: null, promptedAreas: [] },
  parseData: createValueParser(selectionSchema),
};

export type CityNotice = 'noPosition' | 'outsideCoverage';

export interface NetworkState {
  /** The selected network; `DEFAULT_NETWORK` until the stored selection has loaded. */
  network: Network;
  /** Another network, in whose city the rider is. Offered during one run of the app. */
  offeredNetwork: Network | null;
  /** Why the selected city may be the wrong one, until the rider chooses or dismisses. */
  notice: CityNotice | null;
}

export interface NetworkStore extends StoreApi<NetworkState> {
  /** Resolves once the stored selection has been read. Never rejects. */
  load(): Promise<void>;
  selectNetwork(network: Network): void;
  /** Dismisses the offer or the notice. */
  dismissPrompt(): void;
}

interface Dependencies {
  records: RecordStorage;
  device: DeviceStore;
  position: PositionStore;
}

export function createNetworkStore({ records, device, position }: Dependencies): NetworkStore {
  const selection = records.openRecord(SELECTION_RECORD);
  const store = createStore<NetworkState>(() => ({
    network: DEFAULT_NETWORK,
    offeredNetwork: null,
    notice: null,
  }));
  /** The network whose offer started in this run, and has been neither accepted nor dismissed. */
  let openOffer: Network | null = null;

  function locateRider(): Network | CityNotice {
    const point = position.getState().position;
    return point ? (findCoveringNetwork(point) ?? 'outsideCoverage') : 'noPosition';
  }

  /** Records that the rider's area needs no further prompt, and stores `networkId` if given. */
  function markAreaPrompted(networkId?: string): void {
    const area = locateRider();
    const areaId = typeof area === 'string' ? area : area.id;
    void selection.update((current) => ({
      networkId: networkId ?? current.networkId,
      // A city that the rider has chosen is offered again on a later visit.
      promptedAreas: [...new Set([...current.promptedAreas, areaId])].filter(
        (id) => id !== networkId,
      ),
    }));
  }

  function getNotice(area: Network | CityNotice): CityNotice | null {
    const { networkId, promptedAreas } = selection.getState().value;
    if (typeof area !== 'string' || promptedAreas.includes(area)) return null;
    // Every launch starts without a position, which says nothing against an earlier choice.
    return area === 'noPosition' && networkId !== null ? null : area;
  }

  /** Each branch that updates `selection` returns, because the update calls this function again. */
  function updateState(): void {
    const { value, isLoaded } = selection.getState();
    const network = findNetworkById(value.networkId) ?? DEFAULT_NETWORK;
    if (!isLoaded) {
      if (network !== store.getState().network) store.setState({ network });
      return;
    }

    const area = locateRider();
    const localNetwork = typeof area === 'string' ? null : area;
    if (value.networkId === null && area !== 'noPosition') {
      const networkId = (localNetwork ?? DEFAULT_NETWORK).id;
      void selection.update((current) => ({ ...current, networkId }));
      return;
    }

    const otherNetwork = localNetwork === network ? null : localNetwork;
    const isOfferDue = otherNetwork && !value.promptedAreas.includes(otherNetwork.id);
    if (isOfferDue && device.getState().isActive) {
      openOffer = otherNetwork;
      markAreaPrompted();
      return;
    }

    const offeredNetwork = openOffer === otherNetwork ? openOffer : null;
    const state = { network, offeredNetwork, notice: getNotice(area) };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function answerPrompt(networkId?: string): void {
    openOffer = null;
    markAreaPrompted(networkId);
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
    selectNetwork: ({ id }) => answerPrompt(id),
    dismissPrompt: () => answerPrompt(),
  };
}
