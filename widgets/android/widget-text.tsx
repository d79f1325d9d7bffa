import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';
import type { ColorName } from '@/constants/theme';
import type { WidgetStyle } from './widget-layout';

interface WidgetTextProps {
  text: string;
  fontSize: number;
  widgetStyle: WidgetStyle;
  color?: ColorName;
  fontWeight?: '400' | '600' | '700';
  maxLines?: number;
  truncate?: 'MIDDLE' | 'END';
}

export function WidgetText({
  text,
  fontSize,
  widgetStyle: { palette, scale },
  color = 'textMuted',
  fontWeight = '400',
  maxLines = 1,
  truncate = 'END',
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate={truncate}
      // `scale` already includes the system font scale.
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, fontWeight, color: palette[color] }}
    />
  );
}
