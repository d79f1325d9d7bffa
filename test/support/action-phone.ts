import { getPointFromCenter } from './build-station';
import { buildSavedAddress, encodeEntries, SAVED_ADDRESSES_KEY } from './build-favorites';
import type { TestPhone } from './test-phone';

export const WORK = buildSavedAddress('Work', getPointFromCenter(2000, 90));
export const CAFE = buildSavedAddress('Café', { ...getPointFromCenter(100), sortOrder: 1 });
export const PARIS_HOTEL = buildSavedAddress('Hotel', {
  networkId: 'paris',
  lat: 48.86,
  lon: 2.34,
});

/** Stores `addresses` on a phone whose app has not started yet, and returns the phone. */
export function storeAddresses(phone: TestPhone, addresses = [WORK, CAFE, PARIS_HOTEL]) {
  phone.storage.items.set(SAVED_ADDRESSES_KEY, encodeEntries(addresses));
  return phone;
}
