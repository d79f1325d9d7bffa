import type { DeviceInfo } from '@/lib/services';
import type { Diagnostics } from './diagnostics-log';

/** Formats the log as the plain text that a rider shares with a developer. */
export function formatDiagnosticsReport(
  { installId, entries, usageCounts }: Diagnostics,
  { appVersion, os, osVersion }: DeviceInfo,
): string {
  return [
    `Dockbell ${appVersion} (${os} ${osVersion})`,
    `Install id: ${installId}`,
    ...Object.entries(usageCounts).map(([feature, count]) => `Used ${feature}: ${count}`),
    '',
    ...entries.map(
      ({ event, time, count }) =>
        `${new Date(time).toISOString()} ${Object.values(event).join(' ')} x${count}`,
    ),
  ].join('\n');
}
