import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { usePalette } from '@/hooks/use-palette';

interface SliderRowProps {
  title: string;
  value: number;
  range: { min: number; max: number };
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function SliderRow({
  title,
  value,
  range,
  step,
  formatValue,
  onChange,
}: SliderRowProps): ReactNode {
  const { haptics } = useAppStores().services;
  const palette = usePalette();
  const valueText = formatValue(value);

  function changeValue(nextValue: number): void {
    const roundedValue = Math.round(nextValue);
    if (roundedValue === value) return;
    haptics.playSelection();
    onChange(roundedValue);
  }

  return (
    <View className="px-3.5 pt-3">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="row" className="shrink">
          {title}
        </Text>
        <Text variant="row" color="brand" style={{ fontVariant: ['tabular-nums'] }}>
          {valueText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={title}
        accessibilityValue={{ text: valueText }}
        style={{ height: 48 }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        minimumTrackTintColor={palette.brand}
        maximumTrackTintColor={palette.separator}
        thumbTintColor={palette.brand}
        // A screen reader's adjustment reports no end of sliding, so each step is stored.
        onValueChange={changeValue}
      />
    </View>
  );
}
