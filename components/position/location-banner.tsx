import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useCityName } from '@/hooks/use-city-name';
import { useLocalizer } from '@/hooks/use-localizer';
import { useCanShowHint } from '@/hooks/use-location-hints';
import { useIsOutsideServiceArea, useForegroundAccess } from '@/hooks/use-rider-state';
import { useLocationRequest } from './use-location-request';

/** Shows the location problem with the highest priority. Renders nothing without one. */
export function LocationBanner(): ReactNode {
  const { position, permissions, services } = useAppStores();
  const { t } = useLocalizer();
  const access = useForegroundAccess();
  const isOutsideServiceArea = useIsOutsideServiceArea();
  const isLocating = useStore(position, (state) => state.isLocating);
  const isStale = useStore(position, (state) => state.isStale);
  const isPrecise = useStore(permissions, (state) => state.isPrecise);
  const needsCalibration = useStore(position.heading, (state) => state.needsCalibration);
  const canShowApproximateHint = useCanShowHint('approximate');
  const canShowCalibrationHint = useCanShowHint('calibration');

  if (access === 'servicesOff') return <ServicesOffBanner />;
  if (access !== 'granted') return null;
  if (isLocating) {
    return (
      <Banner
        icon="location-searching"
        color="position"
        title={t('position.locating.title')}
        message={t(isStale ? 'position.locating.staleFix' : 'position.locating.noFix')}
      />
    );
  }
  if (isOutsideServiceArea) return <OutsideServiceAreaBanner />;
  if (!isPrecise && canShowApproximateHint) {
    return (
      <Banner
        icon="blur-on"
        color="position"
        title={t('position.approximate.title')}
        action={{
          label: t('position.approximate.action'),
          spokenLabel: t('common.openSettings'),
          onPress: services.externalApps.openSystemSettings,
        }}
        onDismiss={() => position.dismissHint('approximate')}
      />
    );
  }
  if (needsCalibration && canShowCalibrationHint) {
    return (
      <Banner
        icon="all-inclusive"
        color="position"
        title={t('position.calibration.title')}
        message={t('position.calibration.message')}
        onDismiss={() => position.dismissHint('calibration')}
      />
    );
  }
  return null;
}

function ServicesOffBanner(): ReactNode {
  const { t } = useLocalizer();
  const { requestLocation, settingsSheet } = useLocationRequest();

  return (
    <>
      <Banner
        icon="location-off"
        color="caution"
        title={t('position.servicesOff.title')}
        action={{ label: t('position.servicesOff.action'), onPress: requestLocation }}
      />
      {settingsSheet}
    </>
  );
}

function OutsideServiceAreaBanner(): ReactNode {
  const { network, camera } = useAppStores();
  const { t } = useLocalizer();
  const city = useCityName();
  const hasCityOffer = useStore(network, (state) => state.offeredNetwork !== null);
  const isFollowing = useStore(camera, (state) => state.mode !== 'free');
  if (hasCityOffer) return null;

  return (
    <Banner
      icon="travel-explore"
      color="position"
      title={t('position.outside.title')}
      message={isFollowing ? undefined : t('position.outside.showingCity', { city })}
      action={
        isFollowing
          ? { label: t('position.outside.showCity', { city }), onPress: camera.showCity }
          : { label: t('position.outside.changeCity'), onPress: () => router.push('/cities') }
      }
    />
  );
}
