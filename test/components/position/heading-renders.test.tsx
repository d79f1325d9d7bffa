import { act, screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ListScreen } from '@/components/list/list-screen';
import { StationList } from '@/components/list/station-list';
import { MapCanvas } from '@/components/map/map-canvas';
import { MapScreen } from '@/components/map/map-screen';
import { ViewMarker } from '@/components/map/view-marker';
import { CountTiles } from '@/components/stations/count-tiles';
import { HEADING_INTERVAL_MS } from '@/lib/position/heading-store';
import { pressButton, renderApp } from '@/test/support/render-app';

const EVENT_COUNT = 100;

/**
 * Emits heading events, and counts the renders of the parents of `childTypes` in the screen
 * `screenType`. A parent that renders gives its child a new props object.
 */
async function countParentRenders(
  { phone, stores }: Awaited<ReturnType<typeof renderApp>>,
  screenType: ComponentType,
  childTypes: ComponentType<never>[],
) {
  const listProps = () =>
    childTypes.flatMap((type) =>
      within(screen.UNSAFE_getByType(screenType))
        .UNSAFE_getAllByType(type)
        .map(({ props }) => props),
    );
  const seenProps = new Set(listProps());
  const initialSize = seenProps.size;
  const headingListener = jest.fn();
  stores.position.heading.subscribe(headingListener);

  for (let index = 1; index <= EVENT_COUNT; index += 1) {
    await act(() => {
      phone.state.setState({ compass: { headingDeg: (20 + index * 7) % 360, accuracyLevel: 3 } });
      return phone.clock.advance(HEADING_INTERVAL_MS);
    });
    for (const props of listProps()) seenProps.add(props);
  }
  expect(headingListener.mock.calls.length).toBeGreaterThanOrEqual(EVENT_COUNT);
  return seenProps.size - initialSize;
}

it('100 heading events re-render neither a station marker nor the Map screen', async () => {
  const app = await renderApp();
  expect(await countParentRenders(app, MapScreen, [ViewMarker, MapCanvas])).toBe(0);
});

it('100 heading events in heading-up mode re-render neither of them', async () => {
  const app = await renderApp();
  await pressButton('Following you, north up');
  expect(await countParentRenders(app, MapScreen, [ViewMarker, MapCanvas])).toBe(0);
});

it('100 heading events re-render neither a row nor the List screen', async () => {
  const app = await renderApp();
  await pressButton('List');
  expect(await countParentRenders(app, ListScreen, [CountTiles, StationList])).toBe(0);
});

it('100 heading events re-render the panel only when the spoken direction changes', async () => {
  const app = await renderApp();
  // The events turn the rider by 700°, across 15 boundaries of 45° sectors.
  expect(await countParentRenders(app, MapScreen, [CountTiles])).toBe(15);
});
