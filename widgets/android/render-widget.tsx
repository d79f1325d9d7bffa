import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { PALETTES, type ColorScheme } from '@/constants/theme';
import type { WidgetContent } from '@/lib/widgets/widget-content';
import { NearestStationsWidget } from './nearest-stations-widget';
import { getWidgetLayout, type WidgetDimensions } from './widget-layout';

/** Returns one element tree per color scheme. The launcher picks between the two images. */
export function renderWidgetTrees(
  content: WidgetContent,
  dimensions: WidgetDimensions,
): Record<ColorScheme, ReactElement> {
  const layout = getWidgetLayout(dimensions, PixelRatio.getFontScale());
  const renderTree = (scheme: ColorScheme): ReactElement => (
    <NearestStationsWidget
      content={content}
      height={dimensions.height}
      widgetStyle={{ ...layout, palette: PALETTES[scheme] }}
    />
  );
  return { light: renderTree('light'), dark: renderTree('dark') };
}
