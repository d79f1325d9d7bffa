import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { getTurnDeg } from '@/lib/position/angles';
import type { Unsubscribe } from '@/lib/services';

const ROTATION_MS = 250;

interface RotatingViewProps extends ViewProps {
  /** Returns degrees clockwise, or null to keep the current angle. Must be memoized. */
  getAngleDeg: () => number | null;
  /** Notifies when the result of `getAngleDeg` may have changed. Must be memoized. */
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Rotates along the shortest arc through a shared value, without re-rendering. */
export function RotatingView({
  getAngleDeg,
  subscribe,
  style,
  ...props
}: RotatingViewProps): ReactNode {
  const rotationDeg = useSharedValue(getAngleDeg() ?? 0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get()}deg` }],
  }));

  useEffect(() => {
    // Not normalized, so that an animation from 359° continues to 361°.
    let targetDeg = getAngleDeg() ?? 0;
    rotationDeg.set(targetDeg);
    return subscribe(() => {
      const turnDeg = getTurnDeg(targetDeg, getAngleDeg() ?? targetDeg);
      if (turnDeg === 0) return;
      targetDeg += turnDeg;
      rotationDeg.set(withTiming(targetDeg, { duration: ROTATION_MS }));
    });
  }, [getAngleDeg, subscribe, rotationDeg]);

  return <Animated.View style={[style, rotationStyle]} {...props} />;
}
