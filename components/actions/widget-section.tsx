import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TintedView } from '@/components/ui/tinted-view';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { HomeScreenIllustration } from './home-screen-illustration';

const STEP_KEYS = ['edit', 'find', 'add'] as const;

export function WidgetSection(): ReactNode {
  const { os } = useAppStores().services.deviceInfo;
  const { t } = useLocalizer();

  return (
    <Section title={t('actions.settings.widget.title')}>
      <Card>
        <HomeScreenIllustration />
        <View role="list" className="gap-3 p-3.5">
          {STEP_KEYS.map((key, index) => (
            <View key={key} role="listitem" accessible className="flex-row items-center gap-3">
              <TintedView
                color="brand"
                className="min-h-7 min-w-7 items-center justify-center rounded-full px-2"
              >
                <Text variant="label" color="brand">
                  {index + 1}
                </Text>
              </TintedView>
              <Text className="flex-1">{t(`actions.settings.widget.${os}.${key}`)}</Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
