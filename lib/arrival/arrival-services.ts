import type { PermissionStatus } from '@/lib/position/location-provider';

export interface Notifier {
  /** Reads without prompting. A disabled Android alert channel reads as denied. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
}

export interface ArrivalServices {
  notifier: Notifier;
}
