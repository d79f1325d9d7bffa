import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStationSearch } from '@/hooks/use-station-search';
import { MIN_QUERY_LENGTH } from '@/lib/search/search-query';

interface ShortQueryHintProps {
  query: string;
  onSuggestion: (query: string) => void;
}

/** For a lone digit that is a station number, offers the spelling that meets the minimum length. */
export function ShortQueryHint({ query, onSuggestion }: ShortQueryHintProps): ReactNode {
  const { t } = useLocalizer();
  const suggestion = /^\d$/.test(query) ? `#${query}` : '';
  const hasStation = useStationSearch(suggestion, 1).length > 0;

  return (
    <View className="pt-3">
      {hasStation ? (
        <Notice
          icon="tag"
          color="brand"
          message={t('search.hint.digit', { digit: query })}
          action={{
            label: t('search.hint.search', { query: suggestion }),
            onPress: () => onSuggestion(suggestion),
          }}
        />
      ) : (
        <Notice
          icon="keyboard"
          color="textMuted"
          message={t('search.hint.minimum', { min: MIN_QUERY_LENGTH })}
        />
      )}
    </View>
  );
}
