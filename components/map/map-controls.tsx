import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { RotatingView } from '@/components/position/rotating-view';
import { useLocationRequest } from '@/components/position/use-location-request';
import { FloatingCard } from '@/components/ui/floating-card';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/theme';
import { useAppStores } from '@/hooks/use-app-stores';
import { useLocalizer } from '@/hooks/use-localizer';
import { usePalette } from '@/hooks/use-palette';
import { useForegroundAccess } from '@/hooks/use-rider-state';
import { isRotated } from '@/lib/camera/camera-geometry';
import type { CameraMode } from '@/lib/camera/camera-store';

const RECENTER_APPEARANCES: Record<
  CameraMode | 'unavailable',
  { icon: IconName; color: ColorName }
> = {
  free: { icon: 'my-location', color: 'text' },
  northUp: { icon: 'near-me', color: 'position' },
  headingUp: { icon: 'explore', color: 'position' },
  unavailable: { icon: 'near-me-disabled', color: 'textMuted' },
};

/** In a shorter window the buttons form a row, which leaves the height to the banners. */
const MIN_COLUMN_WINDOW_HEIGHT = 700;

/** The round map buttons. The optional compass precedes `children`, so toggling it moves none. */
export function MapControls({ children }: { children?: ReactNode }): ReactNode {
  const isMapRotated = useStore(useAppStores().camera, ({ camera }) =>
    isRotated(camera.headingDeg),
  );
  const isColumn = useWindowDimensions().height >= MIN_COLUMN_WINDOW_HEIGHT;
  return (
    <View
      pointerEvents="box-none"
      className={`gap-2 self-end pr-1 ${isColumn ? 'flex-col' : 'flex-row'}`}
    >
      {isMapRotated && <CompassButton />}
      {children}
      <RecenterButton />
    </View>
  );
}

function RecenterButton(): ReactNode {
  const { camera, position, toasts, services } = useAppStores();
  const { t } = useLocalizer();
  const access = useForegroundAccess();
  const mode = useStore(camera, (state) => state.mode);
  const { requestLocation, settingsSheet } = useLocationRequest();
  const status = access === 'denied' || access === 'servicesOff' ? 'unavailable' : mode;

  function handlePress(): void {
    services.haptics.playSelection();
    camera.recenter();
    if (access !== 'granted') void requestLocation();
    else if (!position.getState().position) {
      toasts.showToast({ message: t('position.locating.title') });
    }
  }

  return (
    <>
      <IconButton
        variant="floating"
        {...RECENTER_APPEARANCES[status]}
        label={t(`position.recenter.${status}`)}
        onPress={handlePress}
      />
      {settingsSheet}
    </>
  );
}

function CompassButton(): ReactNode {
  const { camera } = useAppStores();
  const { t } = useLocalizer();
  const palette = usePalette();
  const getNorthAngleDeg = useCallback(() => -camera.getState().camera.headingDeg, [camera]);

  return (
    <Touchable label={t('position.restoreNorth')} onPress={camera.restoreNorth}>
      <FloatingCard className="h-12 w-12 items-center justify-center rounded-full">
        <RotatingView getAngleDeg={getNorthAngleDeg} subscribe={camera.subscribe}>
          <Svg width={28} height={28} viewBox="-14 -14 28 28">
            <Path d="M0 -13L5 0H-5Z" fill={palette.danger} />
            <Path d="M0 13L5 0H-5Z" fill={palette.stale} opacity={0.55} />
          </Svg>
        </RotatingView>
      </FloatingCard>
    </Touchable>
  );
}
