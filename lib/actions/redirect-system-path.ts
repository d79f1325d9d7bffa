/**
 * Keeps expo-router from navigating to an outside link, which could otherwise open any route with
 * any parameters. The action controller receives the same link and validates it.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
