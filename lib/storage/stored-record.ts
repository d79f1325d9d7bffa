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

  async function readValue(): Promise<boolean> {
    const text = await storage.getItem(definition.key);
    if (text !== null) {
      const parsed = decodeRecord(definition, text);
      if (parsed) storedValue = parsed.value;
      if (!parsed?.isComplete) textToBackUp = text;
    }
    const value = changesBeforeLoad.splice(0).reduce((next, change) => change(next), storedValue);
    store.setState({ value, isLoaded: true, failure: null });
    if (value !== storedValue) void flush();
    return true;
  }

  function load(): Promise<boolean> {
    loading ??= readValue().catch(() => {
      loading = null;
      store.setState({ failure: 'read' });
      return false;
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
      store.setState({ failure: 'write' });
      return false;
    }
    if (store.getState().failure) store.setState({ failure: null });
    return true;
  }

  function flush(): Promise<boolean> {
    writeQueue = writeQueue.then(writeValue);
    return writeQueue;
  }

  function update(change: (value: T) => T): Promise<boolean> {
    const { value, isLoaded } = store.getState();
    if (!isLoaded) changesBeforeLoad.push(change);
    store.setState({ value: change(value) });
    return flush();
  }

  const { getState, getInitialState, subscribe } = store;
  return { getState, getInitialState, subscribe, load, update, flush };
}

/** Copies `text` to the first unused `<key>.backup.<n>`, so no earlier backup is overwritten. */
async function writeBackup(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  let index = 1;
  while ((await storage.getItem(`${key}.backup.${index}`)) !== null) index += 1;
  await storage.setItem(`${key}.backup.${index}`, text);
}
