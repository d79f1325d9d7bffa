import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DiagnosticsRecorder } from '@/lib/diagnostics/diagnostic-event';
import { formatCoordinates, getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import type { Address } from '@/lib/geocoding/address-lookup';
import type { Services } from '@/lib/services';
import { startAddressBackfill, type AddressBackfillDependencies } from './address-backfill';
import {
  areLabelsEqual,
  makeLabelUnique,
  normalizeLabel,
  validateAddressLabel,
  type LabelError,
} from './label';
import {
  createOrderedList,
  ORDERED_ENTRY_FIELDS,
  type OrderedEntry,
  type OrderedListDefinition,
  type OrderedListDependencies,
  type UndoRemoval,
} from './ordered-list';

/** About the width of a building: a point this close to a saved address is that address. */
const SAME_POINT_RADIUS_M = 10;

export interface SavedAddress extends OrderedEntry {
  id: string;
  label: string;
  /** Empty until reverse geocoding succeeds. */
  formatted: string;
}

export interface SavedAddressState {
  /** Addresses of the selected network, by `sortOrder`. */
  addresses: readonly SavedAddress[];
  isLoaded: boolean;
}

export interface SavedAddressStore extends StoreApi<SavedAddressState> {
  /** Ignores case, accents and spacing. */
  findByLabel(label: string): SavedAddress | null;
  /** Returns the nearest address within `SAME_POINT_RADIUS_M` of `point`. */
  findAt(point: GeoPoint): SavedAddress | null;
  /** With a null `address`, the text is geocoded later. Changes nothing when it returns an error. */
  addAddress(point: GeoPoint, address: Address | null, labelText: string): LabelError | null;
  /** Changes nothing when it returns an error. */
  renameAddress(id: string, labelText: string): LabelError | null;
  removeAddress(id: string): UndoRemoval;
  moveAddress(id: string, toIndex: number): void;
}

interface Dependencies extends OrderedListDependencies, AddressBackfillDependencies {
  services: Pick<Services, 'clock' | 'createUuid'>;
  diagnostics: DiagnosticsRecorder;
}

const SAVED_ADDRESS_LIST: OrderedListDefinition<SavedAddress> = {
  key: 'saved-addresses',
  version: 1,
  entrySchema: v.object({
    ...ORDERED_ENTRY_FIELDS,
    id: v.pipe(v.string(), v.nonEmpty()),
    label: v.pipe(v.string(), v.nonEmpty()),
    formatted: v.string(),
  }),
  getId: (address) => address.id,
  // A label can be taken between a removal and its undo, or by an entry that had not loaded yet.
  resolveConflicts: (address, addresses) => ({
    ...address,
    label: makeLabelUnique(address.label, getLabels(addresses)),
  }),
};

export function createSavedAddressStore(dependencies: Dependencies): SavedAddressStore {
  const { services, diagnostics } = dependencies;
  const list = createOrderedList(dependencies, SAVED_ADDRESS_LIST);
  const getAddresses = (): readonly SavedAddress[] => list.getState().entries;

  function deriveState(): SavedAddressState {
    return { addresses: getAddresses(), isLoaded: list.getState().isLoaded };
  }

  const store = createStore(deriveState);
  list.subscribe(() => store.setState(deriveState()));
  startAddressBackfill(dependencies, list);

  return {
    ...store,
    findByLabel: (label) =>
      getAddresses().find((address) => areLabelsEqual(address.label, label)) ?? null,
    findAt: (point) =>
      getAddresses()
        .filter((address) => getDistanceM(address, point) <= SAME_POINT_RADIUS_M)
        .sort((first, second) => getDistanceM(first, point) - getDistanceM(second, point))[0] ??
      null,
    addAddress({ lat, lon }, address, labelText) {
      const error = validateAddressLabel(labelText, getLabels(getAddresses()));
      if (error) return error;
      const label = normalizeLabel(labelText);
      const formatted = address?.title ?? '';
      list.appendEntry({ id: services.createUuid(), label, formatted, lat, lon });
      diagnostics.recordEvent({ type: 'featureUsed', feature: 'savedAddress' });
      return null;
    },
    renameAddress(id, labelText) {
      const otherAddresses = getAddresses().filter((address) => address.id !== id);
      const error = validateAddressLabel(labelText, getLabels(otherAddresses));
      if (!error) list.updateEntry(id, { label: normalizeLabel(labelText) });
      return error;
    },
    removeAddress: list.removeEntry,
    moveAddress: list.moveEntry,
  };
}

/** Returns the stored text as Point Sheet takes it; null makes the sheet geocode the point. */
export function getKnownAddress({ formatted }: SavedAddress): Address | null {
  return formatted === '' ? null : { title: formatted, locality: null };
}

/** Returns the address text, or the coordinates while there is none. */
export function describeAddress(address: SavedAddress): string {
  return address.formatted || formatCoordinates(address);
}

function getLabels(addresses: readonly SavedAddress[]): string[] {
  return addresses.map((address) => address.label);
}
