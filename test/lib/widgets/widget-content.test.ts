import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { buildWidgetContent } from '@/lib/widgets/widget-content';
import type { WidgetSnapshot } from '@/lib/widgets/widget-snapshot';
import { START_TIME } from '@/test/support/test-phone';
import { buildStation, CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { buildWidgetSnapshot } from '@/test/support/build-widget-snapshot';

const buildContent = (snapshot: WidgetSnapshot, elapsedMs = 0) =>
  buildWidgetContent(snapshot, START_TIME + elapsedMs);

const COARSE_POSITION = { ...CITY_CENTER, accuracyM: 2000, timestamp: START_TIME };

describe('rows', () => {
  test.each([
    ['bikes', ['Renting only']],
    ['docks', ['Returning only']],
  ] as const)('the %s mode skips stations that are closed for it', (mode, expectedNames) => {
    const stations = [
      buildStation({ id: '1', name: 'Renting only', isReturning: false }),
      buildStation({ id: '2', name: 'Returning only', isRenting: false }),
    ];

    const { rows } = buildContent(buildWidgetSnapshot({ mode }, { stations }));

    expect(rows.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('a favorite appears under its label', () => {
    const snapshot = buildWidgetSnapshot({ labels: [{ stationId: '79', label: 'Gym & <pool>' }] });

    expect(buildContent(snapshot).rows[1]!.name).toBe('Gym & <pool>');
  });

  test.each([
    [{ hasEbikes: false }, ['mechanical', 'docks']],
    [{ hasMechanicalBikes: false }, ['ebikes', 'docks']],
  ])('a network with %j has no count for that type', (bikeTypes, expectedKinds) => {
    const [row] = buildContent(buildWidgetSnapshot({}, bikeTypes)).rows;

    expect(row!.counts.map(({ kind }) => kind)).toEqual(expectedKinds);
  });

  test.each([
    ['Gran Via, 1062', true],
    ['Broadway & W 25 St', false],
  ])('the name "%s" has endsWithNumber %s', (name, endsWithNumber) => {
    const snapshot = buildWidgetSnapshot({}, { stations: [buildStation({ name })] });

    expect(buildContent(snapshot).rows[0]).toMatchObject({ endsWithNumber });
  });

  test('a zero count is grey', () => {
    const { counts } = buildContent(buildWidgetSnapshot()).rows[1]!;

    expect(counts.map(({ color }) => color)).toEqual(['mechanical', 'stale', 'dock']);
  });

  test.each([
    [5 * MINUTE_MS, 'mechanical'],
    [5 * MINUTE_MS + 1, 'stale'],
  ])('after %i ms a count has the color %s', (elapsedMs, color) => {
    expect(buildContent(buildWidgetSnapshot(), elapsedMs).rows[0]!.counts[0]!.color).toBe(color);
  });

  test('an approximate position gives a note in place of distances', () => {
    const { rows, notes } = buildContent(buildWidgetSnapshot({ position: COARSE_POSITION }));

    expect(rows[0]!.distance).toBeNull();
    expect(notes[1]!.text).toBe('Approx. location');
  });

  test('distances and times follow the locale', () => {
    const locale = { language: 'en', usesImperialUnits: true, uses24HourClock: false } as const;

    const { rows, notes } = buildContent(buildWidgetSnapshot({ locale }));

    expect([rows[0]!.distance, notes[0]!.text]).toEqual(['390\u00a0ft', 'Updated 9:40 AM']);
  });
});

describe('notes', () => {
  test.each([
    [10 * MINUTE_MS, ['Updated 9:40']],
    [11 * MINUTE_MS, ['Updated 9:40', 'Located 9:40']],
    [DAY_MS, ['Updated yesterday', 'Located yesterday']],
  ])('after %i ms they read %j', (elapsedMs, expectedTexts) => {
    const { notes } = buildContent(buildWidgetSnapshot(), elapsedMs);

    expect(notes.map(({ text }) => text)).toEqual(expectedTexts);
  });

  test('a failed fetch is a warning that a screen reader hears', () => {
    const { notes } = buildContent(buildWidgetSnapshot({ hasRefreshFailed: true }));

    expect(notes[0]).toMatchObject({
      isWarning: true,
      accessibilityLabel: 'Can’t reach live counts. Updated 9:40',
    });
  });
});

describe('messages', () => {
  test.each([
    [{ position: null }, 'Location needed'],
    [{ data: null }, 'No counts yet'],
    [{ data: null, hasRefreshFailed: true }, 'Can’t get counts'],
  ])('%j gives "%s"', (overrides, title) => {
    expect(buildContent(buildWidgetSnapshot(overrides))).toMatchObject({
      rows: [],
      message: { title },
    });
  });

  test('a rider in another city is told which city is selected', () => {
    const position = { ...getPointFromCenter(90_000), accuracyM: 12, timestamp: START_TIME };

    const { spokenText } = buildContent(buildWidgetSnapshot({ position }));

    expect(spokenText).toBe('No stations nearby.\nYour city is set to Barcelona.');
  });
});

describe('spoken text', () => {
  test('names 3 stations with distances and counts', () => {
    expect(buildContent(buildWidgetSnapshot()).spokenText.split('\n')).toEqual([
      'Nearest stations:',
      'València, 284 is 120\u00a0m away: 7 mechanical bikes, 4 e-bikes, 13 free docks.',
      'Balmes, 72 is 150\u00a0m away: 1 mechanical bike, 0 e-bikes, 25 free docks.',
      'Pau Claris, 114 is 190\u00a0m away: 23 mechanical bikes, 6 e-bikes, 1 free dock.',
    ]);
  });

  test('states the age of old counts and of an old position', () => {
    const { spokenText } = buildContent(buildWidgetSnapshot(), 12 * MINUTE_MS);

    expect(spokenText.split('\n').slice(-2)).toEqual([
      'These counts were updated 12 min ago.',
      'Your location was last known 12 min ago.',
    ]);
  });

  test('gives rough distances from an approximate position', () => {
    const { spokenText } = buildContent(buildWidgetSnapshot({ position: COARSE_POSITION }));

    expect(spokenText).toContain('València, 284 is under 1\u00a0km away:');
  });
});
