import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { StationCardSkeleton } from '@/components/stations/station-card-skeleton';
import { StationRow } from '@/components/stations/station-row';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScrollView, StackHeader } from '@/components/ui/screen';
import { Skeleton, SkeletonShape } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { TintedView } from '@/components/ui/tinted-view';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapNavigation } from '@/hooks/use-map-navigation';
import { useSpeech } from '@/hooks/use-speech';
import {
  buildNearestStationsAnswer,
  type NearestStationsAnswer,
} from '@/lib/actions/nearest-stations-answer';
import { AnswerProblemState } from './answer-problem-state';

/** The result of "Get nearest stations" for callers that take no return value. */
export function NearestStationsScreen(): ReactNode {
  const { permissions } = useAppStores();
  const { t } = useLocalizer();
  const [retryCount, setRetryCount] = useState(0);
  const isLocationBlocked = useStore(
    permissions,
    ({ isLoaded, foreground, areServicesEnabled }) =>
      isLoaded && (foreground !== 'granted' || !areServicesEnabled),
  );

  return (
    <Screen>
      <StackHeader title={t('widgets.gallery.name')} />
      <Answer
        key={`${retryCount}-${isLocationBlocked}`}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </Screen>
  );
}

/** Requests the answer once per mount, and speaks it on arrival. */
function Answer({ onRetry }: { onRetry: () => void }): ReactNode {
  const { widgets, locale, services } = useAppStores();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { status, speakText, stopSpeech } = useSpeech();
  const [answer, setAnswer] = useState<NearestStationsAnswer | null>(null);

  useEffect(() => {
    let isMounted = true;
    void widgets.refreshSnapshot().then((snapshot) => {
      if (!isMounted) return;
      const now = services.clock.getNow();
      const nextAnswer = buildNearestStationsAnswer(snapshot, now, locale.getState().t);
      setAnswer(nextAnswer);
      void speakText(nextAnswer.text);
    });
    return () => {
      isMounted = false;
    };
  }, [widgets, locale, services, speakText]);

  if (!answer || answer.problem) {
    return (
      <ScreenScrollView>
        {answer?.problem ? (
          <AnswerProblemState problem={answer.problem} onRetry={onRetry} />
        ) : (
          <AnswerSkeleton />
        )}
      </ScreenScrollView>
    );
  }

  const isSpeaking = status === 'speaking';
  return (
    <>
      <ScreenScrollView>
        <View className="gap-3 pt-2">
          {status === 'failed' && (
            <Notice icon="volume-off" message={t('actions.nearest.speechFailed')} />
          )}
          <StationCard stations={answer.stations} />
          <Transcript text={answer.text} isSpeaking={isSpeaking} />
        </View>
      </ScreenScrollView>
      <View
        className="border-t border-separator px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <ButtonRow>
          <Button
            variant="secondary"
            className="shrink grow"
            icon={isSpeaking ? 'stop' : 'volume-up'}
            label={t(isSpeaking ? 'actions.nearest.stop' : 'actions.nearest.speak')}
            onPress={isSpeaking ? stopSpeech : () => speakText(answer.text)}
          />
          <Button
            className="shrink grow"
            icon="share"
            label={t('common.share')}
            onPress={() => services.externalApps.shareText(answer.text)}
          />
        </ButtonRow>
      </View>
    </>
  );
}

function StationCard({ stations: rows }: Pick<NearestStationsAnswer, 'stations'>): ReactNode {
  const { stations } = useAppStores();
  const { showStation } = useMapNavigation();

  function openStation(stationId: string): void {
    const station = stations.getState().stationsById.get(stationId);
    if (station) showStation(station);
  }

  return (
    <Card>
      {rows.map((row) => (
        <StationRow key={row.stationId} {...row} onPress={openStation} />
      ))}
    </Card>
  );
}

function Transcript({ text, isSpeaking }: { text: string; isSpeaking: boolean }): ReactNode {
  return (
    <TintedView color="brand" className="flex-row gap-3 rounded-card p-4">
      <Icon name={isSpeaking ? 'graphic-eq' : 'format-quote'} color="brand" />
      <View className="flex-1 gap-2">
        {text.split('\n').map((line, index) => (
          <Text key={index} selectable className={index === 0 ? 'font-semibold' : ''}>
            {line}
          </Text>
        ))}
      </View>
    </TintedView>
  );
}

function AnswerSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 pt-2">
        <StationCardSkeleton rowCount={3} />
        <SkeletonShape className="h-[200px]" />
      </View>
    </Skeleton>
  );
}
