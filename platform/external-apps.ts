import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import type { ExternalApps } from '@/lib/services';

export const externalApps: ExternalApps = {
  // iOS rejects, rather than resolving false, for a scheme that the app has not declared.
  canOpenUrl: (url) => Linking.canOpenURL(url).catch(() => false),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(message) {
    await Share.share({ message });
  },
};
