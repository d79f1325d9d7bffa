import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionRowProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

/** One choice in a `Card` of mutually exclusive choices. */
export function OptionRow({ label, isChecked, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
    >
      <Text variant="row" className="flex-1">
        {label}
      </Text>
      {isChecked && <Icon name="check" color="brand" />}
    </Touchable>
  );
}
