import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useLocalizer } from '@/hooks/use-localizer';
import { MAX_QUERY_LENGTH } from '@/lib/search/search-query';
import type { SearchSession } from '@/lib/search/search-session';

/** A wider "Cancel" means large text, which needs an icon and a short placeholder to fit. */
const MAX_CANCEL_WIDTH = 88;

interface SearchBarProps {
  session: SearchSession;
  placeholder: string;
  onCancel: () => void;
}

export function SearchBar({ session, placeholder, onCancel }: SearchBarProps): ReactNode {
  const { t } = useLocalizer();
  const input = useStore(session, (state) => state.input);
  const [isCompact, setIsCompact] = useState(false);

  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-2">
      <View className="flex-1">
        <SearchField
          autoFocus
          value={input}
          placeholder={isCompact ? t('search.shortPlaceholder') : placeholder}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={session.setInput}
          onSubmitEditing={session.submitQuery}
        />
      </View>
      {isCompact ? (
        <IconButton icon="close" variant="outlined" label={t('common.cancel')} onPress={onCancel} />
      ) : (
        <View
          onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.width > MAX_CANCEL_WIDTH)}
        >
          <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
        </View>
      )}
    </View>
  );
}
