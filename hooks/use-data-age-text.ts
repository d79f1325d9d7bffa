import { useLocalizer } from './use-localizer';
import { useStationState } from './use-stations';

/** Returns "Updated just now" or "Updated 12 min ago"; undefined without data. */
export function useDataAgeText(): string | undefined {
  const { t, formatAge } = useLocalizer();
  const ageMinutes = useStationState((state) =>
    state.updatedAt === null ? null : state.ageMinutes,
  );
  return ageMinutes === null ? undefined : t('stations.updated', { age: formatAge(ageMinutes) });
}
