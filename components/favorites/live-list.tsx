import type { ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { StationRefreshControl } from '@/components/stations/station-refresh-control';
import { Text } from '@/components/ui/text';
import { useDataAgeText } from '@/hooks/use-data-age-text';

/** The bottom padding lets the last row scroll clear of the Undo toast. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 80 };

interface LiveListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  banners: ReactNode;
  footer?: ReactNode;
}

/** A list whose rows show live counts, with pull to refresh and the data age. */
export function LiveList<Item>({ banners, footer, ...listProps }: LiveListProps<Item>): ReactNode {
  return (
    <FlatList
      {...listProps}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={<StationRefreshControl />}
      ListHeaderComponent={
        <View className="gap-3">
          {banners}
          {/* Adds a gap under the banners, and takes no space when none renders. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <>
          {footer}
          <DataAge />
        </>
      }
    />
  );
}

function DataAge(): ReactNode {
  return (
    <Text variant="secondary" color="textMuted" className="pt-3 text-center">
      {useDataAgeText()}
    </Text>
  );
}
