import { screen } from '@testing-library/react-native';
import { createPresetPhone, pressButton, renderApp } from '@/test/support/render-app';

async function renderWithFailedRefresh() {
  const phone = createPresetPhone();
  phone.feed.setFault('malformed');
  return renderApp({ phone, initialUrl: '/diagnostics' });
}

test('lists a failed refresh in plain words', async () => {
  await renderWithFailedRefresh();

  expect(screen.getByText('Counts were unreadable')).toBeOnTheScreen();
});

test('Share sends the log with the install id', async () => {
  const { phone, stores } = await renderWithFailedRefresh();

  await pressButton('Share');

  const [report] = phone.state.getState().sharedTexts;
  expect(report).toContain(`Install id: ${stores.diagnostics.getState().value.installId}`);
  expect(report).toMatch(/refreshFailed \w+ malformed x1/);
});

test('Clear empties the log after a confirmation', async () => {
  await renderWithFailedRefresh();

  await pressButton('Clear');
  await pressButton('Clear log');

  expect(screen.getByRole('heading', { name: 'Nothing logged' })).toBeOnTheScreen();
});
