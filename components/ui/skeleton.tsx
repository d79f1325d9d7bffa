import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useLocalizer } from '@/hooks/use-localizer';

/** Pulses placeholder shapes while content loads. Reduce Motion stops the pulse. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

/** `className` sets the size. */
export function SkeletonShape({ className }: { className: string }): ReactNode {
  return <View className={`rounded-tile bg-surfaceMuted ${className}`} />;
}
