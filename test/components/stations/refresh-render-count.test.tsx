import * as markerFace from '@/components/map/station-marker-face';
import * as countTiles from '@/components/stations/count-tiles';
import { MINUTE_MS } from '@/lib/time';
import { pressButton, renderApp } from '@/test/support/render-app';

const renderMarkerFace = jest.spyOn(markerFace, 'StationMarkerFace');
const renderCountTiles = jest.spyOn(countTiles, 'CountTiles');

test('a refresh re-renders only the marker whose count changed', async () => {
  const { phone, advanceClock } = await renderApp();
  phone.feed.updateStation('79', { mechanical: 17 });
  renderMarkerFace.mockClear();

  await advanceClock(MINUTE_MS);

  expect(renderMarkerFace.mock.calls.map(([props]) => props.count)).toEqual([17]);
});

test('a refresh re-renders only the row whose counts changed', async () => {
  const { phone, advanceClock } = await renderApp();
  await pressButton('List');
  phone.feed.updateStation('79', { mechanical: 17 });
  renderCountTiles.mockClear();

  await advanceClock(MINUTE_MS);

  expect(renderCountTiles.mock.calls.map(([props]) => props.counts.id)).toEqual(['79']);
});
