import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Section, SelectField, SwitchField, type SectionProps } from './controls';

const PERMISSIONS = [
  ['foreground', 'Location'],
  ['background', 'Background location'],
  ['notifications', 'Notifications'],
] as const;
const STATUS_OPTIONS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
] as const;

export function PermissionSection({ preview }: SectionProps): ReactNode {
  const state = useStore(preview.phone.state);

  return (
    <Section title="Permissions">
      {PERMISSIONS.map(([kind, label]) => (
        <SelectField
          key={kind}
          label={label}
          value={state[kind]}
          options={STATUS_OPTIONS}
          onChange={(status) => preview.changeSystemSettings({ [kind]: status })}
        />
      ))}
      <SwitchField
        label="Precise location"
        value={state.isPrecise}
        onChange={(isPrecise) => preview.changeSystemSettings({ isPrecise })}
      />
      <SwitchField
        label="Location services"
        value={state.areServicesEnabled}
        onChange={(areServicesEnabled) => preview.changeSystemSettings({ areServicesEnabled })}
      />
    </Section>
  );
}
