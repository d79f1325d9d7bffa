import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';

interface TextColumnProps {
  /** The width in dp, at a font scale of 1, below which the next item wraps. */
  basis?: number;
  className?: string;
  children: ReactNode;
}

/**
 * The text of a wrapping row, which takes a line of its own when the text is large. A basis in
 * rem cannot do this, because NativeWind compiles rem to a constant for the phone.
 */
export function TextColumn({ basis = 112, className = '', children }: TextColumnProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // With `shrink` as well, Yoga would ignore the basis of a row's only flexible item.
  return (
    <View className={`max-w-full grow ${className}`} style={{ flexBasis: basis * fontScale }}>
      {children}
    </View>
  );
}
