import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationData } from '@/lib/arrival/arrival-services';
import { createNotifier } from '@/platform/notifier';
import {
  buildNativeResponse,
  emitNativeResponse,
  listNotificationRequests,
  resetNativeMocks,
  setNotificationPermission,
} from '@/test/support/native-arrival-mocks';

jest.mock('expo-location');
jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager');

const mocks = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const LABELS = {
  alertChannel: 'Dock alerts',
  quietChannel: 'Route updates',
  directionsAction: 'Directions',
};
const ALERT: NotificationData = {
  watchId: 'watch',
  kind: 'suggestion',
  stationId: '218',
  isQuiet: false,
};
const EXPIRY: NotificationData = {
  watchId: 'watch',
  kind: 'expired',
  stationId: null,
  isQuiet: true,
};

beforeEach(() => void resetNativeMocks());

describe('configuration', () => {
  it('creates a vibrating high-importance channel on Android only', async () => {
    await createNotifier().configure(LABELS);
    const alertChannel = {
      name: 'Dock alerts',
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    };
    const quietChannel = { importance: Notifications.AndroidImportance.LOW };
    expect(mocks.setNotificationChannelAsync.mock.calls).toMatchObject(
      isAndroid
        ? [
            ['dock-alerts', alertChannel],
            ['route-updates', quietChannel],
          ]
        : [],
    );
  });

  it('registers a Directions action that opens the app', async () => {
    await createNotifier().configure(LABELS);
    expect(mocks.setNotificationCategoryAsync).toHaveBeenCalledWith('station', [
      {
        identifier: 'directions',
        buttonTitle: 'Directions',
        options: { opensAppToForeground: true },
      },
    ]);
  });

  it('completes before the permission prompt', async () => {
    const notifier = createNotifier();
    void notifier.configure(LABELS);
    await notifier.requestPermission();
    expect(mocks.setNotificationCategoryAsync.mock.invocationCallOrder[0]).toBeLessThan(
      mocks.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });

  it('does not block an alert by failing', async () => {
    mocks.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Unavailable'));
    const notifier = createNotifier();
    await expect(notifier.configure(LABELS)).rejects.toThrow('Unavailable');
    await notifier.notify('Title', 'Body', ALERT);
    expect(listNotificationRequests()).toHaveLength(1);
  });
});

describe('permission', () => {
  it('reads denied with canAskAgain as undetermined on Android', async () => {
    setNotificationPermission({ status: 'denied', granted: false, canAskAgain: true });
    expect(await createNotifier().getPermission()).toBe(isAndroid ? 'undetermined' : 'denied');
  });

  it('reads a final refusal as denied', async () => {
    setNotificationPermission({ status: 'denied', granted: false, canAskAgain: false });
    expect(await createNotifier().getPermission()).toBe('denied');
  });

  it('reads a disabled Android channel as denied', async () => {
    const channel = { importance: Notifications.AndroidImportance.NONE };
    mocks.getNotificationChannelAsync.mockResolvedValue(
      channel as Notifications.NotificationChannel,
    );
    expect(await createNotifier().getPermission()).toBe(isAndroid ? 'denied' : 'granted');
  });
});

describe('delivery', () => {
  it('sends an alert with sound, as time-sensitive, with its action', async () => {
    await createNotifier().notify('Title', 'Body', ALERT);
    expect(listNotificationRequests()).toEqual([
      {
        identifier: 'watch:suggestion',
        content: {
          title: 'Title',
          body: 'Body',
          data: ALERT,
          sound: true,
          interruptionLevel: 'timeSensitive',
          categoryIdentifier: 'station',
        },
        trigger: { channelId: 'dock-alerts' },
      },
    ]);
  });

  it('schedules a quiet notice on the quiet channel, without an action', async () => {
    await createNotifier().schedule('Title', 'Body', EXPIRY, 1234);
    expect(listNotificationRequests()).toEqual([
      {
        identifier: 'arrival-fallback',
        content: {
          title: 'Title',
          body: 'Body',
          data: EXPIRY,
          sound: false,
          interruptionLevel: 'passive',
        },
        trigger: { type: 'date', date: 1234, channelId: 'route-updates' },
      },
    ]);
  });

  it('finds and cancels the scheduled notification by its identifier', async () => {
    const request = { identifier: 'arrival-fallback' } as Notifications.NotificationRequest;
    mocks.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    const notifier = createNotifier();
    expect(await notifier.hasScheduled()).toBe(true);
    await notifier.cancelScheduled();
    expect(mocks.cancelScheduledNotificationAsync).toHaveBeenCalledWith(request.identifier);
  });

  it.each([
    [ALERT, true],
    [EXPIRY, false],
  ])('decides on banner and sound in the foreground for %j', async (data, isAudible) => {
    createNotifier();
    const handler = mocks.setNotificationHandler.mock.lastCall![0]!;
    expect(await handler.handleNotification(buildNativeResponse(data).notification)).toMatchObject({
      shouldShowBanner: isAudible,
      shouldPlaySound: isAudible,
      shouldShowList: true,
    });
  });

  it('lists only arrival notices as delivered', async () => {
    mocks.getPresentedNotificationsAsync.mockResolvedValue(
      [ALERT, {}].map((data) => buildNativeResponse(data).notification),
    );
    expect(await createNotifier().listDelivered()).toEqual([ALERT]);
  });
});

describe('taps', () => {
  function subscribeToTaps() {
    const listener = jest.fn();
    createNotifier().subscribeToResponses(listener);
    return listener;
  }

  it('reports the Directions action', () => {
    const listener = subscribeToTaps();
    emitNativeResponse(buildNativeResponse(ALERT, 'directions'));
    expect(listener.mock.calls).toEqual([[{ data: ALERT, action: 'directions' }]]);
  });

  it('reports the launching tap once when the listener also receives it', () => {
    mocks.getLastNotificationResponse.mockReturnValue(buildNativeResponse(ALERT));
    const listener = subscribeToTaps();
    emitNativeResponse(buildNativeResponse(ALERT));
    expect(listener.mock.calls).toEqual([[{ data: ALERT, action: 'open' }]]);
  });

  it('clears a handled tap, so that a reload does not repeat it', () => {
    subscribeToTaps();
    emitNativeResponse(buildNativeResponse(ALERT));
    expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a tap with malformed data', () => {
    const listener = subscribeToTaps();
    emitNativeResponse(buildNativeResponse({ watchId: 7 }));
    expect(listener).not.toHaveBeenCalled();
  });
});
