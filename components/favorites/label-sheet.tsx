import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useLocalizer } from '@/hooks/use-localizer';
import { normalizeLabel, type LabelError } from '@/lib/favorites/label';
import { LabelForm, type LabelFormProps } from './label-form';

interface LabelSheetProps extends Omit<LabelFormProps, 'initialText' | 'onChangeText'> {
  title: string;
  subtitle: string;
  /** The stored label, or an empty string. */
  currentLabel: string;
  /** Must unmount the sheet. It is also called after a successful `onSubmit`. */
  onClose: () => void;
}

/** Edits one label, and asks before it discards typed text. */
export function LabelSheet({
  title,
  subtitle,
  currentLabel,
  onSubmit,
  onClose,
  ...formProps
}: LabelSheetProps): ReactNode {
  const { t } = useLocalizer();
  const [draftText, setDraftText] = useState(currentLabel);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (normalizeLabel(draftText) === currentLabel) onClose();
    else setIsConfirmingDiscard(true);
  }

  function submitText(text: string): LabelError | null {
    const error = onSubmit(text);
    if (!error) onClose();
    return error;
  }

  // A swipe has already moved the sheet off screen, so the confirmation replaces it.
  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        title={t('favorites.discard.title')}
        message={t('favorites.discard.message')}
        confirmLabel={t('favorites.discard.confirm')}
        cancelLabel={t('favorites.discard.cancel')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <Sheet onClose={requestClose}>
      <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
      <LabelForm
        initialText={draftText}
        onChangeText={setDraftText}
        onSubmit={submitText}
        {...formProps}
      />
    </Sheet>
  );
}
