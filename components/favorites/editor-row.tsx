import { memo, type ReactNode } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocalizer } from '@/hooks/use-localizer';

export interface EditorEntry {
  id: string;
  title: string;
  subtitle: string | null;
}

export interface EditorActions {
  onRename: (id: string) => void;
  onRemove: (id: string) => void;
  onMove: (id: string, toIndex: number) => void;
}

interface EditorRowProps extends EditorEntry, EditorActions {
  index: number;
  isLast: boolean;
}

export const EditorRow = memo(function EditorRow({
  id,
  title,
  subtitle,
  index,
  isLast,
  onRename,
  onRemove,
  onMove,
}: EditorRowProps): ReactNode {
  const { t } = useLocalizer();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('favorites.editor.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('favorites.editor.moveDown') }]),
  ];

  function handleMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(id, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('favorites.editor.moved', { name: title, position: toIndex + 1 }),
    );
  }

  return (
    <View className="flex-row items-center rounded-control border border-separator bg-surface pl-1">
      <IconButton
        icon="remove-circle"
        variant="plain"
        color="danger"
        label={t('favorites.editor.remove', { name: title })}
        onPress={() => onRemove(id)}
      />
      <Touchable
        label={t('favorites.editor.rename', { name: title })}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleMoveAction}
        onPress={() => onRename(id)}
        className="min-h-[60px] flex-1 flex-row items-center gap-2 py-2 pr-2"
      >
        <View className="flex-1">
          <Text variant="row">{title}</Text>
          {subtitle !== null && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        <Icon name="edit" size={20} color="brand" />
      </Touchable>
      <Sortable.Handle>
        {/* Screen readers reorder with the row's actions. */}
        <View
          aria-hidden
          testID={`drag-handle-${title}`}
          className="h-14 w-12 items-center justify-center"
        >
          <Icon name="drag-handle" size={24} color="textMuted" />
        </View>
      </Sortable.Handle>
    </View>
  );
});
