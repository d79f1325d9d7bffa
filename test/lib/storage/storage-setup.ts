import { setImmediate } from 'node:timers/promises';
import * as v from 'valibot';
import { createAppProcess } from '@/dev/stand-ins/app-process';
import { createPhoneStateStore, type PhoneState } from '@/dev/stand-ins/phone-state';
import { createStandInClock } from '@/dev/stand-ins/stand-in-clock';
import { createStandInStorage } from '@/dev/stand-ins/stand-in-storage';
import { createStandInSystem } from '@/dev/stand-ins/stand-in-system';
import {
  createListParser,
  encodeRecord,
  type RecordDefinition,
} from '@/lib/storage/record-definition';

export const NAMES: RecordDefinition<string[]> = {
  key: 'names',
  version: 1,
  defaultValue: [],
  parseData: createListParser(v.string()),
};

export const encodeNames = (...names: string[]) => encodeRecord(NAMES, names);
export const appendName = (name: string) => (names: string[]) => [...names, name];

/** Creates the storage, clock and lifecycle stand-ins alone, with `text` stored under the key of `NAMES`. */
export function createStorageServices(text?: string) {
  const state = createPhoneStateStore({});
  const clock = createStandInClock(0, () => setImmediate());
  const { items, connect } = createStandInStorage({ state, clock });
  const process = createAppProcess();
  if (text !== undefined) items.set(NAMES.key, text);

  return {
    clock,
    items,
    storage: connect(process),
    lifecycle: createStandInSystem({ state, clock }).connect(process).lifecycle,
    setFault: (storageFault: PhoneState['storageFault']) => state.setState({ storageFault }),
  };
}
