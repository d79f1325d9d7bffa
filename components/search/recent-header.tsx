import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';

export function RecentHeader({ canClear }: { canClear: boolean }): ReactNode {
  const { t } = useLocalizer();
  return <Section title={t('search.recent.title')} action={canClear && <ClearAllButton />} />;
}

function ClearAllButton(): ReactNode {
  const { searchHistory } = useAppStores();
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function clearHistory(): void {
    setIsConfirming(false);
    searchHistory.clearEntries();
  }

  return (
    <>
      <Touchable
        label={t('search.recent.clearAll')}
        className="min-h-12 min-w-12 justify-end pb-4"
        onPress={openConfirmation}
      >
        <Text variant="label" color="brand">
          {t('search.recent.clearAll')}
        </Text>
      </Touchable>
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('search.recent.confirmation.title')}
          message={t('search.recent.confirmation.message')}
          confirmLabel={t('search.recent.confirmation.confirm')}
          onConfirm={clearHistory}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
