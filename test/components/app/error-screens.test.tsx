import { screen } from '@testing-library/react-native';
import * as travelEstimate from '@/lib/geo/estimate-travel-minutes';
import { pressButton, renderApp } from '@/test/support/render-app';

afterEach(() => jest.restoreAllMocks());

async function renderWithRenderError() {
  // React reports every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const estimate = jest.spyOn(travelEstimate, 'estimateTravelMinutes').mockImplementation(() => {
    throw new TypeError('Render failed');
  });
  return { ...(await renderApp()), estimate };
}

test('an unknown route leads back to Map', async () => {
  await renderApp({ initialUrl: '/missing' });

  await pressButton('Go to the map');

  expect(screen.getByRole('tab', { name: 'Bikes' })).toBeOnTheScreen();
});

test('a render error is logged', async () => {
  const { stores } = await renderWithRenderError();

  expect(stores.diagnostics.getState().value.entries[0].event).toEqual({
    type: 'errorCaught',
    source: 'render',
    errorClass: 'TypeError',
  });
});

test('Retry shows the app again after a render error', async () => {
  const { estimate } = await renderWithRenderError();
  estimate.mockRestore();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^Nearest bike/ })).toBeOnTheScreen();
});
