import { listStationRows, listTexts, sendWidgetEvent } from '@/test/support/android-launcher';
import { createTestPhone } from '@/test/support/test-phone';

test('acceptance 12: an added Android widget shows the 3 nearest stations, counts and time', async () => {
  const phone = createTestPhone({ os: 'android' });

  const drawings = await sendWidgetEvent(phone, { widgetAction: 'WIDGET_ADDED' });

  const widget = drawings.at(-1)!.light;
  expect(listStationRows(widget).map(listTexts)).toEqual([
    ['València, 284', '7', '4', '120 m'],
    ['Balmes, 72', '1', '0', '150 m'],
    ['Pau Claris, 114', '23', '6', '190 m'],
  ]);
  expect(listTexts(widget)).toContain('Updated 9:40');
});
