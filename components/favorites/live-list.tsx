import type { ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { OfflineBanner } from '@/components/stations/offline-banner';
import { StationRefreshControl } from '@/components/stations/station-refresh-control';
import { Text } from '@/components/ui/text';
import { useDataAgeText } from '@/hooks/use-data-age-text';

/** The bottom padding lets the last row scroll clear of the Undo toast. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 80 };

interface LiveListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  /** Shown above the rows, under the offline banner. */
  notice?: ReactNode;
  footer?: ReactNode;
}

/** A list whose rows show live counts, with pull to refresh, the offline banner and the data age. */
export function LiveList<Item>({ notice, footer, ...listProps }: LiveListProps<Item>): ReactNode {
  return (
    <FlatList
      {...listProps}
      contentContainerStyle={LIST_CONTENT_STYLE}
      refreshControl={<StationRefreshControl />}
      ListHeaderComponent={
        <View className="gap-3">
          <OfflineBanner isFloating={false} />
          {notice}
          {/* Adds a gap under the banners, and takes no space when neither renders. */}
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
