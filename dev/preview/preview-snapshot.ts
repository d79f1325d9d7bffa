import type { FeedFault } from '@/dev/feed-server/feed-routes';
import type { PhoneState } from '@/dev/stand-ins/phone-state';
import type { GeoPoint } from '@/lib/geo/geo-point';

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

export function buildFreshInstall(riderPoint: GeoPoint | null): PreviewSnapshot {
  return {
    settings: {},
    phoneState: {
      foreground: 'undetermined',
      background: 'undetermined',
      notifications: 'undetermined',
      ...(riderPoint && { riderPoint }),
    },
    storageItems: {},
    clockOffsetMs: 0,
  };
}

/** A first visit starts the rider at the `lat` and `lon` query parameters, if present. */
export function loadSnapshot(): PreviewSnapshot {
  const text = sessionStorage.getItem(SNAPSHOT_STORAGE_KEY);
  if (text !== null) return JSON.parse(text);
  const query = new URLSearchParams(location.search);
  const riderPoint = { lat: Number(query.get('lat')), lon: Number(query.get('lon')) };
  return buildFreshInstall(query.has('lat') ? riderPoint : null);
}

export function saveSnapshot(snapshot: PreviewSnapshot): void {
  sessionStorage.setItem(SNAPSHOT_STORAGE_KEY, JSON.stringify(snapshot));
}
