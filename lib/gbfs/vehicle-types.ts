import { parseFeedBody } from './feed-body';
import { FeedError } from './feed-error';
import { isJsonObject, readId, type JsonObject } from './feed-values';

export const VEHICLE_KINDS = ['mechanical', 'ebike', 'other'] as const;

export type VehicleKind = (typeof VEHICLE_KINDS)[number];

export interface VehicleType {
  id: string;
  kind: VehicleKind;
}

function readVehicleKind({ form_factor, propulsion_type }: JsonObject): VehicleKind {
  if (form_factor !== 'bicycle' && form_factor !== 'cargo_bicycle') return 'other';
  return propulsion_type === 'human' ? 'mechanical' : 'ebike';
}

export function parseVehicleTypes(body: string): VehicleType[] {
  const records = parseFeedBody('vehicle_types', body).data.vehicle_types;
  if (!Array.isArray(records)) {
    throw new FeedError('vehicle_types', 'malformed', 'data.vehicle_types is not an array');
  }
  const vehicleTypes = records.filter(isJsonObject).flatMap((record) => {
    const id = readId(record.vehicle_type_id);
    return id === null ? [] : [{ id, kind: readVehicleKind(record) }];
  });
  if (vehicleTypes.length === 0) {
    throw new FeedError('vehicle_types', 'empty', 'no record has a vehicle_type_id');
  }
  return vehicleTypes;
}
