import type { ReactNode } from 'react';
import { useLocalizer } from '@/hooks/use-localizer';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Sheet, SheetHeader } from './sheet';
import { Text } from './text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <Text color="textMuted" className="px-1 pb-2">
        {message}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          className="shrink grow"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          className="shrink grow"
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
