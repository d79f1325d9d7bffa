import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, FLOATING_SHADOW } from '@/constants/theme';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { IconButton } from './icon-button';
import { useSheetStack } from './sheet-provider';
import { Text } from './text';

const HANDLE_HEIGHT = 20;

const TitleRefContext = createContext<Ref<NativeText>>(null);

interface SheetProps {
  /** Called on a swipe down, a backdrop tap and Android's back button. It must unmount the sheet. */
  onClose: () => void;
  /** False leaves the screen behind the sheet usable. */
  isModal?: boolean;
  /** Reports the height that the sheet covers, from the bottom of the window. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/**
 * A bottom sheet above the tab bar, open while it is mounted. `children` render in a portal at
 * the root, so the state of a text field belongs in a child component.
 */
export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  const closeSheet = useEffectEvent(props.onClose);

  // The most recent listener runs first, so the top sheet is the one that closes.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      {/* The portal host adds no keys, so a new sheet would inherit a closed one's position. */}
      <SheetLayer key={id} {...props} />
    </Portal>
  );
}

function SheetLayer({ onClose, isModal = true, onHeightChange, children }: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - 8;
  const { isCovered } = useSheetStack(isModal);
  const titleRef = useRef<NativeText>(null);

  function focusTitle(index: number): void {
    if (index === 0 && titleRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }
  }

  return (
    <Animated.View
      role="dialog"
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(140)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {isModal && (
        <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
          <Pressable
            aria-hidden
            onPress={() => onClose()}
            style={{ flex: 1, backgroundColor: applyOpacity(palette.scrim, 0.45) }}
          />
        </Animated.View>
      )}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={focusTitle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-3 px-4"
            style={{ paddingBottom: Math.max(insets.bottom, 12) + 4 }}
            onLayout={({ nativeEvent }) =>
              onHeightChange?.(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))
            }
          >
            <TitleRefContext value={titleRef}>{children}</TitleRefContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

// The library's own background and handle have English screen-reader labels.
function SheetBackground(): ReactNode {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 rounded-t-sheet border-t border-separator bg-surface"
      style={FLOATING_SHADOW}
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-separator" />
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  /** A string, or an element for a subtitle that has more than text. */
  subtitle?: ReactNode;
  /** A control before the close button. */
  action?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, action, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useLocalizer();
  const titleRef = use(TitleRefContext);
  return (
    <View className="flex-row items-start gap-1">
      <View className="min-h-12 flex-1 justify-center gap-0.5 pl-1">
        <Text ref={titleRef} role="heading" variant="heading">
          {title}
        </Text>
        {typeof subtitle === 'string' ? <Text color="textMuted">{subtitle}</Text> : subtitle}
      </View>
      {action}
      <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
