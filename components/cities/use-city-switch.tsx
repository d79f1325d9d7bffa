import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import type { Network } from '@/constants/networks';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActiveWatch } from '@/hooks/use-watch';
import { getCityName } from '@/lib/networks/city-name';

interface CitySwitch {
  /** Selects `network`, after a confirmation when that would cancel a monitored route. */
  requestSwitch(network: Network): void;
  /** The caller renders this; it is null until a confirmation is needed. */
  confirmationSheet: ReactNode;
}

export function useCitySwitch(onSwitched?: () => void): CitySwitch {
  const { network: networkStore } = useAppStores();
  const { t, language } = useLocalizer();
  const watch = useActiveWatch();
  const [pendingNetwork, setPendingNetwork] = useState<Network | null>(null);

  // The arrival controller cancels its watch when the network changes.
  function switchNetwork(network: Network): void {
    setPendingNetwork(null);
    networkStore.selectNetwork(network);
    onSwitched?.();
  }

  function requestSwitch(network: Network): void {
    if (watch && network !== networkStore.getState().network) setPendingNetwork(network);
    else switchNetwork(network);
  }

  const confirmationSheet = pendingNetwork && watch && (
    <ConfirmationSheet
      title={t('cities.confirm.title', { city: getCityName(pendingNetwork, language) })}
      message={t('cities.confirm.message', { destination: watch.label })}
      cancelLabel={t('cities.confirm.keepRoute')}
      confirmLabel={t('cities.confirm.switchCity')}
      isDestructive
      onConfirm={() => switchNetwork(pendingNetwork)}
      onClose={() => setPendingNetwork(null)}
    />
  );
  return { requestSwitch, confirmationSheet };
}
