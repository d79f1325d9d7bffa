import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Text } from '@/components/ui/text';
import { TABULAR_FIGURES } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { usePalette } from '@/hooks/use-palette';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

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

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const nextValue = nativeEvent.actionName === 'increment' ? value + step : value - step;
    changeValue(Math.min(Math.max(nextValue, range.min), range.max));
  }

  // The row is the screen reader's control, because the library's iOS view ignores adjustments.
  return (
    <View
      accessible
      // iOS has no trait for `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={title}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustValue}
      className="px-3.5 pt-3"
    >
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="row" className="shrink">
          {title}
        </Text>
        <Text variant="row" color="brand" style={TABULAR_FIGURES}>
          {valueText}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          style={{ height: 48 }}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          minimumTrackTintColor={palette.brand}
          maximumTrackTintColor={palette.separator}
          thumbTintColor={palette.brand}
          onValueChange={changeValue}
        />
      </View>
    </View>
  );
}
