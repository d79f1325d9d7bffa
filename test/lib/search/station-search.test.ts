import * as fc from 'fast-check';
import * as searchKey from '@/lib/search/search-key';
import { MAX_QUERY_LENGTH } from '@/lib/search/search-query';
import { createStationSearch } from '@/lib/search/station-search';
import type { Station } from '@/lib/stations/station';
import { buildStation, CITY_CENTER, getPointFromCenter } from '@/test/support/build-station';

const DEFAULT_REQUEST = { favorites: [], origin: CITY_CENTER, limit: 30 };

/** Returns stations at increasing distances, with ids that no query names. */
function buildNamedStations(names: string[]) {
  return names.map((name, index) =>
    buildStation({ id: `id-${index}`, name, ...getPointFromCenter(100 * (index + 1)) }),
  );
}

function searchStations(stations: Station[], query: string, overrides = {}) {
  const results = createStationSearch()({ ...DEFAULT_REQUEST, stations, query, ...overrides });
  return results.map(({ station }) => station);
}

function searchNames(names: string[], query: string) {
  return searchStations(buildNamedStations(names), query).map(({ name }) => name);
}

describe('identifiers', () => {
  test('lists the public code, then the station id, then name matches', () => {
    const stations = [
      buildStation({ id: '1', name: 'Balmes, 218', ...getPointFromCenter(100) }),
      buildStation({ id: '218', publicCode: '540', name: 'Bruc, 1', ...getPointFromCenter(200) }),
      buildStation({ id: '541', publicCode: '218', name: 'Roma, 1', ...getPointFromCenter(300) }),
    ];
    expect(searchStations(stations, '218').map(({ id }) => id)).toEqual(['541', '218', '1']);
  });

  test.each([
    ['#7', '7'],
    ['07', '7'],
    ['#218', '218'],
    ['No. 218', '218'],
    ['n.º 218', '218'],
    ['n° 218', '218'],
    ['núm. 218', '218'],
    ['5270.09', '5270.09'],
    ['ta1307000139', 'TA1307000139'],
  ])('"%s" finds the public code %s', (query, publicCode) => {
    const station = buildStation({ id: 'opaque', name: 'Balmes', publicCode });
    expect(searchStations([station], query)).toEqual([station]);
  });

  test('does not match part of an identifier', () => {
    expect(searchStations([buildStation({ id: '218', name: 'Balmes' })], '21')).toEqual([]);
  });

  test('"#7" does not match names that contain the digit', () => {
    expect(searchNames(['Balmes, 72', '7 Ave & W 4 St'], '#7')).toEqual([]);
  });

  test('lists a station once when its code and its name both match', () => {
    expect(searchStations([buildStation({ id: '31', name: 'Bruc, 31' })], '31')).toHaveLength(1);
  });
});

describe('names', () => {
  test.each([
    ['placa', 'Plaça del Sol'],
    ['PARAL·LEL', 'Av. Paral.lel, 54'],
    ['parallel', 'Av. Paral·lel, 146'],
    ['d urgell', 'Comte d’Urgell, 43'],
    ['napols 82', 'C/ Nàpols, 82'],
    ['  napols    82 ', 'C/ Nàpols, 82'],
    ['skoyen', 'Skøyen'],
    ['sacre coeur', 'Sacré-Cœur'],
    ['lenci', 'València, 284'],
    ['lasalle', 'Beauregard / La Salle'],
    ['w4', 'W 4 St & 7 Ave S'],
    ['東京', '東京駅'],
  ])('"%s" finds %s despite case, accents and punctuation', (query, name) => {
    expect(searchNames([name, 'Girona, 68'], query)).toEqual([name]);
  });

  test.each([
    ['passeig de gracia', 'Pg. Gràcia, 61'],
    ['pg gracia', 'Passeig de Gràcia, 61'],
    ['placa', 'Pl. Pau Vila'],
    ['carrer napols 8', 'C/ Nàpols, 82'],
    ['rue de rivoli', 'Alger - Rivoli'],
    ['saint denis', 'Laurier / St-Denis'],
    ['st germain', 'Marché Saint-Germain'],
    ['west 4th street', 'W 4 St & 7 Ave S'],
    ['broadway and 14th', 'E 14 St & Broadway'],
    ['29th street', 'MLK Jr Dr & 29th St'],
  ])('"%s" finds %s despite abbreviations and word order', (query, name) => {
    expect(searchNames([name, 'Girona, 68'], query)).toEqual([name]);
  });

  test.each([
    ['cal', 'C/ Almogàvers, 1'],
    ['west 4th', 'W 44 St & 5 Ave'],
    ['5 ave', '25 Ave & 43 St'],
    ['napols 83', 'C/ Nàpols, 82'],
  ])('"%s" does not find %s', (query, name) => {
    expect(searchNames([name], query)).toEqual([]);
  });

  test.each(['', 'b', ' b ', '7'])('"%s" is below the minimum length', (query) => {
    expect(searchStations([buildStation({ id: '7', name: 'Balmes, 7' })], query)).toEqual([]);
  });

  test.each(['.*', 'b.l', '(((', '[a-z]+', '\\w\\w'])('"%s" is not a pattern', (query) => {
    expect(searchNames(['Balmes, 72'], query)).toEqual([]);
  });

  test('ignores input beyond MAX_QUERY_LENGTH', () => {
    expect(searchNames(['Balmes'], `${'balmes'.padEnd(MAX_QUERY_LENGTH)}other`)).toEqual([
      'Balmes',
    ]);
  });

  test('matches the label of a favorite', () => {
    const stations = buildNamedStations(['Balmes, 72', 'Girona, 68']);
    const favorites = [{ stationId: 'id-1', label: 'Gimnàs' }];
    expect(searchStations(stations, 'gimnas', { favorites })).toEqual([stations[1]]);
  });
});

