/** Every field is an enumerated value or a number, so no event can carry personal data. */
export type DiagnosticEvent =
  | { type: 'appLaunched' }
  | {
      type: 'refreshFailed';
      file: 'gbfs' | 'station_information' | 'station_status' | 'vehicle_types';
      reason: 'timeout' | 'network' | 'http' | 'malformed' | 'empty' | 'oversized';
    }
  | {
      type: 'watchChanged';
      state: 'pending' | 'armed' | 'triggered' | 'cancelled' | 'expired' | 'failed';
    }
  | { type: 'storageFailed'; operation: 'read' | 'write' }
  | {
      type: 'featureUsed';
      feature: 'directions' | 'search' | 'favoriteStation' | 'savedAddress' | 'action' | 'widget';
    };

export type ErrorSource =
  | 'render'
  | 'permissions'
  | 'position'
  | 'arrival'
  | 'notifications'
  | 'directions'
  | 'geocoding'
  | 'widget'
  | 'action';

export interface DiagnosticsRecorder {
  recordEvent(event: DiagnosticEvent): void;
  /** Records `source` and the class of `error`. The message is discarded. */
  recordError(source: ErrorSource, error: unknown): void;
}
