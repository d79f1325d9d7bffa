import type { ReactNode } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export const DOT_SIZE = 24;

export function RiderDot({ isStale }: { isStale: boolean }): ReactNode {
  const palette = usePalette();
  // A hairline border replaces the shadow, which Android omits from marker bitmaps.
  return (
    <View
      className="items-center justify-center rounded-full border bg-positionRing"
      style={{ width: DOT_SIZE, height: DOT_SIZE, borderColor: applyOpacity(palette.scrim, 0.16) }}
    >
      <View
        testID="rider-dot"
        className="h-4 w-4 rounded-full"
        style={{ backgroundColor: isStale ? palette.stale : palette.position }}
      />
    </View>
  );
}
