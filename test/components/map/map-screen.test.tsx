import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time';
import { SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  getMapCamera,
  listMarkers,
  pressMap,
  pressMarker,
  zoomMapTo,
} from '@/test/support/map-queries';
import { createPresetPhone, pressButton, pressTab, renderApp } from '@/test/support/render-app';
import { launchApp } from '@/test/support/test-phone';

describe('the panel', () => {
  test('names the nearest bike with the walking time', async () => {
    await renderApp();

    expect(
      screen.getByRole('button', { name: /^Nearest bike, València, 284, 120 m, .*2 min walk/ }),
    ).toBeOnTheScreen();
  });

  test('skips a nearer station whose count for the mode is zero', async () => {
    const stations = SAMPLE_STATIONS.map((station) =>
      station.id === '218' ? { ...station, ebike: 0 } : station,
    );
    await renderApp({ stations });

    await pressTab('E-bikes');

    expect(
      screen.getByRole('button', { name: /^Nearest e-bike, Pau Claris, 114/ }),
    ).toBeOnTheScreen();
  });

  test('measures from the map center, without a walking time, when location is denied', async () => {
    await renderApp({ foreground: 'denied', background: 'denied' });

    expect(screen.getByText('120 m from map center')).toBeOnTheScreen();
  });

  test('says so when no station has a free dock', async () => {
    await renderApp({ stations: SAMPLE_STATIONS.map((station) => ({ ...station, docks: 0 })) });

    await pressTab('Docks');

    expect(screen.getByText('No free docks at any station')).toBeOnTheScreen();
  });
});

describe('the mode', () => {
  test('is kept across a restart', async () => {
    const { phone, view } = await renderApp();
    await pressTab('Docks');
    view.unmount();

    await renderApp({ phone });

    expect(screen.getByRole('tab', { name: 'Docks' })).toBeSelected();
  });

  test('offers no E-bikes in a network without any', async () => {
    await renderApp({ stations: SAMPLE_STATIONS.map((station) => ({ ...station, ebike: 0 })) });

    expect(screen.queryByRole('tab', { name: 'E-bikes' })).toBeNull();
  });
});

describe('markers', () => {
  test('merge into a cluster with the summed count when zoomed out', async () => {
    await renderApp();

    await zoomMapTo(11);

    expect(listMarkers('6 stations, 54 bikes')).toHaveLength(1);
  });

  test('a cluster zooms in when pressed', async () => {
    await renderApp();
    await zoomMapTo(11);

    await pressMarker(/^6 stations/);

    expect(getMapCamera().zoom).toBeGreaterThan(12);
  });

  test('a press on the map closes the sheet of the selected marker', async () => {
    const { advanceClock } = await renderApp();
    await pressMarker(/^Balmes, 72/);
    await advanceClock(1000);

    await pressMap();

    expect(screen.queryByRole('heading', { name: 'Balmes, 72' })).toBeNull();
  });
});

describe('without live data', () => {
  test('cached markers appear while the first request is pending', async () => {
    const phone = createPresetPhone();
    await launchApp(phone);
    phone.feed.setFault('slow');

    await renderApp({ phone });

    expect(listMarkers('València, 284, 11 bikes')).toHaveLength(1);
  });

  test('a failing feed shows the banner with the data age', async () => {
    const { phone, advanceClock } = await renderApp();
    phone.feed.setFault('failing');

    await advanceClock(12 * MINUTE_MS);

    expect(screen.getByText('Can’t reach live counts')).toBeOnTheScreen();
    expect(screen.getByText('Updated 12 min ago')).toBeOnTheScreen();
  });

  test('a frozen feed shows that the counts are delayed', async () => {
    const { phone, advanceClock } = await renderApp();
    phone.feed.setFault('frozen');

    await advanceClock(8 * MINUTE_MS);

    expect(screen.getByText('Counts are delayed')).toBeOnTheScreen();
  });

  test('a first launch offline says that a connection is needed', async () => {
    await renderApp({ isConnected: false });

    expect(screen.getByText('Connect to the internet to load the stations.')).toBeOnTheScreen();
  });

  test('Retry loads the stations after a failed first launch', async () => {
    const phone = createPresetPhone();
    phone.feed.setFault('failing');
    await renderApp({ phone });
    phone.feed.setFault(null);

    await pressButton('Retry');

    expect(listMarkers(/^València, 284/)).toHaveLength(1);
  });
});

test('a build without a map leads to List', async () => {
  await renderApp({ hasMap: false });

  await pressButton('See nearby stations');

  expect(screen.getByRole('heading', { name: 'Stations near you' })).toBeOnTheScreen();
});

test('a failed write is shown until a retry stores the change', async () => {
  const { setPhoneState } = await renderApp();
  await setPhoneState({ storageFault: 'write' });
  await pressTab('Docks');
  expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();

  await setPhoneState({ storageFault: null });
  await pressButton('Retry');

  expect(screen.queryByText('Changes not saved yet')).toBeNull();
});
