import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRestartableTimer } from '@/lib/restartable-timer';
import type { Services } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import type { RecordDefinition } from './record-definition';
import { createStoredRecord, type StorageFailure, type StoredRecord } from './stored-record';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export interface RecordStorageState {
  /** The failure of any open record, which the rider is told about. */
  failure: StorageFailure | null;
}

export interface RecordStorage extends StoreApi<RecordStorageState> {
  /** Creates the record and starts reading it. Call once per key. */
  openRecord<T>(definition: RecordDefinition<T>): StoredRecord<T>;
  /** Resolves once every open record has been read or has failed to. */
  loadRecords(): Promise<void>;
  retryFailures(): Promise<void>;
}

export function createRecordStorage({
  storage,
  clock,
  lifecycle,
}: Pick<Services, 'storage' | 'clock' | 'lifecycle'>): RecordStorage {
  const store = createStore<RecordStorageState>(() => ({ failure: null }));
  const records: Pick<StoredRecord<unknown>, 'getState' | 'load' | 'flush'>[] = [];
  const retryTimer = createRestartableTimer(clock, retryFailures);

  function updateFailure(): void {
    const failure = records.map((record) => record.getState().failure).find(Boolean) ?? null;
    if (failure !== store.getState().failure) store.setState({ failure });
    if (failure !== null && !retryTimer.isPending()) retryTimer.start(RETRY_INTERVAL_MS);
  }

  async function retryFailures(): Promise<void> {
    await Promise.all(records.map((record) => record.flush()));
    updateFailure();
  }

  // In the background `retryTimer` is frozen, and the process may end without notice.
  lifecycle.subscribe(() => {
    if (store.getState().failure !== null) void retryFailures();
  });

  return {
    ...store,
    retryFailures,
    openRecord(definition) {
      const record = createStoredRecord(storage, definition);
      records.push(record);
      record.subscribe(updateFailure);
      void record.load();
      return record;
    },
    async loadRecords() {
      await Promise.all(records.map((record) => record.load()));
    },
  };
}
