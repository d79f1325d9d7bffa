import { createMarkerIndex, MAX_MARKER_COUNT, sumClusterCount } from '@/lib/map/marker-index';
import {
  buildStation,
  CITY_CENTER,
  getPointFromCenter,
  SAMPLE_STATIONS,
} from '@/test/support/build-station';

function buildViewport(zoom, radiusM) {
  const { lon: west } = getPointFromCenter(radiusM, 270);
  const { lat: south } = getPointFromCenter(radiusM, 180);
  const { lon: east } = getPointFromCenter(radiusM, 90);
  const { lat: north } = getPointFromCenter(radiusM, 0);
  return { center: CITY_CENTER, zoom, bounds: [west, south, east, north] };
}

const DENSE_STATIONS = Array.from({ length: 2000 }, (_, index) =>
  buildStation({ id: String(index), ...getPointFromCenter(50 * Math.sqrt(index), index * 137.5) }),
);

test('shows each station on its own at street zoom', () => {
  const markers = createMarkerIndex(SAMPLE_STATIONS, []).getMarkers(buildViewport(16, 500));

  expect(markers.clusters).toEqual([]);
  expect(markers.stationIds).toHaveLength(SAMPLE_STATIONS.length);
});

test('omits stations far outside the viewport', () => {
  const stations = [
    buildStation({ id: 'near' }),
    buildStation({ id: 'far', ...getPointFromCenter(3000) }),
  ];

  expect(createMarkerIndex(stations, []).getMarkers(buildViewport(16, 500)).stationIds).toEqual([
    'near',
  ]);
});

test.each([3, 10, 12, 14, 15, 17])(
  'at zoom %i every station is counted once within the cap',
  (zoom) => {
    const { stationIds, clusters } = createMarkerIndex(DENSE_STATIONS, []).getMarkers(
      buildViewport(zoom, 3000),
    );
    const coveredIds = [...stationIds, ...clusters.flatMap((cluster) => cluster.stationIds)];

    expect(stationIds.length + clusters.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    expect(coveredIds.sort()).toEqual(DENSE_STATIONS.map(({ id }) => id).sort());
  },
);

test('never puts a favorite in a cluster', () => {
  const { stationIds, clusters } = createMarkerIndex(SAMPLE_STATIONS, ['79']).getMarkers(
    buildViewport(10, 9000),
  );

  expect(stationIds).toEqual(['79']);
  expect(clusters[0].stationIds).not.toContain('79');
});

test('a cluster sums the count of the mode', () => {
  const stationsById = new Map(SAMPLE_STATIONS.map((station) => [station.id, station]));

  expect(sumClusterCount(['218', '79'], stationsById, 'bikes')).toBe(12);
});

describe('isCurrent', () => {
  const index = createMarkerIndex(SAMPLE_STATIONS, ['79']);

  test('holds when only counts change', () => {
    expect(
      index.isCurrent(
        SAMPLE_STATIONS.map((station) => ({ ...station, docks: 1 })),
        ['79'],
      ),
    ).toBe(true);
  });

  test('fails when a station moves', () => {
    expect(
      index.isCurrent(
        SAMPLE_STATIONS.map((station) => ({ ...station, lat: 41 })),
        ['79'],
      ),
    ).toBe(false);
  });

  test('fails when the favorites change', () => {
    expect(index.isCurrent(SAMPLE_STATIONS, ['218'])).toBe(false);
  });
});
