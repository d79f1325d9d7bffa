import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FloatingCard } from '@/components/ui/floating-card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';

/** Explains the location permission before the system's first prompt. */
export function LocationIntroPanel(): ReactNode {
  const { permissions, position, camera } = useAppStores();
  const { t } = useLocalizer();

  function requestPermission(): void {
    camera.recenter();
    void permissions.request('foreground');
  }

  return (
    <FloatingCard className="gap-3 rounded-card p-4">
      <View className="flex-row items-center gap-3">
        <IconTile name="near-me" color="position" />
        <Text role="heading" variant="row" className="flex-1">
          {t('position.intro.title')}
        </Text>
      </View>
      <Text color="textMuted">{t('position.intro.message')}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          className="shrink grow"
          label={t('common.notNow')}
          onPress={() => position.dismissHint('intro')}
        />
        <Button
          className="shrink grow"
          label={t('position.intro.continue')}
          onPress={requestPermission}
        />
      </ButtonRow>
    </FloatingCard>
  );
}
