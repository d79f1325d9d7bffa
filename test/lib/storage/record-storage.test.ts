import { createRecordStorage } from '@/lib/storage/record-storage';
import { SECOND_MS } from '@/lib/time';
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
