import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { buildStation, getPointFromCenter, SAMPLE_STATIONS } from '@/test/support/build-station';
import {
  createPresetPhone,
  pressButton,
  pressElement,
  renderApp,
  settleApp,
} from '@/test/support/render-app';

const renderList = (options = {}) => renderApp({ initialUrl: '/list', ...options });
const getList = () => screen.UNSAFE_getByType(FlatList);
const listStationIds = () => getList().props.data.map(({ id }) => id);
const toggleFilter = (name) => pressElement(screen.getByRole('checkbox', { name }));

test('sorts stations by distance from the rider', async () => {
  await renderList({ stations: [...SAMPLE_STATIONS].reverse() });

  expect(listStationIds()).toEqual(['218', '79', '15', '76', '25', '31']);
});

test('a row reads as one sentence', async () => {
  await renderList();

  expect(
    screen.getByRole('button', {
      name: 'Balmes, 72, 150 m, 1 mechanical bike, 0 e-bikes, 25 free docks',
    }),
  ).toBeOnTheScreen();
});

test('sorts from the map center when location is denied', async () => {
  await renderList({
    foreground: 'denied',
    background: 'denied',
    riderPoint: getPointFromCenter(310, 180),
  });

  expect(screen.getByRole('heading', { name: 'Near the map center' })).toBeOnTheScreen();
  expect(listStationIds()[0]).toBe('218');
});

test('loads 30 stations a page', async () => {
  const stations = Array.from({ length: 70 }, (_, index) =>
    buildStation({ id: String(index), ...getPointFromCenter(20 * index) }),
  );
  await renderList({ stations });
  expect(listStationIds()).toHaveLength(30);

  fireEvent(getList(), 'endReached');

  expect(listStationIds()).toHaveLength(60);
});

test.each([
  [['Mechanical'], ['218', '79', '15', '25']],
  [['E-bike'], ['218', '15', '76', '25']],
  [
    ['E-bike', 'Free dock'],
    ['218', '15', '76'],
  ],
])('the filters %j leave the stations %j', async (filterNames, expectedIds) => {
  await renderList();

  for (const name of filterNames) await toggleFilter(name);

  expect(listStationIds()).toEqual(expectedIds);
});

test('filters that match nothing can be cleared', async () => {
  await renderList({ stations: [buildStation({ docks: 0 })] });
  await toggleFilter('Free dock');

  await pressButton('Clear filters');

  expect(listStationIds()).toEqual(['1']);
});

test('a row opens Station Sheet', async () => {
  await renderList();

  await pressButton(/^Balmes, 72/);

  expect(screen.getByRole('heading', { name: 'Balmes, 72' })).toBeOnTheScreen();
});

test('pull to refresh fetches new counts', async () => {
  const { phone } = await renderList();
  phone.feed.updateStation('79', { docks: 9 });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await settleApp();

  expect(screen.getByRole('button', { name: /^Balmes, 72.*9 free docks$/ })).toBeOnTheScreen();
});

test('shows a skeleton until the first stations arrive', async () => {
  const phone = createPresetPhone();
  phone.feed.setFault('slow');

  await renderList({ phone });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows no e-bike count in a network without e-bikes', async () => {
  await renderList({ stations: [buildStation({ ebike: 0 })] });

  expect(
    screen.getByRole('button', { name: /7 mechanical bikes, 13 free docks$/ }),
  ).toBeOnTheScreen();
});
