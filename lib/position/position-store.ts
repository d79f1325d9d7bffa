import type { StoreApi } from 'zustand/vanilla';
import type { Position } from './location-provider';

export interface PositionState {
  /** The latest fix, or null before the first one and without permission. */
  position: Position | null;
}

export type PositionStore = StoreApi<PositionState>;
