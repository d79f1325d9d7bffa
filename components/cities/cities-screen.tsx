import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { KeyboardAvoidingScreen, ScreenScrollView, StackHeader } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import type { Network } from '@/constants/networks';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { navigateToMap } from '@/hooks/use-map-navigation';
import { matchesNetwork, sortNetworksByDistance } from '@/lib/networks/find-networks';
import { CityRow } from './city-row';
import { useCitySwitch } from './use-city-switch';

const MAX_QUERY_LENGTH = 40;

export function CitiesScreen(): ReactNode {
  const stores = useAppStores();
  const { t } = useLocalizer();
  const selectedNetwork = useStore(stores.network, (state) => state.network);
  const riderPoint = useStore(stores.position, (state) => state.stablePoint);
  // Without a position the order stays as it was when the screen opened.
  const [initialCenter] = useState(selectedNetwork.center);
  const [query, setQuery] = useState('');
  const { requestSwitch, confirmationSheet } = useCitySwitch(navigateToMap);
  const networks = sortNetworksByDistance(riderPoint ?? initialCenter).filter((network) =>
    matchesNetwork(network, query),
  );

  function chooseNetwork(network: Network): void {
    Keyboard.dismiss();
    requestSwitch(network);
  }

  return (
    <KeyboardAvoidingScreen>
      <StackHeader title={t('cities.title')} subtitle={t('cities.subtitle')} />
      <View className="px-4 pb-3 pt-1">
        <SearchField
          placeholder={t('cities.searchLabel')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScreenScrollView>
        {networks.length > 0 ? (
          <View role="radiogroup" aria-label={t('cities.title')}>
            <Card>
              {networks.map((network) => (
                <CityRow
                  key={network.id}
                  network={network}
                  riderPoint={riderPoint}
                  isSelected={network === selectedNetwork}
                  onPress={() => chooseNetwork(network)}
                />
              ))}
            </Card>
          </View>
        ) : (
          <EmptyState
            icon="travel-explore"
            color="brand"
            title={t('cities.noMatch.title')}
            message={t('cities.noMatch.message', { query: query.trim() })}
            action={{ label: t('cities.noMatch.showAll'), onPress: () => setQuery('') }}
          />
        )}
      </ScreenScrollView>
      {confirmationSheet}
    </KeyboardAvoidingScreen>
  );
}
