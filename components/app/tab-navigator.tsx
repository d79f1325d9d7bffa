import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';

/** Excludes the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', icon: 'map', titleKey: 'common.tabs.map' },
  { route: 'favorites', icon: 'star', titleKey: 'common.tabs.favorites' },
  { route: 'settings', icon: 'settings', titleKey: 'common.tabs.settings' },
] as const;

export function TabNavigator(): ReactNode {
  const { services } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenListeners={{ tabPress: services.haptics.playSelection }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.brand,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: palette.surface,
          borderTopColor: palette.separator,
        },
      }}
    >
      {TABS.map(({ route, icon, titleKey }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={26} color={focused ? 'brand' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
