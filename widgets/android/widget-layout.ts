import type { Palette } from '@/constants/theme';
import type { WidgetSize } from '@/lib/widgets/widget-snapshot';

const MEDIUM_MIN_WIDTH_DP = 250;

/** Below these widths, the default row leaves too little room for the station name. */
const NARROW_WIDTHS_DP = { small: 155, medium: 320 };
/** The height that five rows of two lines need. */
const NARROW_MEDIUM_MIN_HEIGHT_DP = 215;

/** The dimensions that each layout needs at scale 1. */
const BASE_DIMENSIONS_DP = {
  small: { width: 140, height: 158 },
  medium: { width: 276, height: 158 },
};

/** The scale at which the content fits the smallest dimensions that the launcher allows. */
const MIN_SCALE = 0.85;

export interface WidgetDimensions {
  width: number;
  height: number;
}

export interface WidgetLayout {
  size: WidgetSize;
  /** Moves the dock count of a small row, or the distance of a medium row, below the name. */
  isNarrow: boolean;
  /** Multiplies text and icon sizes. */
  scale: number;
}

export interface WidgetStyle extends WidgetLayout {
  palette: Palette;
}

/** A widget cannot scroll, so text follows `fontScale` only as far as the dimensions allow. */
export function getWidgetLayout(
  { width, height }: WidgetDimensions,
  fontScale: number,
): WidgetLayout {
  const size = width >= MEDIUM_MIN_WIDTH_DP ? 'medium' : 'small';
  const base = BASE_DIMENSIONS_DP[size];
  const scale = Math.max(MIN_SCALE, Math.min(fontScale, width / base.width, height / base.height));
  const fitsTwoLines = size === 'small' || height >= NARROW_MEDIUM_MIN_HEIGHT_DP * scale;
  return { size, isNarrow: fitsTwoLines && width < NARROW_WIDTHS_DP[size] * scale, scale };
}
