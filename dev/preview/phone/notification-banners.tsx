import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Preview } from '../preview';
import { AppIcon } from './app-icon';

const BANNER_DURATION_MS = 8000;

/** Shows the latest notification: briefly over the app, and until tapped over the home screen. */
export function NotificationBanners({ preview }: { preview: Preview }): ReactNode {
  const { notifier } = preview.phone.arrival;
  const notification = useStore(notifier, (state) => state.tray.at(-1));
  const labels = useStore(notifier, (state) => state.labels);
  const isAppActive = useStore(preview.phone.state, (state) => state.isAppActive);
  const [expiredId, setExpiredId] = useState(-1);
  const id = notification?.id;

  useEffect(() => {
    if (id === undefined) return;
    const timer = setTimeout(() => setExpiredId(id), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  if (!notification || (isAppActive && notification.id <= expiredId)) return null;

  return (
    <div key={id} className="notification" data-testid="notification">
      <button
        className="notification-content"
        onClick={() => notifier.tapNotification(notification.id)}
      >
        <AppIcon size={40} />
        <span>
          <strong>{notification.title}</strong>
          {notification.body}
        </span>
      </button>
      {notification.data.stationId && labels && (
        <button
          className="notification-action"
          onClick={() => notifier.tapNotification(notification.id, 'directions')}
        >
          {labels.directionsAction}
        </button>
      )}
    </div>
  );
}
