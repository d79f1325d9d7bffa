const plugin = require('tailwindcss/plugin');
const themeColors = require('./constants/theme-colors.json');

const colorNames = Object.keys(themeColors);

/** Converts "#00704F" to "0 112 79", the form that accepts Tailwind's opacity modifier. */
const convertHexToChannels = (hex) =>
  [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(' ');

const buildColorVariables = (scheme) =>
  Object.fromEntries(
    colorNames.map((name) => [`--color-${name}`, convertHexToChannels(themeColors[name][scheme])]),
  );

const buildFontSize = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

const spacingSteps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24];

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    // Type is in rem, so that the preview's font scale enlarges text alone. On a phone rem is a
    // constant and Text applies the font scale, so no other size may be in rem.
    spacing: { px: '1px', ...Object.fromEntries(spacingSteps.map((n) => [n, `${n * 4}px`])) },
    fontSize: {
      title: buildFontSize(30, 36),
      heading: buildFontSize(21, 26),
      row: buildFontSize(16, 21),
      // Without a line height, which iOS does not center in a text field.
      input: '1rem',
      body: buildFontSize(15, 21),
      secondary: buildFontSize(13, 18),
      caption: buildFontSize(12, 16),
    },
    borderRadius: {
      none: '0px',
      tag: '8px',
      tile: '12px',
      control: '16px',
      card: '20px',
      sheet: '28px',
      full: '9999px',
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildColorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables('dark') },
      }),
    ),
  ],
};
