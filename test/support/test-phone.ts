import { setImmediate } from 'node:timers/promises';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import { createStandInPhone } from '@/dev/stand-ins/stand-in-phone';
import { createAppStores } from '@/lib/create-app-stores';
import type { Station } from '@/lib/stations/station';
import { SAMPLE_STATIONS } from './build-station';
import { createInMemoryFeed } from './in-memory-feed';

export const START_TIME = new Date(2027, 0, 11, 9, 40).getTime();

export const flushPromises = () => setImmediate();

export type TestPhoneOptions = Partial<PhoneState> & { stations?: Station[] };
export type TestPhone = ReturnType<typeof createTestPhone>;

/** Creates a stand-in phone with empty storage and an in-memory feed. */
export function createTestPhone({
  stations = SAMPLE_STATIONS,
  ...initialState
}: TestPhoneOptions = {}) {
  const feed = createInMemoryFeed({ stations, getNow: () => phone.clock.getNow() });
  const phone = createStandInPhone({
    initialState,
    startTime: START_TIME,
    feedTransport: feed.transport,
    flushPromises,
  });
  return { ...phone, feed };
}

/** Starts a new app process on `phone` with no component mounted, and waits for its launch work. */
export async function launchApp(phone: TestPhone) {
  const stores = createAppStores(phone.startProcess());
  await flushPromises();
  return stores;
}
