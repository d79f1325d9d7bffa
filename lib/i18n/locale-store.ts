import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStore } from '@/lib/device/device-store';
import type { Services } from '@/lib/services';
import type { SettingsStore } from '@/lib/settings/settings';
import { resolveSystemLanguage } from './languages';
import { createLocalizer, type LocaleOptions, type Localizer } from './localizer';

export type LocaleStore = StoreApi<Localizer>;

interface Dependencies {
  services: Pick<Services, 'deviceInfo'>;
  settings: SettingsStore;
  device: DeviceStore;
}

/** Holds the localizer for the language setting and the system locale. */
export function createLocaleStore({ services, settings, device }: Dependencies): LocaleStore {
  function readOptions(): LocaleOptions {
    const { languageTags, usesImperialUnits, uses24HourClock } = services.deviceInfo.getLocale();
    const choice = settings.getState().value.language;
    const language = choice === 'system' ? resolveSystemLanguage(languageTags) : choice;
    return { language, usesImperialUnits, uses24HourClock };
  }

  let options = readOptions();
  const store = createStore<Localizer>(() => createLocalizer(options));

  function updateLocalizer(): void {
    const nextOptions = readOptions();
    if (shallow(options, nextOptions)) return;
    options = nextOptions;
    store.setState(createLocalizer(options));
  }

  settings.subscribe(updateLocalizer);
  // Android keeps the process alive when the system language changes.
  device.subscribeToActivation(updateLocalizer);
  return store;
}
