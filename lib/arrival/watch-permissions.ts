import type { DeviceStore } from '@/lib/device/device-store';
import type { PermissionKind, PermissionStore } from '@/lib/permissions/permission-store';
import type { Services } from '@/lib/services';
import { SECOND_MS } from '@/lib/time';
import { findWatchBlocker, type StartFailure } from './watch-blocker';

/** iOS offers "Always" only after it has granted access while in use. */
const PROMPT_ORDER: PermissionKind[] = ['foreground', 'background', 'notifications'];
const ACTIVATION_TIMEOUT_MS = 10 * SECOND_MS;

export interface WatchPermissionDependencies {
  services: Pick<Services, 'clock'>;
  permissions: PermissionStore;
  device: DeviceStore;
}

/**
 * Leads the rider through the disclosure and the prompts that are still open. Resolves null
 * when a watch can start. `showDisclosure` resolves true if the rider continues.
 */
export async function obtainWatchPermissions(
  dependencies: WatchPermissionDependencies,
  showDisclosure: () => Promise<boolean>,
): Promise<StartFailure | null> {
  const { permissions, device } = dependencies;
  const isGranted = (kind: PermissionKind): boolean => permissions.getState()[kind] === 'granted';
  const findBlocker = (): StartFailure | null =>
    findWatchBlocker(permissions.getState(), device.getState().isConnected);

  await permissions.refresh();
  if (findBlocker()) return findBlocker();
  if (!isGranted('background') && !(await showDisclosure())) return 'declined';

  for (const kind of PROMPT_ORDER) {
    if (!isGranted(kind)) await permissions.request(kind);
    if (findBlocker() || !isGranted(kind)) return findBlocker() ?? 'declined';
  }
  return (await waitUntilActive(dependencies)) ? null : 'systemRefused';
}

/** A prompt or a link reports back before the app is active, and Android starts no service until then. */
async function waitUntilActive({
  services,
  device,
}: WatchPermissionDependencies): Promise<boolean> {
  if (device.getState().isActive) return true;
  const deadline = services.clock.getNow() + ACTIVATION_TIMEOUT_MS;
  await new Promise<void>((resolve) => {
    const unsubscribe = device.subscribeToActivation(() => {
      unsubscribe();
      resolve();
    });
  });
  // A rider who comes back much later no longer expects a route to start.
  return services.clock.getNow() <= deadline;
}
