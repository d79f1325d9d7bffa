import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import appIcon from '@/assets/images/icon-small.png';
import { Icon } from '@/components/ui/icon';
import { TintedView } from '@/components/ui/tinted-view';
import { COUNT_APPEARANCE } from '@/constants/count-appearance';

const WIDGET_ROWS = [
  { kind: 'mechanical', nameWidth: 56 },
  { kind: 'ebikes', nameWidth: 40 },
  { kind: 'docks', nameWidth: 48 },
] as const;

const APP_ICON_COLORS = ['ebike', 'favorite', 'dock'] as const;

/** A decorative corner of a home screen: the small widget beside four app icons. */
export function HomeScreenIllustration(): ReactNode {
  return (
    <TintedView aria-hidden color="brand" className="flex-row justify-center gap-3 py-4">
      <View className="h-[108px] w-[108px] justify-between rounded-card bg-surface p-3">
        {WIDGET_ROWS.map(({ kind, nameWidth }) => (
          <View key={kind} className="flex-row items-center justify-between">
            <View className="gap-1">
              <View className="h-1.5 rounded-full bg-textMuted" style={{ width: nameWidth }} />
              <View className="h-1 w-6 rounded-full bg-separator" />
            </View>
            <Icon
              name={COUNT_APPEARANCE[kind].icon}
              color={COUNT_APPEARANCE[kind].color}
              size={18}
            />
          </View>
        ))}
      </View>
      <View className="w-[108px] flex-row flex-wrap gap-3">
        <Image source={appIcon} style={{ width: 48, height: 48, borderRadius: 12 }} />
        {APP_ICON_COLORS.map((color) => (
          <TintedView key={color} color={color} className="h-12 w-12 rounded-tile" />
        ))}
      </View>
    </TintedView>
  );
}
