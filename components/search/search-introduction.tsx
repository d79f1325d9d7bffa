import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocalizer } from '@/hooks/use-localizer';
import type { SearchSession } from '@/lib/search/search-session';

interface SearchIntroductionProps {
  session: SearchSession;
  isSavingAddress: boolean;
}

/** Says what can be searched, until there is something else to show. */
export function SearchIntroduction({
  session,
  isSavingAddress,
}: SearchIntroductionProps): ReactNode {
  const { t } = useLocalizer();
  const isVisible = useStore(session, ({ query, addressSearch }) =>
    isSavingAddress ? addressSearch.status === 'idle' : query === '',
  );
  if (!isVisible) return null;

  const textKey = isSavingAddress ? 'search.saveAddress' : 'search.introduction';
  return (
    <EmptyState
      icon={isSavingAddress ? 'add-location-alt' : 'search'}
      color="brand"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}
