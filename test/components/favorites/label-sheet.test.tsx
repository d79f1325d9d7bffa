import { fireEvent, screen } from '@testing-library/react-native';
import { buildSavedAddress } from '@/test/support/build-favorites';
import { CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';
import { renderFavorites, saveLabel, typeLabel } from '@/test/support/favorites-queries';
import { listMarkers, longPressMap } from '@/test/support/map-queries';
import { pressButton, pressElement, settleApp } from '@/test/support/render-app';
import type { TestPhoneOptions } from '@/test/support/test-phone';

const HOME = buildSavedAddress('Home', getPointFromCenter(100));

const listPinLabels = () =>
  listMarkers(/^Saved address/).map(({ accessibilityLabel }) =>
    accessibilityLabel!.replace('Saved address, ', ''),
  );
const closeTopSheet = () => pressElement(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);

async function openLabelSheet(options: TestPhoneOptions = {}) {
  await renderFavorites({ ...options, addresses: [HOME], initialUrl: '/' });
  await longPressMap(CITY_CENTER);
  await pressButton('Save address');
}

it('suggests only labels that are not in use', async () => {
  await openLabelSheet();

  expect(screen.getAllByRole('button', { name: /^(Home|Work|School)$/ })).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Home' })).toBeNull();
});

it('saves a suggestion', async () => {
  await openLabelSheet();

  await pressButton('School');
  await pressButton('Save');

  expect(listPinLabels()).toEqual(['Home', 'School']);
});

it('saves with the return key', async () => {
  await openLabelSheet();
  await typeLabel('Pool');

  fireEvent(screen.getByLabelText('Label'), 'submitEditing');
  await settleApp();

  expect(listPinLabels()).toEqual(['Home', 'Pool']);
});

it.each<[string, TestPhoneOptions]>([
  ['offline', { isConnected: false }],
  ['after geocoding failed', { geocoderFault: 'failing' }],
])('saves %s', async (_, options) => {
  await openLabelSheet(options);

  await saveLabel('Pool');

  expect(listPinLabels()).toEqual(['Home', 'Pool']);
});

it.each([
  [' ', 'Enter a label for this address.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ['hôme', 'Another address already has this label.'],
])('keeps %j in the field and explains why it is refused', async (text, expectedMessage) => {
  await openLabelSheet();

  await saveLabel(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue(text);
  expect(listPinLabels()).toEqual(['Home']);
});

describe('closing', () => {
  beforeEach(() => openLabelSheet());

  it('needs no confirmation when no text was typed', async () => {
    await closeTopSheet();

    expect(screen.queryByLabelText('Label')).toBeNull();
    expect(screen.queryByText('Discard this label?')).toBeNull();
  });

  it('returns to the typed text on Keep editing', async () => {
    await typeLabel('Pool');
    await closeTopSheet();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Pool');
  });

  it('saves nothing on Discard', async () => {
    await typeLabel('Pool');
    await closeTopSheet();

    await pressButton('Discard');

    expect(screen.queryByLabelText('Label')).toBeNull();
    expect(listPinLabels()).toEqual(['Home']);
  });
});
