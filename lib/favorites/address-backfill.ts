import type { DeviceStore } from '@/lib/device/device-store';
import type { AddressLookup } from '@/lib/geocoding/address-lookup';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Services } from '@/lib/services';
import { MINUTE_MS } from '@/lib/time';
import type { OrderedEntry, OrderedList } from './ordered-list';

/** Apple's geocoder rate-limits an app that sends more than about one request a minute. */
const RETRY_INTERVAL_MS = MINUTE_MS;

export interface AddressBackfillDependencies {
  services: Pick<Services, 'clock'>;
  device: DeviceStore;
  addressLookup: AddressLookup;
}

type AddressEntry = OrderedEntry & { id: string; formatted: string };

/**
 * Reverse geocodes the entries of `list` whose `formatted` is empty, one request at a time. It
 * runs in the foreground only, because Android's geocoder rejects in the background.
 */
export function startAddressBackfill(
  { services, device, addressLookup }: AddressBackfillDependencies,
  list: Pick<OrderedList<AddressEntry>, 'getState' | 'subscribe' | 'updateEntry'>,
): void {
  const failedIds = new Set<string>();
  /** Entries for which the geocoder has no address. They are requested again at the next launch. */
  const unmatchedIds = new Set<string>();
  const retryTimer = createRestartableTimer(services.clock, retryFailedRequests);
  let isRequesting = false;

  async function fillNextAddress(): Promise<void> {
    const { isActive, isConnected } = device.getState();
    if (isRequesting || !isActive || !isConnected) return;
    const entry = list
      .getState()
      .entries.find(
        ({ id, formatted }) => !formatted && !failedIds.has(id) && !unmatchedIds.has(id),
      );
    if (!entry) return;

    isRequesting = true;
    try {
      const address = await addressLookup.findAddress(entry);
      if (address?.title) list.updateEntry(entry.id, { formatted: address.title });
      else unmatchedIds.add(entry.id);
    } catch {
      failedIds.add(entry.id);
      retryTimer.start(RETRY_INTERVAL_MS);
    }
    isRequesting = false;
    await fillNextAddress();
  }

  function retryFailedRequests(): void {
    failedIds.clear();
    void fillNextAddress();
  }

  list.subscribe(() => void fillNextAddress());
  device.subscribe(retryFailedRequests);
}
