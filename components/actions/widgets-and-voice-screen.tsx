import type { ReactNode } from 'react';
import { Screen, ScreenScrollView, StackHeader } from '@/components/ui/screen';
import { useLocalizer } from '@/hooks/use-localizer';
import { VoiceSection } from './voice-section';
import { WidgetSection } from './widget-section';

export function WidgetsAndVoiceScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen>
      <StackHeader title={t('actions.settings.title')} />
      <ScreenScrollView>
        <WidgetSection />
        <VoiceSection />
      </ScreenScrollView>
    </Screen>
  );
}
