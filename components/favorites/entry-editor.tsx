import { useCallback, type ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { EditorRow, type EditorActions, type EditorEntry } from './editor-row';
import { LIST_CONTENT_STYLE } from './live-list';

const getEntryId = (entry: EditorEntry): string => entry.id;

/** Edit mode of either tab. The actions must be stable, or every row renders on each change. */
export function EntryEditor({
  entries,
  onRename,
  onRemove,
  onMove,
}: EditorActions & { entries: EditorEntry[] }): ReactNode {
  const { haptics } = useAppStores().services;
  const { t } = useLocalizer();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const entryCount = entries.length;

  const renderRow = useCallback(
    ({ item, index }: { item: EditorEntry; index: number }) => (
      <EditorRow
        {...item}
        index={index}
        isLast={index === entryCount - 1}
        onRename={onRename}
        onRemove={onRemove}
        onMove={onMove}
      />
    ),
    [entryCount, onRename, onRemove, onMove],
  );

  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={LIST_CONTENT_STYLE}>
      <Sortable.Grid
        data={entries}
        keyExtractor={getEntryId}
        renderItem={renderRow}
        rowGap={8}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        onDragStart={() => haptics.playImpact()}
        onOrderChange={() => haptics.playSelection()}
        onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
      />
      <Text variant="secondary" color="textMuted" className="px-4 pt-3 text-center">
        {t('favorites.editor.hint')}
      </Text>
    </Animated.ScrollView>
  );
}
