import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ADDRESS_DEBOUNCE_MS } from '@/lib/search/search-session';
import { CITY_CENTER, SAMPLE_STATIONS } from '@/test/support/build-station';
import { pressButton, renderApp, settleApp } from '@/test/support/render-app';
import {
  addRecentAddresses,
  listRecentRowLabels,
  listStationRowLabels,
  renderSearch,
  typeQuery,
} from '@/test/support/search-queries';

test('opens with the field focused and says what can be searched', async () => {
  await renderSearch();
  expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
  expect(screen.getByRole('heading', { name: 'Where to?' })).toBeVisible();
});

test('Clear text empties the field and removes the results', async () => {
  await renderSearch();
  await typeQuery('balmes');
  await pressButton('Clear text');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(listStationRowLabels()).toEqual([]);
});

test('Cancel returns to Map', async () => {
  const { view } = await renderSearch();
  await pressButton('Cancel');
  expect(view.getPathname()).toBe('/');
});

test('large text shortens the placeholder', async () => {
  await renderSearch();
  fireEvent(screen.getByText('Cancel'), 'layout', { nativeEvent: { layout: { width: 110 } } });
  expect(screen.getByRole('searchbox', { name: 'Search' })).toBeVisible();
});

describe('saved addresses', () => {
  async function renderSavedAddresses() {
    const { stores } = await renderSearch();
    act(() => {
      stores.savedAddresses.addAddress(CITY_CENTER, null, 'Home');
      stores.savedAddresses.addAddress(SAMPLE_STATIONS[0]!, null, 'Gimnàs');
    });
    await settleApp();
  }

  test('a chip opens Point Sheet', async () => {
    await renderSavedAddresses();
    await pressButton('Home');
    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a query narrows the chips to the matching labels', async () => {
    await renderSavedAddresses();
    await typeQuery('gimnas');
    expect(screen.getByRole('button', { name: 'Gimnàs' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();
  });
});

describe('intent=save-address', () => {
  async function renderAddressSaving() {
    const app = await renderApp({ initialUrl: '/favorites' });
    act(() => router.push('/search?intent=save-address'));
    await settleApp();
    return app;
  }

  async function chooseAddress({ advanceClock }: Awaited<ReturnType<typeof renderApp>>) {
    await typeQuery('mallorca 20');
    await advanceClock(ADDRESS_DEBOUNCE_MS);
    await pressButton(/^Carrer de Mallorca, 20/);
  }

  test('lists no stations, as results or in Recent', async () => {
    const { stores } = await renderAddressSaving();
    act(() => stores.searchHistory.addStation(SAMPLE_STATIONS[0]!));
    await addRecentAddresses(stores, ['Bruc, 1']);
    await typeQuery('balmes');
    expect(listStationRowLabels()).toEqual([]);
    expect(listRecentRowLabels()).toEqual(['Bruc, 1, Address · today']);
  });

  test('saves the chosen address under a label and returns', async () => {
    const app = await renderAddressSaving();
    await chooseAddress(app);
    fireEvent.changeText(screen.getByLabelText('Label'), 'Work');
    await pressButton('Save');
    expect(app.stores.savedAddresses.findByLabel('Work')?.formatted).toContain('Mallorca, 20');
    expect(app.view.getPathname()).toBe('/favorites');
  });

  test('closing the label sheet stays on Search with the query', async () => {
    await chooseAddress(await renderAddressSaving());
    await pressButton('Close');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('mallorca 20');
  });
});
