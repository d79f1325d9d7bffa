import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconRow } from '@/components/ui/icon-row';
import { Notice } from '@/components/ui/notice';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';

/** Explains background location before the system asks, and shows which permissions are missing. */
export function DisclosureSheet({
  onAnswer,
}: {
  onAnswer: (isAccepted: boolean) => void;
}): ReactNode {
  const { permissions, services } = useAppStores();
  const { t } = useLocalizer();
  const statuses = useStore(permissions);
  const decline = (): void => onAnswer(false);

  const steps = [
    { kind: 'foreground', icon: 'my-location', hint: t('arrival.disclosure.foreground.hint') },
    {
      kind: 'background',
      icon: 'directions-bike',
      hint: t(`arrival.disclosure.background.${services.deviceInfo.os}`),
    },
    {
      kind: 'notifications',
      icon: 'notifications-active',
      hint: t('arrival.disclosure.notifications.hint'),
    },
  ] as const;

  return (
    <Sheet onClose={decline}>
      <SheetHeader title={t('arrival.disclosure.title')} onClose={decline} />
      <Text color="textMuted" className="px-1">
        {t('arrival.disclosure.message')}
      </Text>
      <Card>
        {steps.map(({ kind, icon, hint }) => {
          const isGranted = statuses[kind] === 'granted';
          return (
            <IconRow
              key={kind}
              icon={icon}
              iconColor={isGranted ? 'brand' : 'dock'}
              title={t(`arrival.disclosure.${kind}.title`)}
              subtitle={isGranted ? t('arrival.disclosure.allowed') : hint}
              trailing={isGranted && <Icon name="check-circle" color="brand" />}
            />
          );
        })}
      </Card>
      <Notice icon="lock-outline" color="textMuted" message={t('arrival.disclosure.privacy')} />
      <ButtonRow>
        <Button
          variant="secondary"
          className="shrink grow"
          label={t('common.notNow')}
          onPress={decline}
        />
        <Button
          className="shrink grow"
          label={t('arrival.disclosure.continue')}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </Sheet>
  );
}
