import { screen } from '@testing-library/react-native';
import { pressButton, pressElement, renderApp } from '@/test/support/render-app';

it('stops the sensors on a screen that does not need them', async () => {
  const { phone } = await renderApp();
  await pressElement(screen.getByText('Settings'));
  expect(phone.location.getWatcherCounts()).toEqual({ position: 0, heading: 0 });
});

it('keeps one watcher of each sensor when List opens over Map', async () => {
  const { phone } = await renderApp();
  await pressButton('List');
  expect(phone.location.getWatcherCounts()).toEqual({ position: 1, heading: 1 });
});
