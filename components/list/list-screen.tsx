import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/stations/offline-banner';
import { StationDetails } from '@/components/stations/station-details';
import { Chip } from '@/components/ui/chip';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { COUNT_APPEARANCE } from '@/constants/count-appearance';
import { useDataAgeText } from '@/hooks/use-data-age-text';
import { useDistanceOrigin } from '@/hooks/use-distance-origin';
import { useLocalizer } from '@/hooks/use-localizer';
import { useRiderSensors } from '@/hooks/use-rider-sensors';
import { useAvailableCountKinds } from '@/hooks/use-stations';
import { parseListParams } from '@/lib/routes';
import type { CountKind } from '@/lib/stations/station';
import { StationList } from './station-list';

export function ListScreen(): ReactNode {
  const { t, formatDistance } = useLocalizer();
  const chosenPoint = parseListParams(useLocalSearchParams());
  const origin = useDistanceOrigin();
  const dataAgeText = useDataAgeText();
  const countKinds = useAvailableCountKinds();
  const [filters, setFilters] = useState<CountKind[]>([]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  useRiderSensors();

  const title = chosenPoint
    ? t('stations.list.title.point', { label: chosenPoint.label })
    : t(`stations.list.title.${origin.kind}`);
  const closeSheet = (): void => setSelectedId(null);

  function toggleFilter(kind: CountKind): void {
    setFilters(
      filters.includes(kind) ? filters.filter((other) => other !== kind) : [...filters, kind],
    );
  }

  return (
    <Screen>
      <StackHeader title={title} subtitle={dataAgeText} />
      <StationList
        origin={chosenPoint ?? origin.point}
        formatDistance={chosenPoint ? formatDistance : origin.formatDistance}
        hasArrows={!chosenPoint && origin.kind === 'rider' && !origin.isApproximate}
        filters={filters}
        header={
          <View className="gap-1 pb-2">
            <View className="flex-row flex-wrap gap-x-2">
              {countKinds.map((kind) => (
                <Chip
                  key={kind}
                  {...COUNT_APPEARANCE[kind]}
                  label={t(`stations.list.filter.${kind}`)}
                  isChecked={filters.includes(kind)}
                  onPress={() => toggleFilter(kind)}
                />
              ))}
            </View>
            <OfflineBanner isFloating={false} />
          </View>
        }
        onClearFilters={() => setFilters([])}
        onSelectStation={setSelectedId}
      />
      {selectedId !== null && (
        <Sheet onClose={closeSheet}>
          <StationDetails
            key={selectedId}
            stationId={selectedId}
            onSelectStation={(station) => setSelectedId(station.id)}
            onClose={closeSheet}
          />
        </Sheet>
      )}
    </Screen>
  );
}
