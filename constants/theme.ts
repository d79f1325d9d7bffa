import themeColors from './theme-colors.json';

export type ColorName = keyof typeof themeColors;
export type ColorScheme = 'light' | 'dark';
export type Palette = Record<ColorName, `#${string}`>;

function buildPalette(scheme: ColorScheme): Palette {
  const entries = Object.entries(themeColors).map(([name, values]) => [name, values[scheme]]);
  return Object.fromEntries(entries);
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: buildPalette('light'),
  dark: buildPalette('dark'),
};

/** Appends an alpha channel to a six-digit hex `color`. `opacity` ranges from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${color}${alpha.padStart(2, '0')}`;
}

/** Opacity of a color used as the background of an icon or a count in the same color. */
export const TINT_OPACITY = 0.11;

/** Text follows the system font scale up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Equal digit widths keep a changing count from shifting its neighbors. */
export const TABULAR_FIGURES = { fontVariant: ['tabular-nums' as const] };

/** Elements that float over the map are the only ones with a shadow. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(8, 20, 15, 0.16)' } as const;
export const MARKER_SHADOW = { boxShadow: '0 1px 3px rgba(8, 20, 15, 0.3)' } as const;
