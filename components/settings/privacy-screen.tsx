import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScrollView, StackHeader } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { ParagraphRow } from './paragraph-row';

const SECTIONS = [
  {
    name: 'stored',
    color: 'brand',
    topics: [
      { name: 'records', icon: 'star' },
      { name: 'position', icon: 'near-me' },
      { name: 'diagnostics', icon: 'receipt-long' },
    ],
  },
  {
    name: 'sent',
    color: 'ebike',
    topics: [
      { name: 'feed', icon: 'cell-tower' },
      { name: 'map', icon: 'map' },
      { name: 'directions', icon: 'directions' },
      { name: 'voice', icon: 'mic' },
    ],
  },
] as const;

const MAP_PROVIDERS = { ios: 'Apple', android: 'Google' };

export function PrivacyScreen(): ReactNode {
  const { os } = useAppStores().services.deviceInfo;
  const { t } = useLocalizer();

  return (
    <Screen>
      <StackHeader title={t('settings.privacy.title')} />
      <ScreenScrollView>
        <Text className="px-1 pt-2">{t('settings.privacy.summary')}</Text>
        {SECTIONS.map(({ name, color, topics }) => (
          <Section key={name} title={t(`settings.privacy.${name}`)}>
            <Card>
              {topics.map((topic) => (
                <ParagraphRow
                  key={topic.name}
                  icon={topic.icon}
                  color={color}
                  title={t(`settings.privacy.${topic.name}.title`)}
                  body={t(`settings.privacy.${topic.name}.body`, { provider: MAP_PROVIDERS[os] })}
                />
              ))}
            </Card>
          </Section>
        ))}
        {os === 'android' && (
          <Section title={t('settings.widget.title')}>
            <Notice icon="widgets" message={t('settings.privacy.widgetImage')} />
          </Section>
        )}
        <Section title={t('settings.privacy.backup.section')}>
          <Card>
            <ParagraphRow
              icon="cloud-off"
              color="dock"
              title={t('settings.privacy.backup.title')}
              body={t(`settings.privacy.backup.${os}`)}
            />
          </Card>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
