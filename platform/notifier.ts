import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import {
  NOTICE_KINDS,
  type NotificationData,
  type Notifier,
  type NotifierLabels,
} from '@/lib/arrival/arrival-services';
import type { PermissionStatus } from '@/lib/position/location-provider';

const ALERT_CHANNEL = 'dock-alerts';
const QUIET_CHANNEL = 'route-updates';
const STATION_CATEGORY = 'station';
const DIRECTIONS_ACTION = 'directions';
const SCHEDULED_IDENTIFIER = 'arrival-fallback';
/** Long enough to be felt through a pocket while riding. */
const VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];

const dataSchema = v.object({
  watchId: v.string(),
  kind: v.picklist(NOTICE_KINDS),
  stationId: v.nullish(v.string(), null),
  isQuiet: v.boolean(),
});

/** Null for a notification that is not an arrival notice, such as that of the Android service. */
function readData({ request }: Notifications.Notification): NotificationData | null {
  const result = v.safeParse(dataSchema, request.content.data);
  return result.success ? result.output : null;
}

function buildContent(
  title: string,
  body: string,
  data: NotificationData,
): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: { ...data },
    sound: !data.isQuiet,
    interruptionLevel: data.isQuiet ? 'passive' : 'timeSensitive',
    ...(data.stationId !== null && { categoryIdentifier: STATION_CATEGORY }),
  };
}

const getChannelId = ({ isQuiet }: NotificationData): string =>
  isQuiet ? QUIET_CHANNEL : ALERT_CHANNEL;

async function registerLabels(labels: NotifierLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
      name: labels.alertChannel,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: VIBRATION_PATTERN_MS,
    });
    await Notifications.setNotificationChannelAsync(QUIET_CHANNEL, {
      name: labels.quietChannel,
      importance: Notifications.AndroidImportance.LOW,
    });
  }
  await Notifications.setNotificationCategoryAsync(STATION_CATEGORY, [
    {
      identifier: DIRECTIONS_ACTION,
      buttonTitle: labels.directionsAction,
      // An action that leaves a terminated app closed never reaches a listener.
      options: { opensAppToForeground: true },
    },
  ]);
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;
  // Android 13 and later report a permission that was never requested as denied.
  if (status !== 'granted') return canAskAgain && !granted ? 'undetermined' : 'denied';
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

/** Call it while the entry file is evaluated: without a handler, a foreground alert is dropped. */
export function createNotifier(): Notifier {
  let configuration = Promise.resolve();

  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isAlert = !readData(notification)?.isQuiet;
      return {
        shouldShowBanner: isAlert,
        shouldShowList: true,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission,
    configure(labels) {
      const result = configuration.then(() => registerLabels(labels));
      // The caller gets the failure; notifications are still sent, on the default channel.
      configuration = result.catch(() => {});
      return result;
    },
    async requestPermission() {
      // Android 13 prompts only once a channel exists.
      await configuration;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    async notify(title, body, data) {
      await configuration;
      await Notifications.scheduleNotificationAsync({
        identifier: `${data.watchId}:${data.kind}`,
        content: buildContent(title, body, data),
        trigger: { channelId: getChannelId(data) },
      });
    },
    async schedule(title, body, data, deliverAt) {
      await configuration;
      await Notifications.scheduleNotificationAsync({
        identifier: SCHEDULED_IDENTIFIER,
        content: buildContent(title, body, data),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: getChannelId(data),
        },
      });
    },
    async hasScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.some(({ identifier }) => identifier === SCHEDULED_IDENTIFIER);
    },
    cancelScheduled: () => Notifications.cancelScheduledNotificationAsync(SCHEDULED_IDENTIFIER),
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => readData(notification) ?? []);
    },
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToResponses(listener) {
      let launchKey: string | null = null;
      const getKey = ({
        notification,
        actionIdentifier,
      }: Notifications.NotificationResponse): string =>
        `${notification.request.identifier}:${notification.date}:${actionIdentifier}`;

      function reportResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const data = readData(response.notification);
        const action = response.actionIdentifier === DIRECTIONS_ACTION ? 'directions' : 'open';
        if (data) listener({ data, action });
      }

      // The tap that launched the app can also reach the listener.
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const isLaunchRepeat = getKey(response) === launchKey;
        launchKey = null;
        if (!isLaunchRepeat) reportResponse(response);
      });
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        launchKey = getKey(launchResponse);
        reportResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
