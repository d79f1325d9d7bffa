import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionHost } from '@/components/actions/action-host';
import { ArrivalHost } from '@/components/arrival/arrival-host';
import { SheetProvider } from '@/components/ui/sheet-provider';
import { useAppStores } from '@/hooks/use-app-stores';
import { useAppColorScheme, usePalette } from '@/hooks/use-palette';
import { ToastHost } from './toast-host';

export function RootNavigator(): ReactNode {
  const { services } = useAppStores();
  const palette = usePalette();
  const baseTheme = useAppColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };

  return (
    <GestureHandlerRootView style={{ flex: 1 }} onLayout={services.lifecycle.hideSplashScreen}>
      <ThemeProvider value={theme}>
        <SheetProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="search" options={{ animation: 'fade', animationDuration: 150 }} />
          </Stack>
          <ArrivalHost />
          <ActionHost />
        </SheetProvider>
        <ToastHost />
        <StatusBar style="auto" />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
