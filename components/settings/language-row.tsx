import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { IconRow } from '@/components/ui/icon-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSetting } from '@/hooks/use-setting';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/languages';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageRow(): ReactNode {
  const { t } = useLocalizer();
  const [language, setLanguage] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = { system: t('settings.region.systemLanguage'), ...LANGUAGE_NAMES };
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <IconRow
        icon="translate"
        iconColor="ebike"
        title={t('settings.region.language')}
        value={names[language]}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={closeSheet}>
          <SheetHeader title={t('settings.region.language')} onClose={closeSheet} />
          <Card>
            {CHOICES.map((choice) => (
              <OptionRow
                key={choice}
                label={names[choice]}
                isChecked={choice === language}
                onPress={() => {
                  setLanguage(choice);
                  closeSheet();
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
