import {
  listStationRows,
  listTexts,
  listViews,
  MEDIUM_WIDGET,
  sendWidgetEvent,
  SMALL_WIDGET,
  updateWidget,
  type NativeView,
} from '@/test/support/android-launcher';
import { PALETTES } from '@/constants/theme';
import { updateSettings } from '@/lib/settings/settings';
import { MINUTE_MS } from '@/lib/time';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

const createPhone = (options: TestPhoneOptions = {}) =>
  createTestPhone({ os: 'android', ...options });

const findList = (widget: NativeView) =>
  listViews(widget).find(({ type }) => type === 'ListWidget')!;

const sumHeights = (views: NativeView[]) =>
  views.reduce((sum, { props }) => sum + Number(props.height), 0);

test('the medium size lists 5 stations with all three counts', async () => {
  const rows = listStationRows(await updateWidget(createPhone(), MEDIUM_WIDGET));

  expect(rows).toHaveLength(5);
  expect(listTexts(rows[4]!)).toEqual(['Girona, 68', '310 m', '9', '1', '0']);
});

test('the small size shows docks in the Docks mode', async () => {
  const phone = createPhone();
  updateSettings((await launchApp(phone)).settings, { widgetMode: 'docks' });
  await flushPromises();

  const [row] = listStationRows(await updateWidget(phone));

  expect(listTexts(row!)).toEqual(['València, 284', '120 m', '13']);
});

test('a row links to its station and reads as one sentence', async () => {
  const [row] = listStationRows(await updateWidget(createPhone()));

  expect(row!.props).toMatchObject({
    clickActionData: { uri: 'dockbell://station?id=218&network=barcelona' },
    accessibilityLabel:
      'València, 284 is 120\u00a0m away: 7 mechanical bikes, 4 e-bikes, 13 free docks',
  });
});

// Tap areas outside a list can cancel each other's PendingIntent.
test.each(['granted', 'denied'] as const)(
  'with location %s, only the refresh control is tapped outside the list',
  async (foreground) => {
    const widget = await updateWidget(createPhone({ foreground }));
    const items = findList(widget).children!;

    const tapAreas = listViews(widget).filter(
      (view) => view.props.clickAction && !items.includes(view),
    );

    expect(tapAreas.map(({ props }) => props.clickAction)).toEqual(['REFRESH']);
  },
);

test.each([SMALL_WIDGET, MEDIUM_WIDGET])(
  'the rows of a $width dp widget fit without scrolling',
  async (dimensions) => {
    const widget = await updateWidget(createPhone(), dimensions);
    const list = findList(widget);

    expect(sumHeights(list.children!)).toBeLessThan(Number(list.props.height));
    expect(sumHeights(widget.children!)).toBeLessThan(dimensions.height);
  },
);

test('each color scheme has its own drawing', async () => {
  const [drawing] = await sendWidgetEvent(createPhone(), { widgetAction: 'WIDGET_UPDATE' });

  expect(drawing!.light.props.backgroundColor).toBe(PALETTES.light.surface);
  expect(drawing!.dark.props.backgroundColor).toBe(PALETTES.dark.surface);
});

test('the refresh control shows progress, then new counts', async () => {
  const phone = createPhone();
  const control = listViews(await updateWidget(phone)).find(({ props }) =>
    props.accessibilityLabel?.endsWith('Refresh counts'),
  );
  phone.feed.updateStation('218', { mechanical: 19 });

  const drawings = await sendWidgetEvent(phone, {
    widgetAction: 'WIDGET_CLICK',
    clickAction: control!.props.clickAction,
  });

  expect(drawings.map(({ light }) => listTexts(light))).toEqual([
    expect.arrayContaining(['7', 'Updating…']),
    expect.arrayContaining(['19', 'Updated 9:40']),
  ]);
});

test('a failed fetch shows the cached counts in grey with their time', async () => {
  const phone = createPhone();
  await updateWidget(phone);
  await phone.clock.advance(2 * MINUTE_MS);
  phone.feed.setFault('failing');

  const widget = await updateWidget(phone);

  const count = listViews(widget).find(({ props }) => props.text === '7');
  expect(count!.props.color).toBe(PALETTES.light.stale);
  expect(listTexts(widget)).toContain('Updated 9:40');
});

test.each([SMALL_WIDGET, MEDIUM_WIDGET])(
  'without location permission, a $width dp widget opens the app',
  async (dimensions) => {
    const widget = await updateWidget(createPhone({ foreground: 'denied' }), dimensions);

    const message = listViews(widget).find(({ props }) => props.clickAction === 'OPEN_APP');
    expect(listTexts(message!)).toContain('Location needed');
  },
);

test('a resize redraws without a request', async () => {
  const phone = createPhone();
  await updateWidget(phone);
  const requestCount = phone.feed.requestedUrls.length;

  const [drawing] = await sendWidgetEvent(phone, {
    widgetAction: 'WIDGET_RESIZED',
    ...MEDIUM_WIDGET,
  });

  expect(listStationRows(drawing!.light)).toHaveLength(5);
  expect(phone.feed.requestedUrls).toHaveLength(requestCount);
});

test('a deletion requests nothing', async () => {
  const phone = createPhone();

  await sendWidgetEvent(phone, { widgetAction: 'WIDGET_DELETED' });

  expect(phone.feed.requestedUrls).toEqual([]);
});
