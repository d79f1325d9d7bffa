import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
}

export function Chip({ label, icon, color, onPress, isChecked }: ChipProps): ReactNode {
  const palette = usePalette();

  return (
    <Touchable
      label={label}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-12 max-w-full justify-center"
    >
      <View
        className="min-h-10 flex-row items-center gap-1 rounded-full border border-separator bg-surface pl-2.5 pr-3"
        style={isChecked && { backgroundColor: palette[color], borderColor: palette[color] }}
      >
        <Icon
          name={isChecked ? 'check' : icon}
          size={18}
          color={isChecked ? 'textInverse' : color}
        />
        <Text
          variant="label"
          color={isChecked ? 'textInverse' : 'text'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
