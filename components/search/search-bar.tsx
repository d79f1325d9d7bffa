import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useLocalizer } from '@/hooks/use-localizer';
import { MAX_QUERY_LENGTH } from '@/lib/search/search-query';
import type { SearchSession } from '@/lib/search/search-session';

/** Below this window width, divided by the font scale, "Cancel" leaves too little for the field. */
const MIN_WIDTH_FOR_CANCEL_TEXT = 300;

interface SearchBarProps {
  session: SearchSession;
  placeholder: string;
  onCancel: () => void;
}

export function SearchBar({ session, placeholder, onCancel }: SearchBarProps): ReactNode {
  const { t } = useLocalizer();
  const { width, fontScale } = useWindowDimensions();
  const input = useStore(session, (state) => state.input);

  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-2">
      <View className="flex-1">
        <SearchField
          autoFocus
          value={input}
          placeholder={placeholder}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={session.setInput}
          onSubmitEditing={session.submitQuery}
        />
      </View>
      {width / fontScale >= MIN_WIDTH_FOR_CANCEL_TEXT ? (
        <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
      ) : (
        <IconButton icon="close" variant="outlined" label={t('common.cancel')} onPress={onCancel} />
      )}
    </View>
  );
}
