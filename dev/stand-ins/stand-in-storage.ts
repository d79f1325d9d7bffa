import type { KeyValueStorage } from '@/lib/services';
import type { StandIn, StandInContext } from './stand-in';

/** Android's AsyncStorage cannot read back a row of about this size. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

export interface StandInStorage extends StandIn<KeyValueStorage> {
  items: Map<string, string>;
}

export function createStandInStorage({ state }: StandInContext): StandInStorage {
  const items = new Map<string, string>();

  function assertAvailable(operation: 'read' | 'write'): void {
    if (state.getState().storageFault === operation) throw new Error(`Storage ${operation} failed`);
  }

  function readItem(key: string): string | null {
    assertAvailable('read');
    const value = items.get(key) ?? null;
    if (value && value.length > MAX_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    items,
    connect: (process) => ({
      getItem: (key) => process.runNativeCall(() => readItem(key)),
      setItem: (key, value) =>
        process.runNativeCall(() => {
          assertAvailable('write');
          items.set(key, value);
        }),
      removeItem: (key) => process.runNativeCall(() => void items.delete(key)),
    }),
  };
}
