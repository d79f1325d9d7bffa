import { BackHandler, TextInput } from 'react-native';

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

  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  // Focusing a field in a sheet that is sliding in would scroll the sheet's clipped container.
  HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
  };
}
