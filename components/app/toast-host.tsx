import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppStores } from '@/hooks/use-app-stores';
import { TAB_BAR_HEIGHT } from './tab-navigator';

/** Shows the current toast above the tab bar. */
export function ToastHost(): ReactNode {
  const { toasts } = useAppStores();
  const toast = useStore(toasts, (state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + 12;

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={{ position: 'absolute', left: 12, right: 12, bottom }}
    >
      <View role="alert" className="min-h-12 flex-row items-center rounded-control bg-text pl-4">
        <Text color="background" className="flex-1 py-3 pr-4 font-medium">
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            className="min-h-12 justify-center px-4"
            onPress={() => {
              toasts.dismissToast();
              action.onPress();
            }}
          >
            <Text color="background" className="font-bold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
