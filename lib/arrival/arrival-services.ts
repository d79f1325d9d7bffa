import type { GeoPoint } from '@/lib/geo/geo-point';
import type { PermissionStatus, Position } from '@/lib/position/location-provider';
import type { Unsubscribe } from '@/lib/services';

export const NOTICE_KINDS = [
  'suggestion',
  'replacement',
  'docksFull',
  'docksUnknown',
  'noDockFailure',
  'feedFailure',
  'interrupted',
  'expired',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Travels with a notification and comes back with the rider's tap. */
export interface NotificationData {
  watchId: string;
  kind: NoticeKind;
  /** The station that the notification suggests. It then has a Directions action. */
  stationId: string | null;
  /** True delivers without sound, vibration or banner. */
  isQuiet: boolean;
}

export interface NotificationResponse {
  data: NotificationData;
  action: 'open' | 'directions';
}

/** Text that the system displays on the app's behalf. */
export interface NotifierLabels {
  alertChannel: string;
  quietChannel: string;
  directionsAction: string;
}

export interface Notifier {
  /** Registers the channels and the action. The other methods wait for the latest call. */
  configure(labels: NotifierLabels): Promise<void>;
  /** Reads without prompting. A disabled Android alert channel reads as denied. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  notify(title: string, body: string, data: NotificationData): Promise<void>;
  /** Replaces the scheduled notification. The system delivers it without running the app. */
  schedule(title: string, body: string, data: NotificationData, deliverAt: number): Promise<void>;
  hasScheduled(): Promise<boolean>;
  cancelScheduled(): Promise<void>;
  /** Lists the notifications that are still in the notification center. */
  listDelivered(): Promise<NotificationData[]>;
  dismissDelivered(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

export interface Geofence extends GeoPoint {
  id: string;
  radiusM: number;
}

export type LocationTaskEvent =
  | { type: 'positions'; positions: Position[] }
  | { type: 'geofence'; geofenceId: string; transition: 'enter' | 'exit' }
  | { type: 'error' };

/** The two background tasks of a watch: location updates and the geofence. */
export interface LocationTasks {
  /**
   * Defines both tasks. Call it while the entry file is evaluated: the system drops a task that
   * is undefined when its event arrives. A task runs until the promise of `handleEvent` settles.
   */
  defineTasks(handleEvent: (event: LocationTaskEvent) => Promise<void>): void;
  /** Android shows `serviceNotice` while updates run, and rejects a call from the background. */
  startUpdates(serviceNotice: { title: string; body: string }): Promise<void>;
  /** Replaces the registered geofence. */
  startGeofence(geofence: Geofence): Promise<void>;
  /** Stops whichever of the two tasks is registered. */
  stopTasks(): Promise<void>;
}

export interface ArrivalServices {
  notifier: Notifier;
  locationTasks: LocationTasks;
}
