import { isSameDay } from 'date-fns/isSameDay';
import { getCountColor } from '@/constants/count-appearance';
import { DEFAULT_NETWORK } from '@/constants/networks';
import type { ColorName } from '@/constants/theme';
import { APP_LINK, buildStationLink } from '@/lib/actions/action-links';
import { createLocalizer, type Localizer } from '@/lib/i18n/localizer';
import { getCityName } from '@/lib/networks/city-name';
import { findNetworkById } from '@/lib/networks/find-networks';
import { isCoarseFix } from '@/lib/position/fix-accuracy';
import { formatApproximateDistance } from '@/lib/position/format-approximate-distance';
import { listCountKinds, type DisplayedCountKind } from '@/lib/stations/count-kinds';
import { getDataAge } from '@/lib/stations/data-age';
import { describeCounts } from '@/lib/stations/describe-station';
import type { RankedStation } from '@/lib/stations/find-nearest-stations';
import { getCount } from '@/lib/stations/station';
import { MINUTE_MS } from '@/lib/time';
import {
  findWidgetStations,
  WIDGET_ROW_COUNTS,
  type WidgetMode,
  type WidgetPosition,
  type WidgetSnapshot,
  type WidgetStationData,
} from './widget-snapshot';

const MAX_CURRENT_POSITION_AGE_MS = 10 * MINUTE_MS;

// targets/widget/_shared/WidgetContent.swift decodes these types.

export interface WidgetCount {
  kind: DisplayedCountKind;
  value: number;
  color: ColorName;
}

export interface WidgetRow {
  name: string;
  /** A long name is then shortened in the middle: the number tells stations on a street apart. */
  endsWithNumber: boolean;
  /** Null for an approximate position, from which a distance in meters would mislead. */
  distance: string | null;
  counts: WidgetCount[];
  /** The subset of `counts` that the small size shows. */
  modeCounts: WidgetCount[];
  url: string;
  accessibilityLabel: string;
}

export interface WidgetMessage {
  kind: 'noPosition' | 'noData' | 'unreachable' | 'noStations';
  title: string;
  body: string;
  accessibilityLabel: string;
}

/** A footer line about the age of the counts or the quality of the position. */
export interface WidgetNote {
  text: string;
  isWarning: boolean;
  accessibilityLabel: string;
}

export interface WidgetContent {
  mode: WidgetMode;
  /** Empty when there is a `message`. */
  rows: WidgetRow[];
  message: WidgetMessage | null;
  notes: WidgetNote[];
  refreshLabel: string;
  /** Opened by a tap outside the rows. */
  url: string;
  /** The same content as sentences, which "Get nearest stations" returns. */
  spokenText: string;
}

interface Context {
  snapshot: WidgetSnapshot;
  data: WidgetStationData;
  position: WidgetPosition;
  now: number;
  localizer: Localizer;
}

/** Builds what both platforms' widgets show, and the voice action says, at the time `now`. */
export function buildWidgetContent(
  snapshot: WidgetSnapshot,
  now: number,
  { isUpdating = false } = {},
): WidgetContent {
  const { data, position, mode } = snapshot;
  const localizer = createLocalizer(snapshot.locale);
  const common = { mode, refreshLabel: localizer.t('widgets.refresh'), url: APP_LINK };
  const updatingNotes = isUpdating ? [buildNote(localizer.t('widgets.updating'))] : null;
  const nearest = findWidgetStations(data?.stations ?? [], snapshot);

  if (!data || !position || nearest.length === 0) {
    const message = buildMessage(snapshot, localizer);
    const spokenText = `${message.title}.\n${message.body}`;
    return { ...common, rows: [], message, notes: updatingNotes ?? [], spokenText };
  }

  const context = { snapshot, data, position, now, localizer };
  const rows = nearest.map((ranked) => buildRow(ranked, context));
  return {
    ...common,
    rows,
    message: null,
    notes: updatingNotes ?? [buildUpdateNote(context), ...listPositionNotes(context)],
    spokenText: buildSpokenText(rows, context),
  };
}

