import BottomSheet from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '@/components/ui/sheet';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { pressMarker } from '@/test/support/map-queries';
import { renderApp } from '@/test/support/render-app';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Opens one sheet for each of `names`, from bottom to top. */
function buildScreen(names: string[], isModal = true) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <SheetProvider>
        <Text>Screen</Text>
        {names.map((name) => (
          <Sheet key={name} isModal={isModal} onClose={() => {}}>
            <Text>{name}</Text>
          </Sheet>
        ))}
      </SheetProvider>
    </SafeAreaInsetsContext>
  );
}

const getBottomSheet = () => screen.UNSAFE_getByType(BottomSheet.type);
const listReadableTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);

it('hides the screen and the lower sheets from screen readers', () => {
  render(buildScreen(['Lower', 'Upper']));

  expect(listReadableTexts()).toEqual(['Upper']);
});

it('leaves the screen readable behind a sheet that is not modal', () => {
  render(buildScreen(['Station'], false));

  expect(listReadableTexts()).toEqual(['Screen', 'Station']);
});

it('makes the screen readable again when it closes', () => {
  render(buildScreen(['Question']));

  screen.rerender(buildScreen([]));

  expect(listReadableTexts()).toEqual(['Screen']);
});

it('does not inherit the state of the sheet that it replaces', () => {
  render(buildScreen(['Form']));
  const formSheet = getBottomSheet();

  screen.rerender(buildScreen(['Question']));

  expect(getBottomSheet() === formSheet).toBe(false);
});

it('moves the screen reader to its title once it is open', async () => {
  await renderApp();
  await pressMarker(/^València, 284/);

  act(() => getBottomSheet().props.onChange(0));

  const [target, eventName] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  expect([target.props.children, eventName]).toEqual(['València, 284', 'focus']);
});
