import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/banner';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsLocationIntroVisible } from '@/hooks/use-location-hints';
import { useForegroundAccess } from '@/hooks/use-rider-state';
import { getCityName } from '@/lib/networks/city-name';
import { useCitySwitch } from './use-city-switch';

/** Offers the city that the rider is in, or names the default city until one is chosen. */
export function CityBanner(): ReactNode {
  const { network: networkStore, position } = useAppStores();
  const { network, offeredNetwork, hasDefaultCityNotice } = useStore(networkStore);
  const { t, language } = useLocalizer();
  const { requestSwitch, confirmationSheet } = useCitySwitch();
  const access = useForegroundAccess();
  const isIntroVisible = useIsLocationIntroVisible();
  const isLocating = useStore(position, (state) => state.isLocating);
  // A position that is about to arrive chooses the city, so the notice would only flash.
  const isPositionImminent =
    access === 'loading' || isIntroVisible || (access === 'granted' && !isLocating);

  if (offeredNetwork) {
    const city = getCityName(offeredNetwork, language);
    return (
      <>
        <Banner
          icon="location-city"
          color="brand"
          title={t('cities.offer.title', { city })}
          message={t('cities.offer.message', { network: offeredNetwork.name })}
          action={{
            label: t('cities.offer.switch'),
            spokenLabel: t('cities.offer.switchTo', { city }),
            onPress: () => requestSwitch(offeredNetwork),
          }}
          onDismiss={networkStore.dismissOffer}
        />
        {confirmationSheet}
      </>
    );
  }

  if (!hasDefaultCityNotice || isPositionImminent) return null;
  return (
    <Banner
      icon="location-city"
      color="brand"
      title={t('cities.notice.title', { city: getCityName(network, language) })}
      message={network.name}
      action={{
        label: t('cities.notice.change'),
        spokenLabel: t('cities.notice.changeCity'),
        onPress: () => router.push('/cities'),
      }}
      onDismiss={networkStore.dismissNotice}
    />
  );
}
