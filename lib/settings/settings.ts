import * as v from 'valibot';
import { LANGUAGES } from '@/lib/i18n/languages';
import { MAP_MODES } from '@/lib/stations/station';
import type { RecordDefinition } from '@/lib/storage/record-definition';
import type { StoredRecord } from '@/lib/storage/stored-record';

export const ALERT_RADIUS_RANGE_M = { min: 200, max: 1000 } as const;
export const MIN_DOCKS_RANGE = { min: 1, max: 5 } as const;

function createIntegerSchema(range: { min: number; max: number }): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(range.min), v.maxValue(range.max));
}

/** An invalid field falls back to its default and leaves the other fields intact. */
const settingsSchema = v.object({
  navApp: v.fallback(v.picklist(['system', 'apple', 'google', 'citymapper', 'other']), 'system'),
  alertRadiusM: v.fallback(createIntegerSchema(ALERT_RADIUS_RANGE_M), 400),
  minDocks: v.fallback(createIntegerSchema(MIN_DOCKS_RANGE), 1),
  mapMode: v.fallback(v.picklist(MAP_MODES), 'bikes'),
  widgetMode: v.fallback(v.picklist(['bikes', 'docks']), 'bikes'),
  language: v.fallback(v.picklist(['system', ...LANGUAGES]), 'system'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type SettingsStore = StoredRecord<Settings>;

export const SETTINGS_RECORD: RecordDefinition<Settings> = {
  key: 'settings',
  version: 1,
  defaultValue: v.getFallbacks(settingsSchema),
  parseData(data) {
    const result = v.safeParse(settingsSchema, data);
    if (!result.success) return null;
    return {
      value: result.output,
      isComplete: JSON.stringify(result.output) === JSON.stringify(data),
    };
  },
};

export function updateSettings(store: SettingsStore, changes: Partial<Settings>): void {
  void store.update((settings) => ({ ...settings, ...changes }));
}
