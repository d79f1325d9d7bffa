import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DEFAULT_NETWORK, NETWORKS } from '@/constants/networks';
import { getPointFromCenter } from '@/test/support/build-station';
import { PARIS } from '@/test/support/networks';
import { pressButton, pressElement, renderApp, settleApp } from '@/test/support/render-app';

async function openCities(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  act(() => router.navigate('/settings'));
  await settleApp();
  await pressButton(/^(City|Ville),/);
  return app;
}

const listCityLabels = (): string[] =>
  screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);
const typeQuery = (query: string) => fireEvent.changeText(screen.getByRole('searchbox'), query);
const chooseParis = () => pressElement(screen.getByRole('radio', { name: /^Paris/ }));

test('lists every city, nearest first, with the selected one checked', async () => {
  await openCities();

  expect(listCityLabels()).toHaveLength(NETWORKS.length);
  expect(listCityLabels().slice(0, 3)).toEqual([
    'Barcelona, Bicing · You’re here',
    'Valencia, Valenbisi · 303\u00a0km',
    'Marseille, levélo · 339\u00a0km',
  ]);
  expect(screen.getByRole('radio', { checked: true, name: /^Barcelona/ })).toBeOnTheScreen();
});

test('shows no distances without a position', async () => {
  await openCities({ riderPoint: null });
  expect(listCityLabels().slice(0, 2)).toEqual(['Barcelona, Bicing', 'Valencia, Valenbisi']);
});

test('names cities in the language of the app', async () => {
  const locale = { languageTags: ['fr-FR'], usesImperialUnits: false, uses24HourClock: true };
  await openCities({ locale, riderPoint: null });
  expect(listCityLabels().slice(0, 2)).toEqual(['Barcelone, Bicing', 'Valence, Valenbisi']);
});

test('filters by the typed text', async () => {
  await openCities();
  typeQuery('velib');
  expect(listCityLabels()).toEqual([expect.stringMatching(/^Paris/)]);
});

test('leads back to all cities when none matches', async () => {
  await openCities();
  typeQuery('Lisbon');
  expect(screen.getByText('Dockbell doesn’t cover “Lisbon” yet.')).toBeOnTheScreen();

  await pressButton('Show all cities');
  expect(listCityLabels()).toHaveLength(NETWORKS.length);
});

test('choosing a city reads its feed and shows Map', async () => {
  const { phone, view } = await openCities();
  await chooseParis();

  expect(phone.feed.requestedUrls).toContain(PARIS.discoveryUrl);
  expect(view.getPathname()).toBe('/');
});

describe('with an active watch', () => {
  async function chooseParisDuringWatch() {
    const { stores } = await openCities();
    const destination = { ...getPointFromCenter(2000), label: 'Work' };
    await act(() => stores.arrival.startWatch(destination, { opensNavigation: false }));
    await chooseParis();
    return () => [stores.network.getState().network, stores.arrival.getState().watch?.state];
  }

  test('requires confirmation, and changes nothing when the rider keeps the route', async () => {
    const getNetworkAndWatchState = await chooseParisDuringWatch();
    expect(screen.getByText(/cancels your monitored route to Work/)).toBeOnTheScreen();

    await pressButton('Keep route');
    expect(getNetworkAndWatchState()).toEqual([DEFAULT_NETWORK, 'armed']);
  });

  test('switches and cancels the watch once confirmed', async () => {
    const getNetworkAndWatchState = await chooseParisDuringWatch();
    await pressButton('Switch city');
    expect(getNetworkAndWatchState()).toEqual([PARIS, 'cancelled']);
  });
});
