import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScrollView, StackHeader } from '@/components/ui/screen';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useSpeech } from '@/hooks/use-speech';
import { SpokenText, SpokenTextSkeleton } from './spoken-text';

/** The result of "Get nearest stations" for callers that take no return value. */
export function NearestStationsScreen(): ReactNode {
  const { permissions } = useAppStores();
  const { t } = useLocalizer();
  const [requestCount, setRequestCount] = useState(0);
  const needsPermission = useStore(
    permissions,
    (state) => state.isLoaded && state.foreground !== 'granted',
  );

  return (
    <Screen>
      <StackHeader title={t('actions.nearest.title')} />
      <ScreenScrollView>
        <View className="grow gap-3 pt-2">
          {needsPermission && <PermissionNotice />}
          <Answer
            key={`${requestCount}-${needsPermission}`}
            onRefresh={() => setRequestCount(requestCount + 1)}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function PermissionNotice(): ReactNode {
  const { permissions, services } = useAppStores();
  const { t } = useLocalizer();
  const isDenied = useStore(permissions, (state) => state.foreground === 'denied');
  const action = isDenied
    ? { label: t('common.openSettings'), onPress: services.externalApps.openSystemSettings }
    : { label: t('actions.nearest.allow'), onPress: () => permissions.request('foreground') };
  return <Notice icon="location-off" message={t('actions.nearest.locationOff')} action={action} />;
}

/** Requests the text once per mount, and speaks it on arrival. */
function Answer({ onRefresh }: { onRefresh: () => void }): ReactNode {
  const { widgets, services } = useAppStores();
  const { t } = useLocalizer();
  const { status, speakText, stopSpeech } = useSpeech();
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    let isMounted = true;
    void widgets.getNearestStationsText().then((nextText) => {
      if (!isMounted) return;
      setText(nextText);
      void speakText(nextText);
    });
    return () => {
      isMounted = false;
    };
  }, [widgets, speakText]);

  if (text === null) {
    return (
      <Card>
        <SpokenTextSkeleton />
      </Card>
    );
  }

  const isSpeaking = status === 'speaking';
  return (
    <>
      <SpokenText text={text} isSpeaking={isSpeaking} onRefresh={onRefresh} />
      {status === 'failed' && (
        <Notice icon="volume-off" message={t('actions.nearest.speechFailed')} />
      )}
      <View className="grow justify-end">
        <ButtonRow>
          <Button
            variant="secondary"
            className="shrink grow"
            icon={isSpeaking ? 'stop' : 'volume-up'}
            label={t(isSpeaking ? 'actions.nearest.stop' : 'actions.nearest.speak')}
            onPress={isSpeaking ? stopSpeech : () => speakText(text)}
          />
          <Button
            className="shrink grow"
            icon="share"
            label={t('common.share')}
            onPress={() => services.externalApps.shareText(text)}
          />
        </ButtonRow>
      </View>
    </>
  );
}
