import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppStores } from '@/hooks/use-app-stores';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { haptics } = useAppStores().services;

  return (
    <View role="tablist" className="flex-row flex-wrap rounded-control bg-surfaceMuted px-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            className="min-h-12 shrink grow px-0.5 py-1"
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
          >
            <View
              className={`grow items-center justify-center rounded-tile border px-1 ${isSelected ? 'border-separator bg-surface' : 'border-transparent bg-transparent'}`}
            >
              <Text color={isSelected ? 'text' : 'textMuted'} className="text-center font-semibold">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
