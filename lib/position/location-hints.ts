import * as v from 'valibot';
import { createListParser, type RecordDefinition } from '@/lib/storage/record-definition';

const LOCATION_HINTS = ['intro', 'approximate', 'calibration'] as const;

/** An explanation that stays hidden once the rider has dismissed it. */
export type LocationHint = (typeof LOCATION_HINTS)[number];

export const DISMISSED_HINTS_RECORD: RecordDefinition<LocationHint[]> = {
  key: 'dismissed-location-hints',
  version: 1,
  defaultValue: [],
  parseData: createListParser(v.picklist(LOCATION_HINTS)),
};
