import { act, type screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { normalizeDeg } from '@/lib/position/angles';

export function finishAnimations() {
  act(() => jest.advanceTimersByTime(1000));
}

/** Returns the current angle of a `RotatingView`, rounded to whole degrees in [0, 360). */
export function getRotationDeg(element: ReturnType<typeof screen.getByTestId>) {
  const { transform } = getAnimatedStyle(element) as { transform: [{ rotate: string }] };
  return normalizeDeg(Math.round(parseFloat(transform[0].rotate)));
}
