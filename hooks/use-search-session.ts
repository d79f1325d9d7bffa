import { useEffect, useState } from 'react';
import { createSearchSession, type SearchSession } from '@/lib/search/search-session';
import { useAppStores } from './use-app-stores';

/** Returns a session that lasts while the component is mounted. It causes no re-render. */
export function useSearchSession(): SearchSession {
  const stores = useAppStores();
  const [session] = useState(() => createSearchSession(stores));
  useEffect(() => session.start(), [session]);
  return session;
}
