import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FEED_FAULTS } from '@/dev/feed-server/feed-routes';
import { MINUTE_MS } from '@/lib/time';
import { usePhoneTime } from '../use-phone-time';
import { Section, SelectField, SwitchField, type SectionProps } from './controls';

const FEED_OPTIONS = [
  [null, 'Working'] as const,
  ...FEED_FAULTS.map(
    (fault) => [fault, fault.charAt(0).toUpperCase() + fault.slice(1).replace('-', ' ')] as const,
  ),
];
const GEOCODER_OPTIONS = [
  [null, 'Working'],
  ['slow', 'Slow'],
  ['failing', 'Failing'],
] as const;
const SKIP_MINUTES = [1, 5, 10, 60];

export function NetworkSection({ preview: { phone, settings } }: SectionProps): ReactNode {
  const { isConnected, geocoderFault } = useStore(phone.state);
  const feedFault = useStore(settings, (state) => state.feedFault);
  return (
    <Section title="Network">
      <SwitchField
        label="Online"
        value={isConnected}
        onChange={(value) => phone.state.setState({ isConnected: value })}
      />
      <SelectField
        label="Feed"
        value={feedFault}
        options={FEED_OPTIONS}
        onChange={(value) => settings.setState({ feedFault: value })}
      />
      <SelectField
        label="Geocoder"
        value={geocoderFault}
        options={GEOCODER_OPTIONS}
        onChange={(value) => phone.state.setState({ geocoderFault: value })}
      />
    </Section>
  );
}

export function ClockSection({ preview }: SectionProps): ReactNode {
  const time = usePhoneTime(preview.phone.clock);
  return (
    <Section title={`Clock · ${format(time, 'EEE H:mm')}`}>
      <div className="button-row">
        {SKIP_MINUTES.map((minutes) => (
          <button key={minutes} onClick={() => preview.advanceClock(minutes * MINUTE_MS)}>
            +{minutes} min
          </button>
        ))}
      </div>
    </Section>
  );
}
