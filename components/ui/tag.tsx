import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/theme';
import { Text } from './text';
import { TintedView } from './tinted-view';

export function Tag({ label, color }: { label: string; color: ColorName }): ReactNode {
  return (
    <TintedView color={color} className="shrink rounded-tag px-2 py-0.5">
      <Text variant="caption" color={color} className="font-semibold">
        {label}
      </Text>
    </TintedView>
  );
}
