import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonShape } from '@/components/ui/skeleton';

/** The outline of a `StationRow`. Render it inside a `Skeleton`. */
export function StationRowSkeleton(): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-1 py-2.5 pl-4 pr-3">
      <View className="flex-1 gap-2">
        <SkeletonShape className="h-4 w-3/4" />
        <SkeletonShape className="h-3 w-1/2" />
      </View>
      <SkeletonShape className="h-11 w-10" />
      <SkeletonShape className="h-11 w-10" />
      <SkeletonShape className="h-11 w-10" />
    </View>
  );
}
