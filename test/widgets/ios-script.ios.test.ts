import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { OSLO } from '@/test/support/networks';
import { getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import { loadIosTimeline } from '@/test/support/ios-extension';
import {
  createTestPhone,
  flushPromises,
  launchApp,
  START_TIME,
  type TestPhoneOptions,
} from '@/test/support/test-phone';

/** Returns a phone on which the app published at 9:40 and was then closed for `elapsedMs`. */
async function createPhoneAfterUse(elapsedMs: number, options: TestPhoneOptions = {}) {
  const phone = createTestPhone(options);
  await launchApp(phone);
  phone.killProcess();
  await phone.clock.advance(elapsedMs);
  return phone;
}

describe('requests', () => {
  test('only the status is never reused', async () => {
    const { requests } = await loadIosTimeline(await createPhoneAfterUse(MINUTE_MS));

    expect(requests.map(({ file, maxAgeSeconds }) => [file, maxAgeSeconds])).toEqual([
      ['gbfs', 86_400],
      ['station_information', 86_400],
      ['station_status', 0],
      ['vehicle_types', 86_400],
    ]);
  });

  test('go to the selected network', async () => {
    const phone = createTestPhone();
    (await launchApp(phone)).network.selectNetwork(OSLO);
    await flushPromises();
    phone.killProcess();
    await phone.clock.advance(MINUTE_MS);

    expect((await loadIosTimeline(phone)).requests[0]?.url).toBe(OSLO.discoveryUrl);
  });

  test('are skipped right after a refresh by the app', async () => {
    const { requests, content } = await loadIosTimeline(await createPhoneAfterUse(SECOND_MS));

    expect(requests).toEqual([]);
    expect(content.rows).toHaveLength(5);
  });

  test('are skipped without any position', async () => {
    const phone = await createPhoneAfterUse(MINUTE_MS, { riderPoint: null });

    expect(await loadIosTimeline(phone)).toMatchObject({
      requests: [],
      content: { message: { kind: 'noPosition' } },
    });
  });
});

test('stations are ranked from the position of the extension', async () => {
  const phone = await createPhoneAfterUse(SECOND_MS);
  phone.state.setState({ riderPoint: getPointFromCenter(310, 180) });

  expect((await loadIosTimeline(phone)).content.rows[0]?.name).toBe('Girona, 68');
});

test('without a fix, the stored position is used and dated', async () => {
  const phone = await createPhoneAfterUse(20 * MINUTE_MS);

  const { content } = await loadIosTimeline(phone, { position: undefined });

  expect(content.notes.map(({ text }) => text)).toEqual(['Updated 10:00', 'Located 9:40']);
});

test('a second entry greys the counts after 5 minutes', async () => {
  const { entries } = await loadIosTimeline(await createPhoneAfterUse(0));

  expect(
    entries.map(({ timestamp, content }) => [timestamp, content.rows[0]?.counts[0]?.color]),
  ).toEqual([
    [START_TIME, 'mechanical'],
    [START_TIME + 5 * MINUTE_MS + SECOND_MS, 'stale'],
  ]);
});

test('a sold-out bike type keeps its count', async () => {
  const phone = await createPhoneAfterUse(MINUTE_MS);
  phone.feed.setStations(SAMPLE_STATIONS.map((station) => ({ ...station, ebike: 0 })));

  const [row] = (await loadIosTimeline(phone)).content.rows;

  expect(row?.modeCounts.map(({ kind }) => kind)).toEqual(['mechanical', 'ebikes']);
});

test('a bike type that the network lacks has no count', async () => {
  const stations = SAMPLE_STATIONS.map((station) => ({ ...station, ebike: 0 }));

  const { content } = await loadIosTimeline(await createPhoneAfterUse(MINUTE_MS, { stations }));

  expect(content.rows[0]?.modeCounts.map(({ kind }) => kind)).toEqual(['mechanical']);
});

describe('after a failed fetch', () => {
  test.each(['failing', 'malformed'] as const)('of a %s feed, counts are grey', async (fault) => {
    const phone = await createPhoneAfterUse(2 * MINUTE_MS);
    phone.feed.setFault(fault);

    const { content, hasFetchFailed } = await loadIosTimeline(phone);

    expect(hasFetchFailed).toBe(true);
    expect(content.rows[0]?.counts[0]).toMatchObject({ value: 7, color: 'stale' });
    expect(content.notes).toMatchObject([{ text: 'Updated 9:40', isWarning: true }]);
  });

  test("the extension's own last result is shown", async () => {
    const phone = await createPhoneAfterUse(20 * MINUTE_MS);
    const { snapshotJson } = await loadIosTimeline(phone);
    await phone.clock.advance(20 * MINUTE_MS);
    phone.feed.setFault('failing');

    const { content } = await loadIosTimeline(phone, { snapshotJson: snapshotJson! });

    expect(content.notes[0]?.text).toBe('Updated 10:00');
  });

  test('a rider who has moved sees the earlier position dated', async () => {
    const phone = await createPhoneAfterUse(20 * MINUTE_MS);
    phone.state.setState({ riderPoint: getPointFromCenter(3000) });
    phone.feed.setFault('failing');

    const { content } = await loadIosTimeline(phone);

    expect([content.rows[0]?.distance, content.notes[1]?.text]).toEqual([
      '120\u00a0m',
      'Located 9:40',
    ]);
  });

  test('with no cached stations, the message names the failure', async () => {
    const phone = await createPhoneAfterUse(MINUTE_MS, { foreground: 'denied' });
    phone.feed.setFault('failing');

    expect((await loadIosTimeline(phone)).content.message?.kind).toBe('unreachable');
  });
});

test('before the first launch, the widget asks in the system language to open the app', async () => {
  const timeline = await loadIosTimeline(createTestPhone(), { languageTags: ['de-DE', 'fr-CA'] });

  expect(timeline).toMatchObject({
    requests: [],
    snapshotJson: null,
    content: { message: { body: 'Ouvrez Dockbell pour charger les stations.' } },
  });
});
