import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { DeviceInfo } from '@/lib/services';

export const deviceInfo: DeviceInfo = {
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  osVersion: String(Platform.Version),
  appVersion: Constants.expoConfig?.version ?? '',
  getLocale() {
    const locales = getLocales();
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      usesImperialUnits: locales[0].measurementSystem === 'us',
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    };
  },
};
