import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MARKER_SHADOW, TABULAR_FIGURES, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { MarkerAppearance, MarkerStyle } from '@/lib/map/marker-appearance';

const SIZES = {
  small: { diameter: 26, fontSize: 12 },
  regular: { diameter: 32, fontSize: 14 },
  selected: { diameter: 46, fontSize: 19 },
};

interface FaceColors {
  fill: ColorName;
  border: ColorName;
  content: ColorName;
}

function getFaceColors(style: MarkerStyle, color: ColorName, isSelected: boolean): FaceColors {
  if (isSelected) return { fill: color, border: color, content: 'textInverse' };
  if (style === 'filled') return { fill: color, border: 'markerRing', content: 'textInverse' };
  return { fill: 'surface', border: style === 'outlined' ? color : 'separator', content: color };
}

interface StationMarkerFaceProps extends MarkerAppearance {
  color: ColorName;
  isFavorite: boolean;
  isSelected: boolean;
}

export function StationMarkerFace({
  style,
  count,
  isAllElectric,
  color,
  isFavorite,
  isSelected,
}: StationMarkerFaceProps): ReactNode {
  const palette = usePalette();
  const { fill, border, content } = getFaceColors(style, color, isSelected);
  const unselectedSize = count === 0 ? SIZES.small : SIZES.regular;
  const { diameter, fontSize } = isSelected ? SIZES.selected : unselectedSize;

  return (
    <View>
      {isSelected && (
        <View
          className="absolute -bottom-1 h-4 w-4 self-center"
          style={{ backgroundColor: palette[fill], transform: [{ rotate: '45deg' }] }}
        />
      )}
      <View
        className="items-center justify-center rounded-full border-2"
        style={[
          { width: diameter, height: diameter },
          { backgroundColor: palette[fill], borderColor: palette[border] },
          !isSelected && MARKER_SHADOW,
        ]}
      >
        {style === 'closed' ? (
          <Icon name="block" size={fontSize + 3} color={content} />
        ) : (
          <MarkerCount
            count={count}
            color={content}
            fontSize={count > 99 ? fontSize - 2 : fontSize}
          />
        )}
      </View>
      {isFavorite && (
        <MarkerBadge className="-right-1.5 -top-1.5" color="favorite">
          <Icon name="star" size={11} color="onFavorite" />
        </MarkerBadge>
      )}
      {isAllElectric && (
        <MarkerBadge
          className={isFavorite ? '-left-1.5 -top-1.5' : '-right-1.5 -top-1.5'}
          color={color === 'stale' ? 'stale' : 'ebike'}
        >
          <Icon name="bolt" size={11} color="textInverse" />
        </MarkerBadge>
      )}
    </View>
  );
}

interface MarkerCountProps {
  count: number;
  color: ColorName;
  fontSize: number;
}

/** Markers have a fixed size, so their text does not follow the font scale. */
export function MarkerCount({ count, color, fontSize }: MarkerCountProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      color={color}
      className="font-bold"
      style={{ fontSize, lineHeight: fontSize + 4, ...TABULAR_FIGURES }}
    >
      {count}
    </Text>
  );
}

interface MarkerBadgeProps {
  className: string;
  color: ColorName;
  children: ReactNode;
}

function MarkerBadge({ className, color, children }: MarkerBadgeProps): ReactNode {
  return (
    <View
      className={`absolute h-[17px] w-[17px] items-center justify-center rounded-full border border-markerRing ${className}`}
      style={{ backgroundColor: usePalette()[color] }}
    >
      {children}
    </View>
  );
}
