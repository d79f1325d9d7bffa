import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { KeyValueStorage } from '@/lib/services';
import { decodeRecord, encodeRecord, type RecordDefinition } from '@/lib/storage/record-definition';

type CacheRecord<T> = RecordDefinition<T | null>;

/**
 * Holds feed data of one network at a time. The feed can replace all of it, so unlike a personal
 * record it is never backed up, and a failure goes to diagnostics instead of to the rider.
 */
export interface StationCache {
  /** Resolves null when nothing usable is stored for `networkId`. */
  read<T extends { networkId: string }>(
    record: CacheRecord<T>,
    networkId: string,
  ): Promise<T | null>;
  /** Resolves false when the write failed. */
  write<T>(record: CacheRecord<T>, value: T): Promise<boolean>;
  remove(key: string): Promise<void>;
}

export function createStationCache(
  storage: KeyValueStorage,
  diagnostics: DiagnosticsRecorder,
): StationCache {
  return {
    async read(record, networkId) {
      try {
        const text = await storage.getItem(record.key);
        if (text === null) return null;
        const value = decodeRecord(record, text)?.value;
        if (value?.networkId === networkId) return value;
      } catch {
        diagnostics.recordEvent({ type: 'storageFailed', operation: 'read' });
      }
      return null;
    },
    async write(record, value) {
      try {
        await storage.setItem(record.key, encodeRecord(record, value));
        return true;
      } catch {
        diagnostics.recordEvent({ type: 'storageFailed', operation: 'write' });
        return false;
      }
    },
    remove: (key) =>
      storage
        .removeItem(key)
        .catch(() => diagnostics.recordEvent({ type: 'storageFailed', operation: 'write' })),
  };
}
