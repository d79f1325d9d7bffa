import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_DP = 350;

/** True on a narrow phone or with large text, where cards and sheets shorten their content. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_DP;
}
