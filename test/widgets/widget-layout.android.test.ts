import { getWidgetLayout } from '@/widgets/android/widget-layout';

test.each([
  [249, 'small'],
  [250, 'medium'],
])('a width of %i dp is %s', (width, size) => {
  expect(getWidgetLayout({ width, height: 200 }, 1).size).toBe(size);
});

test('a narrow, tall medium widget moves the distance below the name', () => {
  expect(getWidgetLayout({ width: 276, height: 220 }, 1).isNarrow).toBe(true);
});

test('text follows the system font scale when it fits', () => {
  expect(getWidgetLayout({ width: 360, height: 300 }, 1.3).scale).toBe(1.3);
});

test('text does not grow in a widget at the base height', () => {
  expect(getWidgetLayout({ width: 360, height: 158 }, 2).scale).toBe(1);
});
