import { useStore } from 'zustand';
import { getCityName } from '@/lib/networks/city-name';
import { useAppStores } from './use-app-stores';
import { useLocalizer } from './use-localizer';

/** Returns the name of the selected city in the app's language. */
export function useCityName(): string {
  const { language } = useLocalizer();
  return useStore(useAppStores().network, ({ network }) => getCityName(network, language));
}
