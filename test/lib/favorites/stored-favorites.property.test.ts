import * as fc from 'fast-check';
import type { AppStores } from '@/lib/create-app-stores';
import type { OrderedEntry } from '@/lib/favorites/ordered-list';
import {
  buildFavoriteStation,
  buildSavedAddress,
  encodeEntries,
  FAVORITE_STATIONS_KEY,
  SAVED_ADDRESSES_KEY,
} from '@/test/support/build-favorites';
import { CITY_CENTER, SAMPLE_STATIONS } from '@/test/support/build-station';
import { createTestPhone, flushPromises, launchApp } from '@/test/support/test-phone';

const RUN_OPTIONS = { seed: 5, numRuns: 100 };
const NEW_STATION = { id: 'new', name: 'New station', ...CITY_CENTER };

interface ListCase {
  key: string;
  entries: OrderedEntry[];
  getEntries(app: AppStores): readonly OrderedEntry[];
  addEntry(app: AppStores): void;
}

const LIST_CASES: ListCase[] = [
  {
    key: FAVORITE_STATIONS_KEY,
    entries: SAMPLE_STATIONS.map((station, sortOrder) =>
      buildFavoriteStation(station, { label: `Label ${sortOrder}`, sortOrder }),
    ),
    getEntries: (app) => app.favoriteStations.getState().favorites,
    addEntry: (app) => app.favoriteStations.addFavorite(NEW_STATION),
  },
  {
    key: SAVED_ADDRESSES_KEY,
    entries: ['Home', 'Work', 'Pool', '学校'].map((label, sortOrder) =>
      buildSavedAddress(label, { sortOrder }),
    ),
    getEntries: (app) => app.savedAddresses.getState().addresses,
    addEntry: (app) => void app.savedAddresses.addAddress(CITY_CENTER, null, 'New address'),
  },
];

/** Yields `entry` itself, a copy with one field replaced or missing, or arbitrary JSON. */
function buildEntryMutation(entry: object): fc.Arbitrary<unknown> {
  const fieldValue = fc.option(fc.jsonValue(), { nil: undefined });
  const fieldMutation = fc
    .tuple(fc.constantFrom(...Object.keys(entry)), fieldValue)
    .map(([field, value]) => ({ ...entry, [field]: value }));
  return fc.oneof(fc.constant(entry), fieldMutation, fc.jsonValue());
}

/** Yields `text` with a range replaced by arbitrary characters, which includes truncation. */
function buildTextMutation(text: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.nat(text.length), fc.nat(text.length), fc.string({ unit: 'binary', maxLength: 4 }))
    .map(
      ([start, count, insertion]) => text.slice(0, start) + insertion + text.slice(start + count),
    );
}

const omitSortOrder = ({ sortOrder, ...fields }: OrderedEntry) => fields;

describe.each(LIST_CASES)('$key', ({ key, entries, getEntries, addEntry }) => {
  /** Launches on `text`, adds an entry so that the key is rewritten, and launches again. */
  async function rewriteAndRestart(text: string) {
    const phone = createTestPhone();
    phone.storage.items.set(key, text);
    addEntry(await launchApp(phone));
    await flushPromises();
    return { phone, app: await launchApp(phone) };
  }

  it('never loses an intact entry among mutated ones', async () => {
    await fc.assert(
      fc.asyncProperty(fc.tuple(...entries.map(buildEntryMutation)), async (storedEntries) => {
        const intactEntries = entries.filter((entry) => storedEntries.includes(entry));

        const { app } = await rewriteAndRestart(encodeEntries(storedEntries));

        expect(getEntries(app).map(omitSortOrder)).toEqual(
          expect.arrayContaining(intactEntries.map(omitSortOrder)),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('stays writable, and keeps mutated text either as entries or as a backup', async () => {
    await fc.assert(
      fc.asyncProperty(buildTextMutation(encodeEntries(entries)), async (text) => {
        const { phone, app } = await rewriteAndRestart(text);

        const backupText = phone.storage.items.get(`${key}.backup.1`);
        const storedCount = JSON.parse(phone.storage.items.get(key)!).data.length;
        const isKept = backupText === text || storedCount === JSON.parse(text).data.length + 1;
        expect(isKept).toBe(true);
        expect(getEntries(app).at(-1)?.createdAt).toBe(phone.clock.getNow());
      }),
      RUN_OPTIONS,
    );
  });
});
