import { findNetworkById } from '@/lib/networks/find-networks';

export const PARIS = findNetworkById('paris')!;
export const MADRID = findNetworkById('madrid')!;
export const OSLO = findNetworkById('oslo')!;

/** Lisbon, 500 km from the nearest bundled network. */
export const UNCOVERED_POINT = { lat: 38.7223, lon: -9.1393 };
