import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '@/lib/device/device-store';
import type { AddressLookup, AddressMatch } from '@/lib/geocoding/address-lookup';
import type { NetworkStore } from '@/lib/networks/network-store';
import type { PermissionStore } from '@/lib/permissions/permission-store';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Services, Unsubscribe } from '@/lib/services';
import { normalizeQuery, parseQuery } from './search-query';

/** The pause in typing after which addresses are requested. */
export const ADDRESS_DEBOUNCE_MS = 600;

export type AddressSearchState =
  | { status: 'idle' | 'loading' | 'offline' | 'needsPermission' | 'failed' }
  | { status: 'complete'; matches: AddressMatch[] };

export interface SearchSessionState {
  /** The text as typed. */
  input: string;
  /** `input` after `normalizeQuery`. */
  query: string;
  addressSearch: AddressSearchState;
}

/** The query of one visit to Search, and the state of its address request. */
export interface SearchSession extends StoreApi<SearchSessionState> {
  setInput(input: string): void;
  /** Requests addresses at once. It also serves as Retry. */
  submitQuery(): void;
  /** Until unsubscribed, searches again when the connection or permission arrives or the city changes. */
  start(): Unsubscribe;
}

interface Dependencies {
  services: Pick<Services, 'clock' | 'deviceInfo'>;
  device: DeviceStore;
  permissions: PermissionStore;
  network: NetworkStore;
  addressLookup: AddressLookup;
}

export function createSearchSession({
  services: { clock, deviceInfo },
  device,
  permissions,
  network,
  addressLookup,
}: Dependencies): SearchSession {
  const store = createStore<SearchSessionState>(() => ({
    input: '',
    query: '',
    addressSearch: { status: 'idle' },
  }));
  const debounceTimer = createRestartableTimer(clock, runSearch);
  let currentRequestId = 0;

  const setAddressSearch = (addressSearch: AddressSearchState): void =>
    store.setState({ addressSearch });

  function getBlocker(): 'offline' | 'needsPermission' | null {
    if (!device.getState().isConnected) return 'offline';
    const isPermitted = deviceInfo.os === 'ios' || permissions.getState().foreground === 'granted';
    return isPermitted ? null : 'needsPermission';
  }

  function cancelSearch(): void {
    debounceTimer.cancel();
    currentRequestId += 1;
  }

  async function runSearch(): Promise<void> {
    cancelSearch();
    const requestId = currentRequestId;
    const blocker = getBlocker();
    setAddressSearch({ status: blocker ?? 'loading' });
    if (blocker) return;

    try {
      const matches = await addressLookup.searchAddresses(store.getState().query);
      if (requestId === currentRequestId) setAddressSearch({ status: 'complete', matches });
    } catch {
      if (requestId === currentRequestId) setAddressSearch({ status: getBlocker() ?? 'failed' });
    }
  }

  function scheduleSearch(): void {
    cancelSearch();
    const blocker = getBlocker();
    setAddressSearch({ status: blocker ?? 'loading' });
    if (!blocker) debounceTimer.start(ADDRESS_DEBOUNCE_MS);
  }

  // Scheduling outlasts Android's permission prompt, under which the geocoder is paused.
  function resumeBlockedSearch(): void {
    const { status } = store.getState().addressSearch;
    if (status === 'offline' || status === 'needsPermission') scheduleSearch();
  }

  return {
    ...store,
    setInput(input) {
      const query = normalizeQuery(input);
      const hasQueryChanged = query !== store.getState().query;
      store.setState({ input, query });
      if (!hasQueryChanged) return;
      if (resemblesAddress(query)) {
        scheduleSearch();
      } else {
        cancelSearch();
        setAddressSearch({ status: 'idle' });
      }
    },
    submitQuery() {
      if (parseQuery(store.getState().query)) void runSearch();
    },
    start() {
      const unsubscribeFromDevice = device.subscribe(resumeBlockedSearch);
      const unsubscribeFromPermissions = permissions.subscribe(resumeBlockedSearch);
      const unsubscribeFromNetwork = network.subscribe((state, previous) => {
        const isSearching = store.getState().addressSearch.status !== 'idle';
        if (isSearching && state.network !== previous.network) scheduleSearch();
      });
      return () => {
        unsubscribeFromDevice();
        unsubscribeFromPermissions();
        unsubscribeFromNetwork();
        cancelSearch();
      };
    },
  };
}

/** Text with fewer than three letters, such as a station number, is geocoded only on submit. */
function resemblesAddress(query: string): boolean {
  return (query.match(/\p{L}/gu) ?? []).length >= 3;
}
