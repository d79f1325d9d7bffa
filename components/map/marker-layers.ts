/** The `zIndex` of each kind of marker. Where markers overlap, the highest receives the tap. */
export const MARKER_LAYERS = {
  cluster: 1,
  rider: 5,
  emptyStation: 10,
  savedAddress: 15,
  station: 20,
  favoriteStation: 40,
  pin: 50,
  selectedStation: 60,
} as const;
