import { useState, type ReactNode } from 'react';
import { WatchBlockerNotice } from '@/components/arrival/watch-blocker-notice';
import { DirectionsSheet } from '@/components/directions/directions-sheet';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapMode } from '@/hooks/use-map-mode';
import { useWatchStarter } from '@/hooks/use-watch-starter';
import type { Destination } from '@/lib/directions/directions-links';

export function StationActions({ destination }: { destination: Destination }): ReactNode {
  const { t } = useLocalizer();
  const mode = useMapMode();
  const { blocker, isStarting, startWatch } = useWatchStarter();
  const [isChooserOpen, setIsChooserOpen] = useState(false);

  return (
    <>
      <WatchBlockerNotice />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="notifications-active"
          className="shrink grow"
          label={t('stations.sheet.monitorRoute')}
          isDisabled={blocker !== null}
          isBusy={isStarting}
          onPress={() => startWatch(destination)}
        />
        <Button
          icon="directions"
          className="shrink grow"
          label={t('stations.sheet.directions')}
          onPress={() => setIsChooserOpen(true)}
        />
      </ButtonRow>
      {isChooserOpen && (
        <DirectionsSheet
          destination={destination}
          initialMode={mode === 'docks' ? 'cycling' : 'walking'}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </>
  );
}
