import { MINUTE_MS } from '@/lib/time';
import { WIDGET_ROW_COUNTS } from '@/lib/widgets/widget-snapshot';
import { loadIosTimeline } from '@/test/support/ios-extension';
import { createTestPhone, launchApp } from '@/test/support/test-phone';

test('acceptance 12: the built iOS script returns the 3 nearest stations, counts and time', async () => {
  const phone = createTestPhone({ os: 'ios' });
  await launchApp(phone);
  phone.killProcess();
  await phone.clock.advance(20 * MINUTE_MS);
  phone.feed.updateStation('218', { mechanical: 2 });

  const { content } = await loadIosTimeline(phone);

  const rows = content.rows.slice(0, WIDGET_ROW_COUNTS.small);
  expect(rows.map((row) => [row.name, ...row.modeCounts.map(({ value }) => value)])).toEqual([
    ['València, 284', 2, 4],
    ['Balmes, 72', 1, 0],
    ['Pau Claris, 114', 23, 6],
  ]);
  expect(content.notes.map(({ text }) => text)).toEqual(['Updated 10:00']);
});
