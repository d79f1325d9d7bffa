import { AccessibilityInfo, BackHandler, Dimensions, TextInput } from 'react-native';

const BASE_FONT_SIZE = 16;

let fontScale = 1;

type BackListener = () => boolean | null | undefined;

/** Supplies the native APIs and behavior that the app relies on and react-native-web lacks. */
export function installBrowserShims(): void {
  // The Escape key stands in for Android's back button. The most recent listener runs first.
  const backListeners = new Set<BackListener>();
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    },
  });
  window.addEventListener(
    'keydown',
    (event) => {
      if (event.key === 'Escape') [...backListeners].reverse().some((listener) => listener());
    },
    { capture: true },
  );

  // Each resize resets `fontScale` to 1. This listener precedes those of useWindowDimensions.
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = fontScale;
  });

  // A sheet calls this to move the screen reader's focus.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => {} });

  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // Focusing a field in a sheet that is sliding in would scroll the sheet's clipped container.
  HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
}

/** Emulates the system font scale. The app's type is in rem, so the root font size scales it. */
export function applyTextScale(textScale: number): void {
  fontScale = textScale;
  document.documentElement.style.fontSize = `${BASE_FONT_SIZE * textScale}px`;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
