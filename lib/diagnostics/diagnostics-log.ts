import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import type { Services } from '@/lib/services';
import { createValueParser, type RecordDefinition } from '@/lib/storage/record-definition';
import type { RecordStorage } from '@/lib/storage/record-storage';
import { createStoredRecord, type StoredRecord } from '@/lib/storage/stored-record';
import { MAX_DATE_MS } from '@/lib/time';
import {
  ERROR_CLASSES,
  FEATURES,
  loggedEventSchema,
  type DiagnosticEvent,
  type DiagnosticsRecorder,
} from './diagnostic-event';

export const MAX_ENTRY_COUNT = 200;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const diagnosticsSchema = v.object({
  installId: v.nullable(v.string()),
  /** Newest first. Consecutive equal events share one entry, timed by the latest. */
  entries: v.array(
    v.object({
      event: loggedEventSchema,
      time: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DATE_MS)),
      count: countSchema,
    }),
  ),
  usageCounts: v.record(v.picklist(FEATURES), countSchema),
});

export type Diagnostics = v.InferOutput<typeof diagnosticsSchema>;
export type LogEntry = Diagnostics['entries'][number];

const DIAGNOSTICS_RECORD: RecordDefinition<Diagnostics> = {
  key: 'diagnostics',
  version: 1,
  defaultValue: { installId: null, entries: [], usageCounts: {} },
  parseData: createValueParser(diagnosticsSchema),
};

export interface DiagnosticsLog
  extends
    DiagnosticsRecorder,
    Pick<StoredRecord<Diagnostics>, 'getState' | 'getInitialState' | 'subscribe'> {
  /** Removes every entry and count, and replaces the install id. */
  clearLog(): void;
}

interface Dependencies {
  services: Pick<Services, 'storage' | 'clock' | 'createUuid'>;
  records: RecordStorage;
}

export function createDiagnosticsLog({ services, records }: Dependencies): DiagnosticsLog {
  // Opened outside `records`, because a log entry that is not stored is no loss to the rider.
  const record = createStoredRecord(services.storage, DIAGNOSTICS_RECORD);
  const newInstallId = services.createUuid();

  function recordEvent(event: DiagnosticEvent): void {
    const time = services.clock.getNow();
    void record.update((diagnostics) => ({
      ...appendEvent(diagnostics, event, time),
      installId: diagnostics.installId ?? newInstallId,
    }));
  }

  records.subscribe(({ failure }) => {
    if (failure) recordEvent({ type: 'storageFailed', operation: failure });
  });
  recordEvent({ type: 'appLaunched' });

  return {
    ...record,
    recordEvent,
    recordError(source, error) {
      const name = error instanceof Error ? error.name : null;
      const errorClass = ERROR_CLASSES.find((candidate) => candidate === name) ?? 'Error';
      recordEvent({ type: 'errorCaught', source, errorClass });
    },
    clearLog() {
      const installId = services.createUuid();
      void record.update(() => ({ ...DIAGNOSTICS_RECORD.defaultValue, installId }));
    },
  };
}

function appendEvent(diagnostics: Diagnostics, event: DiagnosticEvent, time: number): Diagnostics {
  const { entries, usageCounts } = diagnostics;
  if (event.type === 'featureUsed') {
    const count = (usageCounts[event.feature] ?? 0) + 1;
    return { ...diagnostics, usageCounts: { ...usageCounts, [event.feature]: count } };
  }

  const [latestEntry, ...olderEntries] = entries;
  const nextEntries =
    latestEntry && shallow(latestEntry.event, event)
      ? [{ event, time, count: latestEntry.count + 1 }, ...olderEntries]
      : [{ event, time, count: 1 }, ...entries];
  return { ...diagnostics, entries: nextEntries.slice(0, MAX_ENTRY_COUNT) };
}
