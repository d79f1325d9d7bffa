import type { FeedFault } from '@/dev/feed-server/feed-routes';
import type { PhoneState } from '@/dev/stand-ins/phone-state';

export const SNAPSHOT_STORAGE_KEY = 'dockbell-preview';

export interface PreviewSettings {
  feedFault: FeedFault | null;
  /** False simulates an Android build without a Google Maps key. */
  hasMap: boolean;
  textScale: number;
  /** False answers each permission prompt from `PhoneState.promptAnswers`, without a dialog. */
  showsPrompts: boolean;
}

/** The part of the preview that survives a page reload. The Playwright driver seeds it too. */
export interface PreviewSnapshot {
  settings: Partial<PreviewSettings>;
  phoneState: Partial<PhoneState>;
  storageItems: Record<string, string>;
  /** How far the phone's clock is ahead of real time. */
  clockOffsetMs: number;
}

export function buildFreshInstall(phoneState: Partial<PhoneState> = {}): PreviewSnapshot {
  return {
    settings: {},
    phoneState: {
      ...phoneState,
      foreground: 'undetermined',
      background: 'undetermined',
      notifications: 'undetermined',
    },
    storageItems: {},
    clockOffsetMs: 0,
  };
}

/** The `lat` and `lon` query parameters position the rider, unless the snapshot does. */
export function loadSnapshot(): PreviewSnapshot {
  const text = sessionStorage.getItem(SNAPSHOT_STORAGE_KEY);
  const snapshot: PreviewSnapshot = text === null ? buildFreshInstall() : JSON.parse(text);
  const query = new URLSearchParams(location.search);
  if (!query.has('lat')) return snapshot;
  const riderPoint = { lat: Number(query.get('lat')), lon: Number(query.get('lon')) };
  return { ...snapshot, phoneState: { riderPoint, ...snapshot.phoneState } };
}

export function saveSnapshot(snapshot: PreviewSnapshot): void {
  sessionStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
}
