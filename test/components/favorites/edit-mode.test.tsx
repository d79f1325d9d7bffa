import { fireEvent, screen } from '@testing-library/react-native';
import { buildFavoriteStation, buildSavedAddress } from '@/test/support/build-favorites';
import { SAMPLE_STATIONS } from '@/test/support/build-station';
import { openFavorites, renderFavorites, saveLabel } from '@/test/support/favorites-queries';
import { pressButton, pressElement, pressTab, settleApp } from '@/test/support/render-app';

const LABELS = ['Home', 'Work', 'Pool'];

const getRow = (title: string) => screen.getByRole('button', { name: `Rename ${title}` });
const listRowTitles = () =>
  screen
    .queryAllByRole('button', { name: /^Rename / })
    .map(({ props }) => props.accessibilityLabel.replace('Rename ', ''));
const listActionLabels = (title: string) =>
  getRow(title).props.accessibilityActions.map((action: { label: string }) => action.label);

/** Every address has the same position, so only its id can tell it from the others. */
async function renderEditMode(tab: string) {
  await renderFavorites({
    favorites: LABELS.map((label, index) =>
      buildFavoriteStation(SAMPLE_STATIONS[index]!, { label }),
    ),
    addresses: LABELS.map((label) => buildSavedAddress(label)),
  });
  await pressTab(tab);
  await pressButton('Edit');
}

describe.each(['Stations', 'Addresses'])('%s', (tab) => {
  beforeEach(() => renderEditMode(tab));

  it('renames an entry', async () => {
    await pressButton('Rename Work');
    await saveLabel('Office');

    expect(listRowTitles()).toEqual(['Home', 'Office', 'Pool']);
    expect(screen.queryByLabelText('Label')).toBeNull();
  });

  it.each([
    ['moveUp', ['Work', 'Home', 'Pool']],
    ['moveDown', ['Home', 'Pool', 'Work']],
  ])('reorders with the screen-reader action %s', async (actionName, expectedTitles) => {
    fireEvent(getRow('Work'), 'accessibilityAction', { nativeEvent: { actionName } });
    await settleApp();

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  it('restores the label and the order with Undo', async () => {
    await pressButton('Remove Work');
    expect(listRowTitles()).toEqual(['Home', 'Pool']);
    expect(screen.getByText('Work removed')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(LABELS);
  });
});

it('offers no move beyond either end of the list', async () => {
  await renderEditMode('Stations');

  expect(LABELS.map(listActionLabels)).toEqual([
    ['Move down'],
    ['Move up', 'Move down'],
    ['Move up'],
  ]);
});

it('restores the name of a station whose label is cleared', async () => {
  await renderEditMode('Stations');

  await pressButton('Rename Home');
  await pressButton('Clear label');
  await pressButton('Save');

  expect(listRowTitles()).toEqual(['València, 284', 'Work', 'Pool']);
});

it('ends when the rider leaves the screen', async () => {
  await renderEditMode('Stations');

  await pressElement(screen.getByLabelText('Settings'));
  await openFavorites();

  expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
});
