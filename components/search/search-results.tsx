import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSavedAddresses } from '@/hooks/use-saved-addresses';
import type { SearchActions } from '@/hooks/use-search-selection';
import { matchesQuery } from '@/lib/search/match-text';
import { parseQuery } from '@/lib/search/search-query';
import type { SearchSession } from '@/lib/search/search-session';
import { AddressResults } from './address-results';
import { SavedAddressChips } from './saved-address-chips';
import { ShortQueryHint } from './short-query-hint';
import { StationResults } from './station-results';

interface SearchResultsProps {
  session: SearchSession;
  actions: SearchActions;
}

/** The sections above Recent. Saved addresses come first when the query matches a label. */
export function SearchResults({ session, actions }: SearchResultsProps): ReactNode {
  // Deferring lets the field show each keystroke before the rows render.
  const query = useDeferredValue(useStore(session, (state) => state.query));
  const savedAddresses = useSavedAddresses();
  const parsedQuery = parseQuery(query);
  const matchingAddresses = parsedQuery
    ? savedAddresses.filter(({ label }) => matchesQuery(label, parsedQuery))
    : [];

  return (
    <>
      {query !== '' && !parsedQuery && (
        <ShortQueryHint query={query} onSuggestion={session.setInput} />
      )}
      <SavedAddressChips addresses={matchingAddresses} onSelect={actions.selectSavedAddress} />
      {parsedQuery && <StationResults query={query} onSelect={actions.selectStation} />}
      <AddressResults session={session} onSelect={actions.selectAddress} />
      {matchingAddresses.length === 0 && (
        <SavedAddressChips addresses={savedAddresses} onSelect={actions.selectSavedAddress} />
      )}
    </>
  );
}
