import type { Localizer } from '@/lib/i18n/localizer';
import type { Station } from '@/lib/stations/station';
import { MINUTE_MS } from '@/lib/time';
import type { ArrivalWatch } from './arrival-watch';
import type { DockNotice, WatchNotice } from './watch-events';

/** A station this close to the arrival point is the destination itself. */
const SAME_POINT_RADIUS_M = 15;

export interface NoticeText {
  title: string;
  body: string;
}

/** Returns "90 m from Work", "90 m from the pin" without `label`, or "at your destination". */
export function describeOffset(
  distanceM: number,
  label: string | null,
  { t, formatDistance }: Localizer,
): string {
  if (distanceM < SAME_POINT_RADIUS_M) return t('arrival.offset.none');
  const distance = formatDistance(distanceM);
  return label === null
    ? t('arrival.offset.pin', { distance })
    : t('arrival.offset.distance', { distance, label });
}

export function buildNoticeText(
  notice: WatchNotice,
  watch: ArrivalWatch,
  localizer: Localizer,
  getStationName: (station: Station) => string,
): NoticeText {
  if ('best' in notice) return buildDockText(notice, watch, localizer, getStationName);
  const { t } = localizer;
  const { kind } = notice;
  const { label, minDocks } = watch;
  const reportsShortage = kind === 'docksFull' || kind === 'noDockFailure';
  const body = t(`arrival.notice.${kind}.body`, { label });
  return {
    title: t(`arrival.notice.${kind}.title`),
    // With a higher minimum, a station that was passed over may still have a free dock.
    body:
      reportsShortage && minDocks > 1 ? `${body} ${t('arrival.minimumNote', { minDocks })}` : body,
  };
}

function buildDockText(
  { kind, best, backup, countsAgeMs }: DockNotice,
  watch: ArrivalWatch,
  localizer: Localizer,
  getStationName: (station: Station) => string,
): NoticeText {
  const { t, formatAge } = localizer;
  const describeDocks = ({ docks }: Station): string => t('stations.count.docks', { count: docks });

  const sentences = [
    `${describeDocks(best.station)}, ${describeOffset(best.distanceM, watch.label, localizer)}`,
    backup &&
      t('arrival.notice.backup', {
        station: getStationName(backup.station),
        docks: describeDocks(backup.station),
      }),
    countsAgeMs !== null &&
      t('stations.updated', { age: formatAge(Math.floor(countsAgeMs / MINUTE_MS)) }),
  ];
  return {
    title: t(`arrival.notice.${kind}.title`, { station: getStationName(best.station) }),
    body: `${sentences.filter(Boolean).join('. ')}.`,
  };
}
