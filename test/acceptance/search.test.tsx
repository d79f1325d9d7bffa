import { screen } from '@testing-library/react-native';
import { buildStation, getPointFromCenter } from '@/test/support/build-station';
import { pressButton } from '@/test/support/render-app';
import {
  addRecentAddresses,
  listRecentRowLabels,
  listStationRowLabels,
  openSearch,
  renderSearch,
  typeQuery,
} from '@/test/support/search-queries';

test('acceptance 5: an exact id lists its station first, and choosing it adds it to Recent', async () => {
  await renderSearch({
    stations: [
      buildStation({ id: '12', name: 'Balmes, 218', ...getPointFromCenter(100) }),
      buildStation({ id: '218', name: 'Girona, 68', ...getPointFromCenter(900) }),
    ],
  });

  await typeQuery('218');
  expect(listStationRowLabels()).toEqual([
    expect.stringMatching(/^Girona, 68/),
    expect.stringMatching(/^Balmes, 218/),
  ]);

  await pressButton(/^Girona, 68/);
  await openSearch();
  expect(listRecentRowLabels()).toEqual(['Girona, 68, Station · today']);
});

test('acceptance 6: with 50 recent entries, a new search removes the oldest', async () => {
  const { stores } = await renderSearch();
  const titles = Array.from({ length: 50 }, (_, index) => `Carrer Major, ${index + 1}`);
  await addRecentAddresses(stores, titles);

  await typeQuery('girona');
  await pressButton(/^Girona, 68/);
  await openSearch();

  expect(screen.getByRole('button', { name: 'Girona, 68, Station · today' })).toBeVisible();
  // The list is virtualized, so its end is read from the store.
  const remainingTitles = stores.searchHistory.getState().entries.map(({ query }) => query);
  expect(remainingTitles).toEqual(['Girona, 68', ...titles.slice(1).reverse()]);
});
