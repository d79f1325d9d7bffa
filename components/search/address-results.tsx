import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconRow } from '@/components/ui/icon-row';
import { Section } from '@/components/ui/section';
import { Skeleton, SkeletonShape } from '@/components/ui/skeleton';
import { useAppStores } from '@/hooks/use-app-stores';
import { useCityName } from '@/hooks/use-city-name';
import { useDistanceOrigin } from '@/hooks/use-distance-origin';
import { useLocalizer } from '@/hooks/use-localizer';
import { formatCoordinates, getDistanceM } from '@/lib/geo/geo-point';
import type { AddressMatch } from '@/lib/geocoding/address-lookup';
import type { SearchSession } from '@/lib/search/search-session';

interface AddressResultsProps {
  session: SearchSession;
  onSelect: (match: AddressMatch) => void;
}

export function AddressResults({ session, onSelect }: AddressResultsProps): ReactNode {
  const { t } = useLocalizer();
  const search = useStore(session, (state) => state.addressSearch);
  if (search.status === 'idle') return null;

  return (
    <Section title={t('search.addresses.title')}>
      {search.status === 'loading' && <AddressSkeleton />}
      {search.status === 'complete' && <AddressRows matches={search.matches} onSelect={onSelect} />}
      {search.status === 'needsPermission' && <PermissionBanner />}
      {search.status === 'offline' && (
        <Banner
          isFloating={false}
          icon="cloud-off"
          color="caution"
          title={t('search.addresses.offline.title')}
          message={t('search.addresses.offline.message')}
        />
      )}
      {search.status === 'failed' && (
        <Banner
          isFloating={false}
          icon="error-outline"
          color="danger"
          title={t('search.addresses.failed.title')}
          message={t('search.addresses.failed.message')}
          action={{ label: t('common.retry'), onPress: session.submitQuery }}
        />
      )}
    </Section>
  );
}

interface AddressRowsProps extends Pick<AddressResultsProps, 'onSelect'> {
  matches: AddressMatch[];
}

function AddressRows({ matches, onSelect }: AddressRowsProps): ReactNode {
  const { t } = useLocalizer();
  const origin = useDistanceOrigin();
  const city = useCityName();

  if (matches.length === 0) {
    return (
      <Banner
        isFloating={false}
        icon="wrong-location"
        color="textMuted"
        title={t('search.addresses.noMatch.title', { city })}
        message={t('search.addresses.noMatch.message')}
      />
    );
  }
  return (
    <Card>
      {matches.map((match) => {
        const distanceText = origin.formatDistance(getDistanceM(origin.point, match.point));
        return (
          <IconRow
            key={formatCoordinates(match.point)}
            icon="place"
            iconColor="brand"
            title={match.address.title}
            subtitle={[match.address.locality, distanceText].filter(Boolean).join(' · ')}
            onPress={() => onSelect(match)}
          />
        );
      })}
    </Card>
  );
}

function AddressSkeleton(): ReactNode {
  return (
    <Card>
      <Skeleton>
        <View className="min-h-[60px] flex-row items-center gap-3 px-3.5">
          <SkeletonShape className="h-9 w-9" />
          <View className="flex-1 gap-2">
            <SkeletonShape className="h-4 w-2/3" />
            <SkeletonShape className="h-3 w-2/5" />
          </View>
        </View>
      </Skeleton>
    </Card>
  );
}

function PermissionBanner(): ReactNode {
  const { permissions, services } = useAppStores();
  const { t } = useLocalizer();
  const canPrompt = useStore(permissions, (state) => state.foreground === 'undetermined');

  return (
    <Banner
      isFloating={false}
      icon="location-off"
      color="caution"
      title={t('search.addresses.permission.title')}
      message={t('search.addresses.permission.message')}
      action={
        canPrompt
          ? {
              label: t('search.addresses.permission.allow'),
              onPress: () => permissions.request('foreground'),
            }
          : { label: t('common.openSettings'), onPress: services.externalApps.openSystemSettings }
      }
    />
  );
}
