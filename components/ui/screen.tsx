import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '@/hooks/use-localizer';
import { IconButton } from './icon-button';
import { Text } from './text';

/** The background of a screen, below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

/** A `Screen` that ends above the keyboard. Android does not resize an edge-to-edge window. */
export function KeyboardAvoidingScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** The header of a tab. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 pt-2">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}

/** The header of a screen that is pushed over the tabs. */
export function StackHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="flex-row items-center gap-2.5 py-2 pl-3.5 pr-4">
      <IconButton
        icon="chevron-left"
        variant="outlined"
        label={t('common.back')}
        onPress={router.back}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Scrolling content with the standard gutters, clear of the home indicator. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
