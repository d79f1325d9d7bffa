import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAddressLink } from '@/lib/actions/action-links';
import { CAFE, storeAddresses, WORK } from '@/test/support/action-phone';
import { createPresetPhone, pressButton, pressElement, renderApp } from '@/test/support/render-app';

function renderPage(addresses = [WORK, CAFE]) {
  const phone = storeAddresses(createPresetPhone(), addresses);
  return renderApp({ phone, initialUrl: '/widgets-and-voice' });
}

test('shows how to add the widget on this system', async () => {
  await renderPage();

  const expectedStep = Platform.select({ ios: /^Choose small/, default: /^Tap Widgets/ });
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('shows the phrases of this system with the chosen label', async () => {
  await renderPage();

  await pressElement(screen.getByRole('checkbox', { name: 'Café' }));

  const expectedPhrase = Platform.select({
    ios: '“Show stations near Café in Dockbell”',
    default: '“Open Dockbell and show stations near Café”',
  });
  expect(screen.getByText(expectedPhrase)).toBeOnTheScreen();
});

test('shares the link behind a phrase', async () => {
  const { phone } = await renderPage();

  await pressButton(/^Share the link for: .*approaching Work/);

  expect(phone.state.getState().sharedTexts).toEqual([buildAddressLink('startWatch', WORK.id)]);
});

test('without addresses, shares no address link and offers to save one', async () => {
  const { view } = await renderPage([]);
  expect(screen.getAllByRole('button', { name: /^Share the link/ })).toHaveLength(1);

  await pressButton('Save an address');

  expect(view.getPathnameWithParams()).toBe('/search?intent=save-address');
});
