import { memo, type ReactNode } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

export const CONE_SIZE = 144;
const RADIUS = CONE_SIZE / 2;

/** A beam that points up from the center of a square of `CONE_SIZE`. */
export const HeadingCone = memo(function HeadingCone({
  spreadDeg,
}: {
  spreadDeg: number;
}): ReactNode {
  const color = usePalette().position;
  const halfSpread = (spreadDeg * Math.PI) / 360;
  const edgeX = RADIUS * Math.sin(halfSpread);
  const edgeY = -RADIUS * Math.cos(halfSpread);

  return (
    <Svg
      testID={`heading-cone-${spreadDeg}`}
      width={CONE_SIZE}
      height={CONE_SIZE}
      viewBox={`${-RADIUS} ${-RADIUS} ${CONE_SIZE} ${CONE_SIZE}`}
    >
      <Defs>
        <RadialGradient id="beam" gradientUnits="userSpaceOnUse" cx={0} cy={0} r={RADIUS}>
          <Stop offset={0.1} stopColor={color} stopOpacity={0.75} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path
        d={`M0 0L${-edgeX} ${edgeY}A${RADIUS} ${RADIUS} 0 0 1 ${edgeX} ${edgeY}Z`}
        fill="url(#beam)"
      />
    </Svg>
  );
});
