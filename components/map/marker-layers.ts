/** The `zIndex` of each kind of marker. The rider's dot lies under all of them. */
export const MARKER_LAYERS = {
  emptyStation: 10,
  savedAddress: 15,
  station: 20,
  cluster: 30,

  favoriteStation: 40,
  pin: 50,
  selectedStation: 60,
} as const;
