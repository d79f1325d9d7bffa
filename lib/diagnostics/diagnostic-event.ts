import * as v from 'valibot';
import { WATCH_STATES } from '@/lib/arrival/arrival-watch';

export const FEATURES = [
  'directions',
  'search',
  'favoriteStation',
  'savedAddress',
  'action',
  'widget',
] as const;
export type Feature = (typeof FEATURES)[number];

const ERROR_SOURCES = [
  'render',
  'permissions',
  'position',
  'arrival',
  'notifications',
  'directions',
  'geocoding',
  'widget',
  'action',
  'system',
] as const;
export type ErrorSource = (typeof ERROR_SOURCES)[number];

export const ERROR_CLASSES = [
  'TypeError',
  'RangeError',
  'SyntaxError',
  'ReferenceError',
  'Error',
] as const;

/** Every field is an enumerated value, so no event can carry personal data. */
export const loggedEventSchema = v.variant('type', [
  v.object({ type: v.literal('appLaunched') }),
  v.object({
    type: v.literal('refreshFailed'),
    file: v.picklist(['gbfs', 'station_information', 'station_status', 'vehicle_types']),
    reason: v.picklist(['timeout', 'network', 'http', 'malformed', 'empty', 'oversized']),
  }),
  v.object({
    type: v.literal('watchChanged'),
    state: v.picklist(WATCH_STATES),
  }),
  v.object({ type: v.literal('storageFailed'), operation: v.picklist(['read', 'write']) }),
  v.object({
    type: v.literal('errorCaught'),
    source: v.picklist(ERROR_SOURCES),
    errorClass: v.picklist(ERROR_CLASSES),
  }),
]);

export type LoggedEvent = v.InferOutput<typeof loggedEventSchema>;

/** A `featureUsed` event increments a counter; every other event becomes a log entry. */
export type DiagnosticEvent = LoggedEvent | { type: 'featureUsed'; feature: Feature };

export interface DiagnosticsRecorder {
  recordEvent(event: DiagnosticEvent): void;
  /** Records `source` and the class of `error`. The message is discarded. */
  recordError(source: ErrorSource, error: unknown): void;
}
