import type { ReactNode } from 'react';
import type { Preview } from '../preview';

export interface SectionProps {
  preview: Preview;
}

interface FieldProps<T> {
  label: string;
  value: T;
  onChange: (value: T) => void;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `options` pairs each value with its label. */
export function SelectField<T>({
  label,
  value,
  options,
  onChange,
}: FieldProps<T> & { options: readonly (readonly [NoInfer<T>, string])[] }): ReactNode {
  return (
    <label className="field">
      {label}
      <select
        aria-label={label}
        value={options.findIndex(([optionValue]) => optionValue === value)}
        onChange={(event) => {
          const option = options[event.target.selectedIndex];
          if (option) onChange(option[0]);
        }}
      >
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
