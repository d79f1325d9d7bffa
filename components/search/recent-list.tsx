import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, LayoutAnimation, View, type CellRendererProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useStore } from 'zustand';
import { CardSegment } from '@/components/ui/card';
import { useAppStores } from '@/hooks/use-app-stores';
import type { SearchHistoryEntry } from '@/lib/search/search-history-store';
import type { SearchSession } from '@/lib/search/search-session';
import { RecentHeader } from './recent-header';
import { DELETE_BUTTON_WIDTH, RecentDeleteButton, RecentRow } from './recent-row';

/** The library's default of 2 dp turns a slightly moving tap into a swipe. */
const SWIPE_START_DISTANCE = 10;

/** The list passes no length to its cells, and the last one has rounded corners. */
const EntryCountContext = createContext(0);

interface RecentListProps {
  session: SearchSession;
  hasAddressesOnly: boolean;
  /** Scrolls with the list, above it. */
  header: ReactNode;
  emptyState: ReactElement;
  onSelect: (entry: SearchHistoryEntry) => void;
}

export function RecentList({
  session,
  hasAddressesOnly,
  header,
  emptyState,
  onSelect,
}: RecentListProps): ReactNode {
  const { searchHistory, services } = useAppStores();
  const isMotionReduced = useReducedMotion();
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  const entries = useStore(searchHistory, (state) => state.entries).filter(
    ({ kind }) => kind === 'address' || !hasAddressesOnly,
  );
  const listRef = useRef<FlatList<SearchHistoryEntry>>(null);

  // Results are at the top, which is off screen after scrolling through Recent.
  useEffect(
    () =>
      session.subscribe((state, previous) => {
        if (state.query === previous.query) return;
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
      }),
    [session],
  );

  function deleteEntry({ id }: SearchHistoryEntry): void {
    if (!isMotionReduced) LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
    services.haptics.playImpact();
    searchHistory.removeEntry(id);
  }

  return (
    <EntryCountContext value={entries.length}>
      <SwipeListView
        // The library declares a SwipeListView here and passes its FlatList.
        listViewRef={(list) => {
          listRef.current = list instanceof FlatList ? list : null;
        }}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }, rowsById) => (
          <RecentRow
            entry={item}
            // A tap on an open row only closes it.
            onPress={() => rowsById[item.id]?.isOpen || onSelect(item)}
            onDelete={() => deleteEntry(item)}
          />
        )}
        renderHiddenItem={({ item }) => <RecentDeleteButton onPress={() => deleteEntry(item)} />}
        CellRendererComponent={RecentCell}
        ListHeaderComponent={
          <>
            {header}
            {entries.length > 0 && <RecentHeader canClear={!hasAddressesOnly} />}
          </>
        }
        ListEmptyComponent={emptyState}
        disableRightSwipe
        disableHiddenLayoutCalculation
        closeOnRowBeginSwipe
        rightOpenValue={-DELETE_BUTTON_WIDTH}
        stopRightSwipe={-DELETE_BUTTON_WIDTH}
        directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
        friction={12}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
      />
    </EntryCountContext>
  );
}

function RecentCell({
  index,
  style,
  onLayout,
  children,
}: CellRendererProps<SearchHistoryEntry>): ReactNode {
  const entryCount = use(EntryCountContext);
  return (
    <View style={style} onLayout={onLayout}>
      <CardSegment isFirst={index === 0} isLast={index === entryCount - 1}>
        {children}
      </CardSegment>
    </View>
  );
}
