import { screen } from '@testing-library/react-native';
import { CITY_CENTER } from '@/test/support/build-station';
import {
  openAddressesTab,
  openFavorites,
  renderFavorites,
  saveLabel,
} from '@/test/support/favorites-queries';
import { longPressMap, pressMarker } from '@/test/support/map-queries';
import { pressButton, renderApp } from '@/test/support/render-app';

test('acceptance 4: a starred station appears in Favorites after a restart', async () => {
  const { phone, view } = await renderApp();
  await pressMarker(/^València, 284/);
  await pressButton('Add to favorites');

  view.unmount();
  await renderApp({ phone });
  await openFavorites();

  expect(screen.getByRole('tab', { name: 'Stations', selected: true })).toBeVisible();
  expect(screen.getByRole('button', { name: /^València, 284, 120 m/ })).toBeVisible();
});

test('acceptance 7: an address saved from Point Sheet appears in Favorites, and is gone once deleted', async () => {
  await renderFavorites({ initialUrl: '/' });
  await longPressMap(CITY_CENTER);
  await pressButton('Save address');
  await saveLabel('Studio');
  await pressButton('Close');

  await openFavorites();
  await openAddressesTab();
  expect(screen.getByRole('button', { name: 'Studio, Passeig de Gràcia, 140' })).toBeVisible();

  await pressButton('Edit');
  await pressButton('Remove Studio');
  expect(screen.queryByText('Studio')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Save the places you ride to' })).toBeVisible();
});
