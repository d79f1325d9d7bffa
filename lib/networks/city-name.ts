import type { Network } from '@/constants/networks';
import type { Language } from '@/lib/i18n/languages';

export function getCityName(network: Network, language: Language): string {
  return network.cityTranslations?.[language] ?? network.city;
}
