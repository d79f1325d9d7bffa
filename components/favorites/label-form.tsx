import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { useTextInputProps } from '@/hooks/use-text-input-props';
import { getLabelLength, MAX_LABEL_LENGTH, type LabelError } from '@/lib/favorites/label';

const LabelInput = cssInterop(BottomSheetTextInput, { className: 'style' });

export interface LabelFormProps {
  initialText: string;
  placeholder: string;
  /** Shown under the field while there is no error. */
  hint: string;
  suggestions?: readonly { label: string; icon: IconName }[];
  onChangeText: (text: string) => void;
  /** Saves `text`, or returns why it was rejected. */
  onSubmit: (text: string) => LabelError | null;
}

export function LabelForm({
  initialText,
  placeholder,
  hint,
  suggestions = [],
  onChangeText,
  onSubmit,
}: LabelFormProps): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  const textInputProps = useTextInputProps();
  const [text, setText] = useState(initialText);
  const [submitError, setSubmitError] = useState<LabelError | null>(null);
  const length = getLabelLength(text);
  const error = length > MAX_LABEL_LENGTH ? 'tooLong' : submitError;

  const describeError = (labelError: LabelError): string =>
    t(`favorites.label.errors.${labelError}`, { max: MAX_LABEL_LENGTH });

  function changeText(nextText: string): void {
    setText(nextText);
    setSubmitError(null);
    onChangeText(nextText);
  }

  function submitText(): void {
    const nextError = onSubmit(text);
    setSubmitError(nextError);
    if (nextError) AccessibilityInfo.announceForAccessibility(describeError(nextError));
  }

  return (
    <>
      <View className="gap-1.5">
        <View aria-hidden className="flex-row justify-between px-1">
          <Text variant="label" color="textMuted">
            {t('favorites.label.field')}
          </Text>
          <Text variant="secondary" color={error === 'tooLong' ? 'danger' : 'textMuted'}>
            {`${length}/${MAX_LABEL_LENGTH}`}
          </Text>
        </View>
        <View
          className={`flex-row items-center rounded-control border-2 bg-background ${error ? 'border-danger' : 'border-brand'}`}
        >
          <LabelInput
            aria-label={t('favorites.label.field')}
            value={text}
            placeholder={placeholder}
            placeholderTextColor={palette.stale}
            autoFocus
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior="submit"
            {...textInputProps}
            className="min-h-12 min-w-0 flex-1 px-3.5 py-2 text-input text-text outline-none"
            onChangeText={changeText}
            onSubmitEditing={submitText}
          />
          {text !== '' && (
            <IconButton
              icon="cancel"
              variant="plain"
              color="stale"
              label={t('favorites.label.clear')}
              onPress={() => changeText('')}
            />
          )}
        </View>
        <Text variant="secondary" color={error ? 'danger' : 'textMuted'} className="px-1">
          {error ? describeError(error) : hint}
        </Text>
      </View>
      {suggestions.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {suggestions.map(({ label, icon }) => (
            <Chip
              key={label}
              label={label}
              icon={icon}
              color="brand"
              onPress={() => changeText(label)}
            />
          ))}
        </View>
      )}
      <Button label={t('favorites.label.save')} onPress={submitText} />
    </>
  );
}
