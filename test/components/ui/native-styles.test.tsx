import { execFileSync } from 'node:child_process';
import { Dimensions, Platform, processColor, StyleSheet } from 'react-native';
import {
  act,
  colorScheme,
  registerCSS,
  render,
  screen,
  setupAllComponents,
} from 'react-native-css-interop/test';
import { FloatingCard } from '@/components/ui/floating-card';
import { Text } from '@/components/ui/text';
import { TextColumn } from '@/components/ui/text-column';
import { PALETTES } from '@/constants/theme';

// The preview uses the browser's CSS, and other tests ignore class names. These tests compile
// the app's stylesheet as Metro does for a phone.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } },
);

const getRootStyle = () => StyleSheet.flatten(screen.toJSON().props.style);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});

it.each(['light', 'dark'] as const)('resolves a color class in the %s scheme', (scheme) => {
  render(<FloatingCard />);

  act(() => colorScheme.set(scheme));

  expect(processColor(getRootStyle().backgroundColor)).toBe(processColor(PALETTES[scheme].surface));
});

it('resolves the size, line height and weight of a text variant', () => {
  render(<Text variant="row">Name</Text>);

  expect(getRootStyle()).toMatchObject({ fontSize: 16, lineHeight: 21, fontWeight: '600' });
});

it.each([
  [1.5, 150],
  [3, 200],
])('at a font scale of %d, widens a text column to %d dp', (fontScale, expectedBasis) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<TextColumn basis={100}>{null}</TextColumn>);

  expect(getRootStyle().flexBasis).toBe(expectedBasis);
});