function getMessageKind({
  data,
  position,
  hasRefreshFailed,
}: WidgetSnapshot): WidgetMessage['kind'] {
  if (!position) return 'noPosition';
  if (data) return 'noStations';
  return hasRefreshFailed ? 'unreachable' : 'noData';
}

function buildMessage(snapshot: WidgetSnapshot, { t, language }: Localizer): WidgetMessage {
  const kind = getMessageKind(snapshot);
  const city = getCityName(findNetworkById(snapshot.networkId) ?? DEFAULT_NETWORK, language);
  const title = t(`widgets.${kind}.title`);
  const body = t(`widgets.${kind}.body`, { city });
  return { kind, title, body, accessibilityLabel: `${title}. ${body}` };
}

function areCountsOutdated({ snapshot, data, now }: Context): boolean {
  return snapshot.hasRefreshFailed || getDataAge(data.updatedAt, now).isStale;
}

function isPositionOutdated({ position, now }: Context): boolean {
  return now - position.timestamp > MAX_CURRENT_POSITION_AGE_MS;
}

function buildRow({ station, distanceM }: RankedStation, context: Context): WidgetRow {
  const { snapshot, data, position, localizer } = context;
  const name =
    snapshot.labels.find((entry) => entry.stationId === station.id)?.label ?? station.name;
  const distance = isCoarseFix(position) ? null : localizer.formatDistance(distanceM);
  const kinds = listCountKinds(data);
  const counts = kinds.map((kind): WidgetCount => {
    const value = getCount(station, kind);
    return { kind, value, color: getCountColor(kind, value, areCountsOutdated(context)) };
  });
  return {
    name,
    endsWithNumber: /\d$/.test(name),
    distance,
    counts,
    modeCounts: counts.filter(({ kind }) => (kind === 'docks') === (snapshot.mode === 'docks')),
    url: buildStationLink(snapshot.networkId, station.id),
    accessibilityLabel: localizer.t('widgets.rowLabel', {
      name,
      distance: distance ?? formatApproximateDistance(distanceM, localizer),
      counts: describeCounts(station, kinds, localizer.t),
    }),
  };
}

function buildNote(text: string): WidgetNote {
  return { text, isWarning: false, accessibilityLabel: text };
}

/** A widget stays on screen long after it is drawn, so it states a time instead of an age. */
function formatTime(timestamp: number, { now, localizer }: Context): string {
  return isSameDay(timestamp, now)
    ? localizer.formatClockTime(timestamp)
    : localizer.formatRelativeDay(timestamp, now);
}

function buildUpdateNote(context: Context): WidgetNote {
  const { t } = context.localizer;
  const text = t('widgets.updated', { time: formatTime(context.data.updatedAt, context) });
  if (!context.snapshot.hasRefreshFailed) return buildNote(text);
  return { text, isWarning: true, accessibilityLabel: `${t('stations.unreachable')}. ${text}` };
}

function listPositionNotes(context: Context): WidgetNote[] {
  const { position, localizer } = context;
  if (isPositionOutdated(context)) {
    const time = formatTime(position.timestamp, context);
    return [buildNote(localizer.t('widgets.oldPosition', { time }))];
  }
  return isCoarseFix(position) ? [buildNote(localizer.t('widgets.approximatePosition'))] : [];
}

function buildSpokenText(rows: WidgetRow[], context: Context): string {
  const { data, position, now, localizer } = context;
  const formatAge = (timestamp: number): string =>
    localizer.formatAge(getDataAge(timestamp, now).ageMinutes);

  const lines = [
    localizer.t('widgets.spoken.heading'),
    ...rows.slice(0, WIDGET_ROW_COUNTS.small).map((row) => `${row.accessibilityLabel}.`),
  ];
  if (areCountsOutdated(context)) {
    lines.push(localizer.t('widgets.spoken.oldCounts', { age: formatAge(data.updatedAt) }));
  }
  if (isPositionOutdated(context)) {
    lines.push(localizer.t('widgets.spoken.oldPosition', { age: formatAge(position.timestamp) }));
  }
  return lines.join('\n');
}
