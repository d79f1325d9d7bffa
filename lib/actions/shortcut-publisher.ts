import type { TFunction } from 'i18next';
import type { DeviceStore } from '@/lib/device/device-store';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import type { SavedAddress, SavedAddressStore } from '@/lib/favorites/saved-address-store';
import type { LocaleStore } from '@/lib/i18n/locale-store';
import type { Services } from '@/lib/services';
import { buildAddressLink } from './action-links';
import type { AddressEntity, LauncherShortcut } from './action-services';

/** Android guarantees five shortcuts: the static one, and two for each of these addresses. */
const LAUNCHER_ADDRESS_COUNT = 2;

export interface ShortcutPublisherDependencies {
  services: Pick<Services, 'systemShortcuts'>;
  device: DeviceStore;
  diagnostics: DiagnosticsRecorder;
  locale: LocaleStore;
  savedAddresses: SavedAddressStore;
}

/** Keeps the system's shortcuts in step with the saved addresses and the language. */
export function startShortcutPublisher({
  services: { systemShortcuts },
  device,
  diagnostics,
  locale,
  savedAddresses,
}: ShortcutPublisherDependencies): void {
  let publishedJson: string | null = null;

  async function publishShortcuts(): Promise<void> {
    const { addresses, isLoaded } = savedAddresses.getState();
    if (!isLoaded || !device.getState().isActive) return;
    const entities = addresses.map(buildAddressEntity);
    const shortcuts = buildLauncherShortcuts(entities, locale.getState().t);
    const json = JSON.stringify([entities, shortcuts]);
    if (json === publishedJson) return;

    publishedJson = json;
    try {
      systemShortcuts.setAddressEntities(entities);
      await systemShortcuts.setLauncherShortcuts(shortcuts);
    } catch (error) {
      publishedJson = null;
      diagnostics.recordError('action', error);
    }
  }

  savedAddresses.subscribe(publishShortcuts);
  locale.subscribe(publishShortcuts);
  device.subscribeToActivation(publishShortcuts);
}

/** The links carry the id, so a pinned shortcut or an automation survives a rename. */
function buildAddressEntity({ id, label }: SavedAddress): AddressEntity {
  return {
    id,
    label,
    stationsLink: buildAddressLink('showStationsNear', id),
    watchLink: buildAddressLink('startWatch', id),
  };
}

function buildLauncherShortcuts(entities: AddressEntity[], t: TFunction): LauncherShortcut[] {
  return entities.slice(0, LAUNCHER_ADDRESS_COUNT).flatMap(({ label, stationsLink, watchLink }) => [
    { title: t('actions.launcher.startWatch', { label }), icon: 'alert', link: watchLink },
    {
      title: t('actions.launcher.showStationsNear', { label }),
      icon: 'address',
      link: stationsLink,
    },
  ]);
}
