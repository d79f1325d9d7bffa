import { ExtensionStorage } from '@bacons/apple-targets';
import { systemClock } from '@/lib/system-clock';
import { createWidgetHost } from '@/platform/widget-host';
import { buildWidgetSnapshot } from '@/test/support/build-widget-snapshot';

test('publishing stores the snapshot as a JSON string, then reloads the widgets', async () => {
  const calls: unknown[] = [];
  jest.spyOn(ExtensionStorage.prototype, 'set').mockImplementation((...entry) => calls.push(entry));
  jest.spyOn(ExtensionStorage, 'reloadWidget').mockImplementation(() => calls.push('reload'));
  const snapshot = buildWidgetSnapshot();

  await createWidgetHost(systemClock).publishSnapshot(snapshot);

  expect(calls).toEqual([['widgetSnapshot.v1', JSON.stringify(snapshot)], 'reload']);
});
