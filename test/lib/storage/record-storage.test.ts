import { createRecordStorage } from '@/lib/storage/record-storage';
import { SECOND_MS } from '@/lib/time';
import { CITY_CENTER } from '@/test/support/build-station';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';
import { appendName, createStorageServices, encodeNames, NAMES } from './storage-setup';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function openRecords(text?: string) {
  const services = createStorageServices(text);
  const records = createRecordStorage(services);
  return { ...services, records, record: records.openRecord(NAMES) };
}

it('loads every open record', async () => {
  const { records, record } = openRecords(encodeNames('a'));
  const otherRecord = records.openRecord({ ...NAMES, key: 'other-names' });

  await records.loadRecords();

  expect(record.getState().value).toEqual(['a']);
  expect(otherRecord.getState().isLoaded).toBe(true);
});

it('reports the failure of one record while another has none', async () => {
  const { records, setFault } = openRecords();
  const otherRecord = records.openRecord({ ...NAMES, key: 'other-names' });
  setFault('write');

  await otherRecord.update(appendName('a'));

  expect(records.getState().failure).toBe('write');
});

it('keeps retrying a failed write until it succeeds', async () => {
  const { records, record, clock, items, setFault } = openRecords();
  setFault('write');
  await record.update(appendName('a'));
  await clock.advance(3 * RETRY_INTERVAL_MS);

  setFault(null);
  await clock.advance(RETRY_INTERVAL_MS);

  expect(items.get('names')).toBe(encodeNames('a'));
  expect(records.getState().failure).toBeNull();
});

it('keeps retrying a failed read until it succeeds', async () => {
  const { record, clock, setFault } = openRecords(encodeNames('a'));
  setFault('read');
  await clock.advance(3 * RETRY_INTERVAL_MS);

  setFault(null);
  await clock.advance(RETRY_INTERVAL_MS);

  expect(record.getState().value).toEqual(['a']);
});

it('retries once per interval, however often the rider has retried', async () => {
  const { records, record, storage, clock, setFault } = openRecords();
  setFault('write');
  await record.update(appendName('a'));
  await records.retryFailures();
  await records.retryFailures();
  const setItem = jest.spyOn(storage, 'setItem');

  await clock.advance(RETRY_INTERVAL_MS);

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('retries a failed write when the rider leaves the app, after which timers are frozen', async () => {
  const phone = createTestPhone({ storageFault: 'write' });
  const { savedAddresses } = await launchApp(phone);
  savedAddresses.addAddress(CITY_CENTER, null, 'Home');
  await flushPromises();
  phone.state.setState({ storageFault: null, isAppActive: false });
  await flushPromises();

  const nextStores = await launchApp(phone);

  expect(nextStores.savedAddresses.getState().addresses).toMatchObject([{ label: 'Home' }]);
});
