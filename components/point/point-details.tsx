import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StartWatchSection } from '@/components/arrival/start-watch-section';
import { SavedAddressButtons } from '@/components/favorites/saved-address-buttons';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Notice } from '@/components/ui/notice';
import { SheetHeader } from '@/components/ui/sheet';
import { useDistanceOrigin } from '@/hooks/use-distance-origin';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePointAddress } from '@/hooks/use-point-address';
import { useSavedAddressAt } from '@/hooks/use-saved-addresses';
import { getKnownAddress } from '@/lib/favorites/saved-address-store';
import { formatCoordinates, getDistanceM, type GeoPoint } from '@/lib/geo/geo-point';
import type { Address } from '@/lib/geocoding/address-lookup';
import { buildListRoute } from '@/lib/routes';
import { NearbyDocks } from './nearby-docks';

interface PointDetailsProps {
  point: GeoPoint;
  knownAddress: Address | null;
  onClose: () => void;
}

/** The content of Point Sheet. */
export function PointDetails({ point, knownAddress, onClose }: PointDetailsProps): ReactNode {
  const { t } = useLocalizer();
  const origin = useDistanceOrigin();
  const savedAddress = useSavedAddressAt(point);
  const storedAddress = savedAddress && getKnownAddress(savedAddress);
  const { status, address, retry } = usePointAddress(point, knownAddress ?? storedAddress);

  const title = savedAddress?.label ?? address?.title ?? t('map.pin');
  const distance = origin.formatDistance(getDistanceM(origin.point, point));

  function getLocationText(): string | null {
    if (status === 'loading') return t('map.point.findingAddress');
    if (!address) return formatCoordinates(point);
    return savedAddress ? address.title : address.locality;
  }

  const subtitleParts = [
    getLocationText(),
    origin.kind === 'rider' && t('map.point.away', { distance }),
  ];

  return (
    <>
      <SheetHeader
        title={title}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        onClose={onClose}
      />
      {status === 'failed' && (
        <Notice
          icon="location-off"
          message={t('map.point.addressFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <NearbyDocks point={point} />
      <ButtonRow>
        <SavedAddressButtons point={point} address={address} />
        <Button
          variant="secondary"
          icon="format-list-bulleted"
          className="shrink grow"
          label={t('map.point.allStations')}
          onPress={() => router.navigate(buildListRoute(point, title))}
        />
      </ButtonRow>
      <StartWatchSection destination={{ ...point, label: title }} />
    </>
  );
}
