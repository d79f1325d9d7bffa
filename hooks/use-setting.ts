import { useStore } from 'zustand';
import { updateSettings, type Settings } from '@/lib/settings/settings';
import { useAppStores } from './use-app-stores';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useAppStores();
  const value = useStore(settings, (state) => state.value[key]);
  return [value, (nextValue) => updateSettings(settings, { [key]: nextValue })];
}
