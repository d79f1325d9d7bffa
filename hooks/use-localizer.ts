import { useStore } from 'zustand';
import type { Localizer } from '@/lib/i18n/localizer';
import { useAppStores } from './use-app-stores';

export function useLocalizer(): Localizer {
  return useStore(useAppStores().locale);
}
