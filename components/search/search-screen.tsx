import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddressLabelSheet } from '@/components/favorites/address-label-sheet';
import { KeyboardAvoidingScreen } from '@/components/ui/screen';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSearchSelection } from '@/hooks/use-search-selection';
import { useSearchSession } from '@/hooks/use-search-session';
import { AddressResults } from './address-results';
import { RecentList } from './recent-list';
import { SAVE_ADDRESS_INTENT } from './save-address-route';
import { SearchBar } from './search-bar';
import { SearchIntroduction } from './search-introduction';
import { SearchResults } from './search-results';

/**
 * With `?intent=save-address` it lists addresses only and continues to the label sheet. Only the
 * bar and the results subscribe to the query, so typing re-renders nothing else.
 */
export function SearchScreen(): ReactNode {
  const { t } = useLocalizer();
  const isSavingAddress = useLocalSearchParams().intent === SAVE_ADDRESS_INTENT;
  const session = useSearchSession();
  const { actions, addressToSave, clearAddressToSave } = useSearchSelection(isSavingAddress);

  return (
    <KeyboardAvoidingScreen>
      <SearchBar
        session={session}
        placeholder={
          isSavingAddress ? t('search.saveAddress.placeholder') : t('search.placeholder')
        }
        onCancel={router.back}
      />
      <RecentList
        session={session}
        hasAddressesOnly={isSavingAddress}
        header={
          isSavingAddress ? (
            <AddressResults session={session} onSelect={actions.selectAddress} />
          ) : (
            <SearchResults session={session} actions={actions} />
          )
        }
        emptyState={<SearchIntroduction session={session} isSavingAddress={isSavingAddress} />}
        onSelect={actions.selectHistoryEntry}
      />
      {addressToSave && (
        <AddressLabelSheet {...addressToSave} onSaved={router.back} onClose={clearAddressToSave} />
      )}
    </KeyboardAvoidingScreen>
  );
}
