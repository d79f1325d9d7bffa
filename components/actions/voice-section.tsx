import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SAVE_ADDRESS_ROUTE } from '@/components/search/save-address-route';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { IconRow } from '@/components/ui/icon-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSavedAddresses } from '@/hooks/use-saved-addresses';
import { buildAddressLink, NEAREST_STATIONS_LINK } from '@/lib/actions/action-links';
import { formatVoicePhrase, VOICE_ACTIONS, type VoiceAction } from '@/lib/actions/voice-actions';
import type { SavedAddress } from '@/lib/favorites/saved-address-store';
import { VOICE_ACTION_APPEARANCE } from './voice-action-appearance';

/** Shows each voice phrase with one of the rider's labels, and shares the link behind it. */
export function VoiceSection(): ReactNode {
  const { os } = useAppStores().services.deviceInfo;
  const { t } = useLocalizer();
  const addresses = useSavedAddresses();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const address = addresses.find(({ id }) => id === selectedId) ?? addresses[0] ?? null;

  return (
    <Section title={t(`actions.settings.voice.${os}.title`)}>
      <View className="gap-2">
        {addresses.length > 1 && (
          <View className="-mt-1 flex-row flex-wrap gap-x-2">
            {addresses.map(({ id, label }) => (
              <Chip
                key={id}
                icon="place"
                color="brand"
                label={label}
                isChecked={id === address?.id}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </View>
        )}
        {!address && (
          <Notice
            icon="bookmark-border"
            color="brand"
            message={t('actions.settings.noAddresses')}
            action={{
              label: t('actions.saveAddress'),
              onPress: () => router.push(SAVE_ADDRESS_ROUTE),
            }}
          />
        )}
        <Card>
          {VOICE_ACTIONS.map((action) => (
            <PhraseRow key={action} action={action} address={address} />
          ))}
        </Card>
        <Text variant="secondary" color="textMuted" className="px-1">
          {t(`actions.settings.voice.${os}.note`)}
        </Text>
      </View>
    </Section>
  );
}

interface PhraseRowProps {
  action: VoiceAction;
  address: SavedAddress | null;
}

function PhraseRow({ action, address }: PhraseRowProps): ReactNode {
  const { deviceInfo, externalApps } = useAppStores().services;
  const { t } = useLocalizer();
  const { icon, color } = VOICE_ACTION_APPEARANCE[action];
  const label = address?.label ?? t('actions.settings.exampleLabel');
  const phrase = formatVoicePhrase(action, label, deviceInfo.os, t);
  const link =
    action === 'getNearestStations'
      ? NEAREST_STATIONS_LINK
      : address && buildAddressLink(action, address.id);

  return (
    <IconRow
      icon={icon}
      iconColor={color}
      title={t('actions.settings.quotedPhrase', { phrase })}
      subtitle={t(`actions.settings.descriptions.${action}`)}
      trailing={
        link && (
          <View className="-mx-2">
            <IconButton
              icon="link"
              variant="plain"
              color="textMuted"
              label={t('actions.settings.shareLink', { phrase })}
              onPress={() => externalApps.shareText(link)}
            />
          </View>
        )
      }
    />
  );
}
