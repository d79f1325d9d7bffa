import { useAppStores } from './use-app-stores';
import { useLocalizer } from './use-localizer';
import { useStationState } from './use-stations';

interface RefreshAction {
  label: string;
  onPress: () => void;
  isBusy: boolean;
}

/** Returns the Retry action of a `Banner` or an `EmptyState` about station data. */
export function useRefreshAction(): RefreshAction {
  const { stations } = useAppStores();
  const { t } = useLocalizer();
  const isBusy = useStationState((state) => state.isRefreshing);
  return { label: t('common.retry'), onPress: stations.refresh, isBusy };
}
