import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { useTextInputProps } from '@/hooks/use-text-input-props';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'onSubmitEditing'
> {
  /** Also what a screen reader announces. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  const textInputProps = useTextInputProps();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View
      className={`flex-row items-center rounded-control border bg-surface pl-3.5 ${isFocused ? 'border-brand' : 'border-separator'}`}
    >
      <Icon name="search" color="textMuted" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...textInputProps}
        placeholderTextColor={palette.textMuted}
        className="min-h-12 min-w-0 flex-1 py-2 pl-2.5 pr-1 text-input text-text outline-none"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="cancel"
          variant="plain"
          color="textMuted"
          label={t('search.clearText')}
          onPress={clearText}
        />
      )}
    </View>
  );
}
