/**
 * expo-quick-actions reads the shortcut that launched the activity once, on import. A process that
 * a widget or a background task started has no activity yet, so the import must wait for one.
 */
export function loadQuickActions(): Promise<typeof import('expo-quick-actions')> {
  return import('expo-quick-actions');
}
