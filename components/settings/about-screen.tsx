import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useStore } from 'zustand';
import appIcon from '@/assets/images/icon-small.png';
import { Card } from '@/components/ui/card';
import { Screen, ScreenScrollView, StackHeader } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { ParagraphRow } from './paragraph-row';

export function AboutScreen(): ReactNode {
  const stores = useAppStores();
  const { t } = useLocalizer();
  const network = useStore(stores.network, (state) => state.network);
  const values = { network: network.name, host: new URL(network.discoveryUrl).host };

  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScreenScrollView>
        <View className="items-center gap-1 py-6">
          <Image source={appIcon} style={{ width: 88, height: 88, borderRadius: 20 }} />
          <Text variant="heading" className="mt-3 text-center">
            {t('settings.about.version', { version: stores.services.deviceInfo.appVersion })}
          </Text>
          <Text color="textMuted" className="text-center">
            {t('settings.about.purpose')}
          </Text>
        </View>
        <Card>
          <ParagraphRow
            icon="info"
            color="brand"
            title={t('settings.about.tagline')}
            body={t('settings.about.independence', values)}
          />
          <ParagraphRow
            icon="cell-tower"
            color="ebike"
            title={t('settings.about.source.title')}
            body={t('settings.about.source.body', values)}
          />
          <ParagraphRow
            icon="key"
            color="dock"
            title={t('settings.about.unlocking.title')}
            body={t('settings.about.unlocking.body', values)}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
