import { fireEvent, screen, within } from '@testing-library/react-native';
import { SECOND_MS } from '@/lib/time';
import { getPointFromCenter } from '@/test/support/build-station';
import { finishAnimations, getRotationDeg } from '@/test/support/get-rotation';
import { panMapTo, pressMarker } from '@/test/support/map-queries';
import { pressButton, renderApp } from '@/test/support/render-app';

/** Sample station "València, 284" is 120 m away at a bearing of 40°. */
const FACING_NORTH = { compass: { headingDeg: 0, accuracyLevel: 3 } };
const GIRONA_POINT = getPointFromCenter(310, 180);

const getFirstRow = () =>
  within(screen.getByTestId('station-list')).getAllByRole('button', { name: /free dock/ })[0]!;

describe('Map panel', () => {
  it('speaks the distance and the direction', async () => {
    await renderApp(FACING_NORTH);
    expect(screen.getByRole('button', { name: /120\sm, ahead on your right/ })).toBeOnTheScreen();
  });

  it('turns the arrow as the rider turns', async () => {
    const { advanceClock, setPhoneState } = await renderApp(FACING_NORTH);
    await setPhoneState({ compass: { headingDeg: 130, accuracyLevel: 3 } });
    await advanceClock(SECOND_MS);
    finishAnimations();
    expect(getRotationDeg(screen.getByTestId('direction-arrow'))).toBe(270);
  });

  it('has no arrow without a heading', async () => {
    await renderApp({ compass: null });
    expect(screen.queryByTestId('direction-arrow')).toBeNull();
  });
});

describe('Station Sheet', () => {
  it('has an arrow and a spoken direction', async () => {
    await renderApp(FACING_NORTH);
    await pressMarker(/Girona, 68/);
    expect(screen.getByLabelText(/310\sm, behind you/)).toBeOnTheScreen();
    expect(getRotationDeg(screen.getByTestId('direction-arrow'))).toBe(180);
  });
});

describe('List', () => {
  it('has an arrow in each row', async () => {
    await renderApp(FACING_NORTH);
    await pressButton('List');
    expect(getRotationDeg(within(getFirstRow()).getByTestId('direction-arrow'))).toBe(40);
  });

  it('updates distances but not the order during a touch', async () => {
    const { setPhoneState } = await renderApp();
    await pressButton('List');
    fireEvent(screen.getByTestId('station-list'), 'touchStart');
    await setPhoneState({ riderPoint: GIRONA_POINT });
    expect(getFirstRow()).toHaveAccessibleName(/^València, 284, 410\sm/);
  });

  it('reorders when the touch ends', async () => {
    const { setPhoneState } = await renderApp();
    await pressButton('List');
    fireEvent(screen.getByTestId('station-list'), 'touchStart');
    await setPhoneState({ riderPoint: GIRONA_POINT });
    fireEvent(screen.getByTestId('station-list'), 'touchEnd');
    expect(getFirstRow()).toHaveAccessibleName(/^Girona, 68/);
  });

  it('sorts from the map center when location is denied', async () => {
    await renderApp({ foreground: 'denied' });
    await panMapTo(GIRONA_POINT);
    await pressButton('List');
    expect(getFirstRow()).toHaveAccessibleName(/^Girona, 68/);
  });
});
