import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createPhoneStateStore, type PhoneState } from '@/dev/stand-ins/phone-state';
import { LANGUAGE_NAMES, LANGUAGES, resolveSystemLanguage } from '@/lib/i18n/languages';
import type { SystemLocale } from '@/lib/services';
import { Section, SelectField, SwitchField, type SectionProps } from './controls';

const OS_OPTIONS = [
  ['ios', 'iOS'],
  ['android', 'Android'],
] as const;
const SIZE_OPTIONS = [
  ['320x640', '320 × 640'],
  ['390x844', '390 × 844'],
  ['430x932', '430 × 932'],
] as const;
const SCHEME_OPTIONS = [
  ['light dark', 'As the browser'],
  ['light', 'Light'],
  ['dark', 'Dark'],
] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map((language) => [language, LANGUAGE_NAMES[language]] as const);
const TEXT_SCALE_OPTIONS = [1, 1.3, 1.6, 2].map((scale) => [scale, `${scale * 100}%`] as const);
const STORAGE_OPTIONS = [
  [null, 'Working'],
  ['write', 'Full'],
  ['read', 'Unreadable'],
] as const;

export interface Display {
  size: (typeof SIZE_OPTIONS)[number][0];
  /** A value of the CSS `color-scheme` property. */
  scheme: (typeof SCHEME_OPTIONS)[number][0];
}

interface DeviceSectionProps extends SectionProps {
  display: Display;
  onDisplayChange: (display: Display) => void;
}

export function DeviceSection({
  preview,
  display,
  onDisplayChange,
}: DeviceSectionProps): ReactNode {
  const { phone, settings } = preview;
  const { os, locale, storageFault } = useStore(phone.state);
  const { textScale, hasMap } = useStore(settings);

  function changeOs(nextOs: PhoneState['os']): void {
    const { osVersion, installedSchemes } = createPhoneStateStore({ os: nextOs }).getState();
    phone.state.setState({ os: nextOs, osVersion, installedSchemes });
    settings.setState({ hasMap: true });
    preview.restartApp();
  }

  function changeLocale(changes: Partial<SystemLocale>): void {
    preview.changeSystemSettings({ locale: { ...locale, ...changes } });
  }

  return (
    <Section title="Device">
      <SelectField label="System" value={os} options={OS_OPTIONS} onChange={changeOs} />
      <SelectField
        label="Screen"
        value={display.size}
        options={SIZE_OPTIONS}
        onChange={(size) => onDisplayChange({ ...display, size })}
      />
      <SelectField
        label="Appearance"
        value={display.scheme}
        options={SCHEME_OPTIONS}
        onChange={(scheme) => onDisplayChange({ ...display, scheme })}
      />
      <SelectField
        label="Text size"
        value={textScale}
        options={TEXT_SCALE_OPTIONS}
        onChange={(value) => settings.setState({ textScale: value })}
      />
      <SelectField
        label="Language"
        value={resolveSystemLanguage(locale.languageTags)}
        options={LANGUAGE_OPTIONS}
        onChange={(language) => changeLocale({ languageTags: [language] })}
      />
      <SwitchField
        label="Miles and 12-hour clock"
        value={locale.usesImperialUnits}
        onChange={(isUs) => changeLocale({ usesImperialUnits: isUs, uses24HourClock: !isUs })}
      />
      <SelectField
        label="Storage"
        value={storageFault}
        options={STORAGE_OPTIONS}
        onChange={(value) => phone.state.setState({ storageFault: value })}
      />
      {os === 'android' && (
        <SwitchField
          label="Google Maps key"
          value={hasMap}
          onChange={(value) => {
            settings.setState({ hasMap: value });
            preview.restartApp();
          }}
        />
      )}
    </Section>
  );
}
