import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { FavoriteStationStore } from '@/lib/favorites/favorite-station-store';
import type { LocaleStore } from '@/lib/i18n/locale-store';
import type { Services } from '@/lib/services';
import type { Station } from '@/lib/stations/station';
import type { NotificationData } from './arrival-services';
import type { ArrivalWatch } from './arrival-watch';
import { buildNoticeText, type NoticeText } from './notice-text';
import { getFallback } from './watch-deadlines';
import type { WatchNotice } from './watch-events';

/** No method rejects: a watch has to advance and end even when notifications fail. */
export interface WatchNotifications {
  /** Replaces earlier notifications. `watch` is the state before the transition. */
  sendNotice(watch: ArrivalWatch, notice: WatchNotice): Promise<void>;
  /** Schedules or cancels the fallback so that it matches `watch`. */
  syncFallback(watch: ArrivalWatch | null): Promise<void>;
  /** Returns the station of a first alert of `watch` that is still in the notification center. */
  findAlertedStationId(watch: ArrivalWatch): Promise<string | null>;
  dismissNotices(): Promise<void>;
}

export interface WatchNotificationDependencies {
  services: Pick<Services, 'notifier' | 'clock'>;
  locale: LocaleStore;
  favoriteStations: FavoriteStationStore;
  diagnostics: DiagnosticsRecorder;
}

export function createWatchNotifications({
  services: { notifier, clock },
  locale,
  favoriteStations,
  diagnostics,
}: WatchNotificationDependencies): WatchNotifications {
  /** Undefined until this process has synchronized, since an earlier one may have left a fallback. */
  let syncedFallbackKey: string | undefined;

  const recordError = (error: unknown): void => diagnostics.recordError('notifications', error);
  const dismissNotices = (): Promise<void> => notifier.dismissDelivered().catch(recordError);

  function configureNotifier(): void {
    const { t } = locale.getState();
    notifier
      .configure({
        alertChannel: t('arrival.channel.alerts'),
        quietChannel: t('arrival.channel.quiet'),
        directionsAction: t('directions.title'),
      })
      .catch(recordError);
  }

  function getStationName({ id, name }: Station): string {
    return favoriteStations.getState().favoritesByStationId.get(id)?.label ?? name;
  }

  function buildContent(
    watch: ArrivalWatch,
    notice: WatchNotice,
  ): NoticeText & { data: NotificationData } {
    return {
      ...buildNoticeText(notice, watch, locale.getState(), getStationName),
      data: {
        watchId: watch.id,
        kind: notice.kind,
        stationId: 'best' in notice ? notice.best.station.id : null,
        isQuiet: notice.kind === 'expired',
      },
    };
  }

  /** Android may deliver it an hour late, so its time having passed is not enough. */
  async function hasFallbackFired(watch: ArrivalWatch): Promise<boolean> {
    const fallback = getFallback(watch);
    if (!fallback || clock.getNow() < fallback.deliverAt) return false;
    return !(await notifier.hasScheduled());
  }

  async function sendNotice(watch: ArrivalWatch, notice: WatchNotice): Promise<void> {
    if (await hasFallbackFired(watch)) return;
    await dismissNotices();
    const { title, body, data } = buildContent(watch, notice);
    await notifier.notify(title, body, data);
  }

  async function syncFallback(watch: ArrivalWatch | null): Promise<void> {
    const fallback = watch && getFallback(watch);
    const fallbackKey = JSON.stringify(fallback && [fallback, locale.getState().language]);
    if (fallbackKey === syncedFallbackKey) return;
    if (!fallback) {
      await notifier.cancelScheduled();
    } else if (fallback.deliverAt > clock.getNow()) {
      const { title, body, data } = buildContent(watch, fallback.notice);
      await notifier.schedule(title, body, data, fallback.deliverAt);
    }
    syncedFallbackKey = fallbackKey;
  }

  configureNotifier();
  locale.subscribe(configureNotifier);

  return {
    dismissNotices,
    sendNotice: (watch, notice) => sendNotice(watch, notice).catch(recordError),
    syncFallback: (watch) => syncFallback(watch).catch(recordError),
    async findAlertedStationId(watch) {
      const delivered = (await notifier.listDelivered().catch(recordError)) ?? [];
      const alert = delivered.find((data) => data.watchId === watch.id && data.stationId !== null);
      return alert?.stationId ?? null;
    },
  };
}
