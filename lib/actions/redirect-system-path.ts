interface SystemPathEvent {
  path: string;
  initial: boolean;
}

/**
 * Keeps expo-router from navigating to an outside link, which could otherwise open any route with
 * any parameters. The action controller receives the same link and validates it.
 */
export function redirectSystemPath({ path, initial }: SystemPathEvent): string | null {
  if (!initial) return null;
  // expo-router also passes the root's own `location` here: a path, where a link has a scheme.
  return /^\/(?!\/)/.test(path) ? path : '/';
}
