import {
  listStationRows,
  MEDIUM_WIDGET,
  SMALL_WIDGET,
  takeDrawings,
} from '@/test/support/android-launcher';
import { systemClock } from '@/lib/system-clock';
import { createWidgetHost } from '@/platform/widget-host';
import { androidWidgetModule } from '@/test/support/android-widget-module';
import { buildWidgetSnapshot } from '@/test/support/build-widget-snapshot';
import { flushPromises } from '@/test/support/test-phone';

test('publishing redraws each placed widget at its own size', async () => {
  androidWidgetModule.getWidgetInfo.mockResolvedValue([SMALL_WIDGET, MEDIUM_WIDGET]);

  await createWidgetHost(systemClock).publishSnapshot(buildWidgetSnapshot());
  await flushPromises();

  expect(androidWidgetModule.getWidgetInfo).toHaveBeenCalledWith('NearestStations');
  expect(takeDrawings().map(({ light }) => listStationRows(light).length)).toEqual([3, 5]);
});
