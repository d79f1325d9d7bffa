import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/lib/services';
import { parseLink, type ParsedLink } from './parse-link';

interface Dependencies {
  services: Pick<Services, 'incomingLinks'>;
}

export function createActionController({ services }: Dependencies): StoreApi<{
  link: ParsedLink | null;
}> {
  const store = createStore<{ link: ParsedLink | null }>(() => ({ link: null }));
  services.incomingLinks.subscribe((link) => store.setState({ link: parseLink(link) }));
  return store;
}
