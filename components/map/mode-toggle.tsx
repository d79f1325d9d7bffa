import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FloatingCard } from '@/components/ui/floating-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COUNT_APPEARANCE } from '@/constants/count-appearance';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { useMapMode, useMapModeChoice } from '@/hooks/use-map-mode';
import { usePalette } from '@/hooks/use-palette';
import { useStationState } from '@/hooks/use-stations';
import { listMapModes } from '@/lib/stations/map-modes';

export function ModeToggle(): ReactNode {
  const { services } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const selectedMode = useMapMode();
  const [, setMode] = useMapModeChoice();
  const modes = useStationState(listMapModes);

  return (
    <FloatingCard role="tablist" className="flex-row flex-wrap rounded-control px-0.5">
      {modes.map((mode) => {
        const isSelected = mode === selectedMode;
        const { icon, color } = COUNT_APPEARANCE[mode];
        const contentColor = isSelected ? 'textInverse' : 'textMuted';
        return (
          <Touchable
            key={mode}
            role="tab"
            label={t(`stations.mode.${mode}`)}
            aria-selected={isSelected}
            className="min-h-12 grow px-0.5 py-1"
            onPress={() => {
              services.haptics.playSelection();
              setMode(mode);
            }}
          >
            <View
              className="grow flex-row items-center justify-center gap-1 rounded-tile px-1"
              style={isSelected && { backgroundColor: palette[color] }}
            >
              <Icon name={icon} size={17} color={contentColor} />
              <Text variant="label" color={contentColor}>
                {t(`stations.mode.${mode}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </FloatingCard>
  );
}
