import { offsetPoint, type GeoPoint } from '@/lib/geo/geo-point';
import { findCoveringNetwork } from '@/lib/networks/find-networks';
import type { Station, StationCounts, StationFlags } from '@/lib/stations/station';
import { getStreetNames, type StreetNames } from './street-names';

// The layout is Barcelona's: a grid along a coast that runs north-east, two blocks to a cell.
const CELL_SIZE_M = 266;
const ROW_BEARING_DEG = 45;
const COLUMN_BEARING_DEG = 315;
/** The last row before the sea. */
const MIN_ROW = -5;
const HOUSE_NUMBERS_PER_CELL = 36;

/** The share of e-bikes in networks that operate only one bike type. */
const EBIKE_SHARE_BY_NETWORK_ID: Record<string, number> = { oslo: 0, madrid: 1, marseille: 1 };

/** Returns a number in [0, 1). */
type Random = () => number;

interface Cell {
  row: number;
  column: number;
}

/** The Park-Miller generator. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

/** Returns `count` cells that fill the center and thin out toward the edge. */
function chooseCells(count: number, random: Random): Cell[] {
  const radius = Math.ceil(Math.sqrt(count)) + 1;
  const candidates: (Cell & { rank: number })[] = [];
  for (let row = MIN_ROW; row <= radius; row += 1) {
    for (let column = -radius; column <= radius; column += 1) {
      const rank = Math.hypot(row, column * 0.8) * (0.7 + 0.6 * random());
      candidates.push({ row, column, rank });
    }
  }
  return candidates.sort((a, b) => a.rank - b.rank).slice(0, count);
}

function generateAddress(
  { row, column }: Cell,
  center: GeoPoint,
  { rows, columns, landmarks, formatAddress }: StreetNames,
  random: Random,
): Pick<Station, 'name' | 'lat' | 'lon'> {
  const isOnRow = random() < 0.5;
  const offset = 0.15 + 0.6 * random();
  const rowPosition = isOnRow ? row : row + offset;
  const columnPosition = isOnRow ? column + offset : column;
  const axisPoint = offsetPoint(center, columnPosition * CELL_SIZE_M, ROW_BEARING_DEG);
  const { lat, lon } = offsetPoint(axisPoint, rowPosition * CELL_SIZE_M, COLUMN_BEARING_DEG);

  const street = isOnRow ? rows.at(row % rows.length)! : columns.at(column % columns.length)!;
  const cellsFromStart = isOnRow ? Math.abs(columnPosition + 14) : rowPosition - MIN_ROW;
  const address = formatAddress(street, 1 + Math.floor(cellsFromStart * HOUSE_NUMBERS_PER_CELL));
  const landmark = random() < 0.08 ? landmarks[Math.floor(random() * landmarks.length)] : null;
  const name = landmark ? `${address} (${landmark})` : address;
  return { name, lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

function generateStatus(
  capacity: number,
  ebikeShare: number,
  random: Random,
): StationCounts & StationFlags {
  // 2% are closed, 1% do not rent, 1% accept no returns; about 10% are empty and 10% full.
  const closure = random();
  const isRenting = closure >= 0.03;
  const isReturning = closure >= 0.04 || (closure >= 0.02 && !isRenting);
  const occupancy = Math.min(1, Math.max(0, random() * 1.2 - 0.1));
  const bikeCount = Math.round(capacity * occupancy);
  const ebike = Math.round(bikeCount * ebikeShare);
  return {
    mechanical: isRenting ? bikeCount - ebike : 0,
    ebike: isRenting ? ebike : 0,
    docks: isReturning ? capacity - bikeCount : 0,
    isRenting,
    isReturning,
  };
}

/** Returns the same invented stations for the same options, numbered from 1 at the center. */
export function generateStations(options: {
  count: number;
  seed: number;
  center: GeoPoint;
}): Station[] {
  const random = createRandom(options.seed);
  const network = findCoveringNetwork(options.center);
  const streetNames = getStreetNames(network);
  const fixedEbikeShare = EBIKE_SHARE_BY_NETWORK_ID[network?.id ?? ''];

  return chooseCells(options.count, random).map((cell, index) => {
    const id = String(index + 1);
    const capacity = 18 + Math.floor(random() * 18);
    const ebikeShare = fixedEbikeShare ?? Math.min(1, 1.2 * random() ** 2);
    return {
      id,
      publicCode: id,
      ...generateAddress(cell, options.center, streetNames, random),
      capacity,
      ...generateStatus(capacity, ebikeShare, random),
      lastReported: null,
      fetchedAt: 0,
    };
  });
}