describe('order', () => {
  test('sorts name matches by distance', () => {
    const stations = buildNamedStations(['Gran de Gràcia', 'Gràcia', 'Trav. de Gràcia']);
    expect(searchStations([...stations].reverse(), 'gracia')).toEqual(stations);
  });

  test('lists the phrase before nearer stations that have its words apart', () => {
    expect(searchNames(['5 St & 46 Ave', 'E 48 St & 5 Ave'], '5th avenue')).toEqual([
      'E 48 St & 5 Ave',
      '5 St & 46 Ave',
    ]);
  });

  test('lists the street type that was typed before nearer stations of another type', () => {
    expect(searchNames(['Rambla Catalunya', 'Pl. Catalunya'], 'placa catalunya')).toEqual([
      'Pl. Catalunya',
      'Rambla Catalunya',
    ]);
  });

  test('keeps the nearest matches within limit', () => {
    const stations = buildNamedStations(['Bruc, 1', 'Bruc, 2', 'Bruc, 3']);
    expect(searchStations(stations, 'bruc', { limit: 2 })).toEqual(stations.slice(0, 2));
  });
});

describe('after a refresh', () => {
  const station = buildStation({ name: 'Balmes, 72' });
  const request = { ...DEFAULT_REQUEST, stations: [station], query: 'balmes' };

  afterEach(() => jest.restoreAllMocks());

  test('returns the new station without rebuilding its key', () => {
    const search = createStationSearch();
    const buildKey = jest.spyOn(searchKey, 'buildSearchKey');
    search(request);
    const [result] = search({ ...request, stations: [{ ...station, docks: 2 }] });
    expect(result?.station.docks).toBe(2);
    expect(buildKey).toHaveBeenCalledTimes(1);
  });

  test('finds a renamed station by its new name', () => {
    const search = createStationSearch();
    search(request);
    const stations = [{ ...station, name: 'Girona, 68' }];
    expect(search({ ...request, stations, query: 'girona' })).toHaveLength(1);
  });
});

describe('arbitrary input', () => {
  const options = { seed: 6, numRuns: 300 };
  const anyText = fc.oneof(fc.string({ maxLength: 300 }), fc.string({ unit: 'binary' }));

  test('returns distinct stations within limit', () => {
    fc.assert(
      fc.property(fc.array(anyText, { maxLength: 12 }), anyText, (names, query) => {
        const results = searchStations(buildNamedStations([...names, query]), query, { limit: 5 });
        expect(results.length).toBeLessThanOrEqual(5);
        expect(new Set(results).size).toBe(results.length);
      }),
      options,
    );
  });

  test('finds every station by its full name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 20 }), (suffix) => {
        const name = `Bruc ${suffix}`;
        expect(searchNames([name], name)).toEqual([name]);
      }),
      options,
    );
  });
});

test('every substring with two letters or digits finds its name', () => {
  const name = 'Ronda de Sant Antoni, 102';
  const queries = [...name]
    .flatMap((_, start) => [...name].map((_, end) => name.slice(start, end + 1)))
    .filter((query) => /\w.*\w/.test(query));

  expect(queries.filter((query) => searchNames([name], query).length === 0)).toEqual([]);
});
