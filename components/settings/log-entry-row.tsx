import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { IconRow } from '@/components/ui/icon-row';
import { useLocalizer } from '@/hooks/use-localizer';
import type { LoggedEvent } from '@/lib/diagnostics/diagnostic-event';
import type { LogEntry } from '@/lib/diagnostics/diagnostics-log';

const EVENT_ICONS = {
  appLaunched: { icon: 'play-arrow', iconColor: 'brand' },
  refreshFailed: { icon: 'cloud-off', iconColor: 'caution' },
  watchChanged: { icon: 'notifications-active', iconColor: 'dock' },
  storageFailed: { icon: 'error-outline', iconColor: 'danger' },
  errorCaught: { icon: 'error-outline', iconColor: 'danger' },
} as const;

function describeEvent(event: LoggedEvent, t: TFunction): string {
  switch (event.type) {
    case 'refreshFailed':
      return t(`settings.diagnostics.refreshFailed.${event.reason}`);
    case 'watchChanged':
      return t(`settings.diagnostics.watchChanged.${event.state}`);
    case 'storageFailed':
      return t(`common.storage.${event.operation}.title`);
    case 'appLaunched':
    case 'errorCaught':
      return t(`settings.diagnostics.${event.type}`);
  }
}

export function LogEntryRow({ entry: { event, time, count } }: { entry: LogEntry }): ReactNode {
  const { t, formatDate, formatClockTime } = useLocalizer();
  return (
    <IconRow
      {...EVENT_ICONS[event.type]}
      title={describeEvent(event, t)}
      subtitle={`${formatDate(time)} · ${formatClockTime(time)}`}
      value={count > 1 ? `×${count}` : undefined}
    />
  );
}
