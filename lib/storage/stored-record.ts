import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/lib/services';
import { decodeRecord, encodeRecord, type RecordDefinition } from './record-definition';

export type StorageFailure = 'read' | 'write';

export interface StoredRecordState<T> {
  value: T;
  /** While false, `value` is the default plus pending changes and says nothing about storage. */
  isLoaded: boolean;
  failure: StorageFailure | null;
}

export interface StoredRecord<T> extends Pick<
  StoreApi<StoredRecordState<T>>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Resolves true once the value has been read. A failed read is retried by the next call. */
  load(): Promise<boolean>;
  /**
   * Applies `change` in memory at once and resolves true when the result is stored. A change
   * made before loading is applied again to the loaded value, so it must be a pure function.
   */
  update(change: (value: T) => T): Promise<boolean>;
  /** Repeats a failed read or write. Resolves true when memory and storage agree. */
  flush(): Promise<boolean>;
}

export function createStoredRecord<T>(
  storage: KeyValueStorage,
  definition: RecordDefinition<T>,
): StoredRecord<T> {
  const store = createStore<StoredRecordState<T>>(() => ({
    value: definition.defaultValue,
    isLoaded: false,
    failure: null,
  }));
  const changesBeforeLoad: ((value: T) => T)[] = [];
  let storedValue = definition.defaultValue;
  let textToBackUp: string | null = null;
  let loading: Promise<boolean> | null = null;
  let writeQueue = Promise.resolve(true);

  function setFailure(failure: StorageFailure | null): void {
    if (failure !== store.getState().failure) store.setState({ failure });
  }

  async function readValue(): Promise<boolean> {
    let text: string | null;
    try {
      text = await storage.getItem(definition.key);
    } catch {
      setFailure('read');
      return false;
    }
    if (text !== null) {
      const parsed = decodeRecord(definition, text);
      if (parsed) storedValue = parsed.value;
      if (!parsed?.isComplete) textToBackUp = text;
    }
    const value = changesBeforeLoad.splice(0).reduce((next, change) => change(next), storedValue);
    if (value !== storedValue) void flush();
    store.setState({ value, isLoaded: true, failure: null });
    return true;
  }

  function load(): Promise<boolean> {
    if (store.getState().isLoaded) return Promise.resolve(true);
    loading ??= readValue().finally(() => {
      loading = null;
    });
    return loading;
  }

  async function writeValue(): Promise<boolean> {
    if (!(await load())) return false;
    const { value } = store.getState();
    try {
      if (value !== storedValue) {
        if (textToBackUp !== null) await writeBackup(storage, definition.key, textToBackUp);
        textToBackUp = null;
        await storage.setItem(definition.key, encodeRecord(definition, value));
        storedValue = value;
      }
    } catch {
      setFailure('write');
      return false;
    }
    setFailure(null);
    return true;
  }

  function flush(): Promise<boolean> {
    // A listener that throws rejects one write, which must not block the later ones.
    writeQueue = writeQueue.then(writeValue, writeValue);
    return writeQueue;
  }

  function update(change: (value: T) => T): Promise<boolean> {
    const { value, isLoaded } = store.getState();
    const nextValue = change(value);
    if (!isLoaded) changesBeforeLoad.push(change);
    // The write starts after this function returns, so it stores `nextValue` even if a listener throws.
    const writing = flush();
    if (nextValue !== value) store.setState({ value: nextValue });
    return writing;
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, load, update, flush };
}

/** Copies `text` to the first unused `<key>.backup.<n>`, unless an earlier backup equals it. */
async function writeBackup(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  for (let number = 1; ; number += 1) {
    const backupKey = `${key}.backup.${number}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === text) return;
    if (backupText === null) return storage.setItem(backupKey, text);
  }
}
