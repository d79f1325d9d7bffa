import type { Position } from '@/lib/position/location-provider';
import type { Station } from '@/lib/stations/station';
import type { NoticeKind } from './arrival-services';
import type { ArrivalWatch } from './arrival-watch';
import type { DockSuggestion } from './dock-suggestion';

export interface DocksCheckedEvent {
  type: 'docksChecked';
  watchId: string;
  startedAt: number;
  /** False when the request failed or timed out, so that the counts are cached ones. */
  isRefreshed: boolean;
}

export type WatchEvent =
  | { type: 'timeElapsed' }
  | { type: 'tasksStarted' }
  | { type: 'tasksRefused' }
  /** Location access was withdrawn, or the process died before the tasks had started. */
  | { type: 'monitoringLost' }
  /** Cancel, Done, a newer watch or a change of network. */
  | { type: 'stopRequested' }
  | { type: 'positionReceived'; position: Position }
  | { type: 'geofenceEntered'; watchId: string; latestPosition: Position | null }
  | DocksCheckedEvent
  /** A first alert reached the rider, but the process died before the watch was stored. */
  | { type: 'alertRecovered'; watchId: string; stationId: string };

export interface WatchContext {
  now: number;
  stations: readonly Station[];
  /** When the counts in `stations` were current; null without data. */
  countsUpdatedAt: number | null;
}

export interface DockNotice extends DockSuggestion {
  kind: 'suggestion' | 'replacement';
  /** The age that the notification has to state; null for live counts. */
  countsAgeMs: number | null;
}

export type WatchNotice = DockNotice | { kind: Exclude<NoticeKind, DockNotice['kind']> };

export interface Transition {
  /** The same object when nothing changed. */
  watch: ArrivalWatch;
  notice?: WatchNotice;
}
