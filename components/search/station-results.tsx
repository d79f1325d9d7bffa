import { useCallback, useState, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { StationRow } from '@/components/stations/station-row';
import { StationRowSkeleton } from '@/components/stations/station-row-skeleton';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useDistanceOrigin } from '@/hooks/use-distance-origin';
import { useLocalizer } from '@/hooks/use-localizer';
import { useRefreshAction } from '@/hooks/use-refresh-action';
import { useStationLoadState } from '@/hooks/use-station-load-state';
import { useStationSearch } from '@/hooks/use-station-search';
import { useStationState } from '@/hooks/use-stations';
import { splitByMatch } from '@/lib/search/match-text';
import { parseQuery } from '@/lib/search/search-query';

/** Few enough to keep Addresses near the top of the screen. */
const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 30;

interface StationResultsProps {
  query: string;
  onSelect: (stationId: string) => void;
}

export function StationResults({ query, onSelect }: StationResultsProps): ReactNode {
  const { t } = useLocalizer();
  const { formatDistance } = useDistanceOrigin();
  const isStale = useStationState((state) => state.isStale);
  const dataAgeText = useDataAgeText();
  const [expansion, setExpansion] = useState({ query, rowCount: INITIAL_ROW_COUNT });
  const rowCount = expansion.query === query ? expansion.rowCount : INITIAL_ROW_COUNT;
  // The extra result tells whether there are more.
  const results = useStationSearch(query, rowCount + 1);
  const renderName = useCallback((name: string) => highlightMatch(name, query), [query]);

  return (
    <Section title={t('search.stations.title')}>
      {isStale && (
        <Text variant="secondary" color="caution" className="-mt-1 px-1 pb-2">
          {dataAgeText}
        </Text>
      )}
      {results.length === 0 ? (
        <NoStationResults />
      ) : (
        <Card>
          {results.slice(0, rowCount).map(({ station, distanceM }) => (
            <StationRow
              key={station.id}
              stationId={station.id}
              distanceText={formatDistance(distanceM)}
              renderName={renderName}
              onPress={onSelect}
            />
          ))}
          {results.length > rowCount && (
            <Button
              variant="link"
              label={t('search.stations.showMore')}
              onPress={() => setExpansion({ query, rowCount: rowCount + PAGE_SIZE })}
            />
          )}
        </Card>
      )}
    </Section>
  );
}

/** A nested native text inherits the size and weight of the row's text. */
function highlightMatch(name: string, query: string): ReactNode {
  const parsedQuery = parseQuery(query);
  if (!parsedQuery) return name;
  return splitByMatch(name, parsedQuery).map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} className="font-bold text-brand">
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

function NoStationResults(): ReactNode {
  const { t } = useLocalizer();
  const loadState = useStationLoadState();
  const refreshAction = useRefreshAction();

  if (loadState === 'ready') {
    return (
      <Banner
        isFloating={false}
        icon="search-off"
        color="textMuted"
        title={t('search.stations.noMatch.title')}
        message={t('search.stations.noMatch.message')}
      />
    );
  }
  if (loadState !== 'loading') {
    return (
      <Banner
        isFloating={false}
        icon="cloud-off"
        color="caution"
        title={t('search.stations.unavailable.title')}
        message={t('search.stations.unavailable.message')}
        action={{ ...refreshAction, spokenLabel: t('search.stations.unavailable.retry') }}
      />
    );
  }
  return (
    <Card>
      <Skeleton>
        <StationRowSkeleton />
        <StationRowSkeleton />
      </Skeleton>
    </Card>
  );
}
