import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { COUNT_APPEARANCE } from '@/constants/count-appearance';
import type { WidgetCount, WidgetRow } from '@/lib/widgets/widget-content';
import type { WidgetMode } from '@/lib/widgets/widget-snapshot';
import { WidgetIcon } from './widget-icon';
import type { WidgetStyle } from './widget-layout';
import { WidgetText } from './widget-text';

export const HORIZONTAL_PADDING_DP = 13;

/** In a LinearLayout, a weighted child takes only the remaining width when its own width is 0. */
export const FILL_WIDTH = { width: 0, flex: 1 } as const;

interface RowProps {
  row: WidgetRow;
  widgetStyle: WidgetStyle;
}

export function StationRow({
  row,
  mode,
  widgetStyle,
  height,
}: RowProps & { mode: WidgetMode; height: number }): ReactElement {
  const SmallRow =
    mode === 'docks' && !widgetStyle.isNarrow ? SmallDockRow : SmallRowWithCountsBelow;
  const Row = widgetStyle.size === 'small' ? SmallRow : MediumRow;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={row.accessibilityLabel}
      style={{
        width: 'match_parent',
        height,
        justifyContent: 'center',
        paddingHorizontal: HORIZONTAL_PADDING_DP,
      }}
    >
      <Row row={row} widgetStyle={widgetStyle} />
    </FlexWidget>
  );
}

const LINE_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;

function SmallRowWithCountsBelow({ row, widgetStyle }: RowProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <StationName row={row} widgetStyle={widgetStyle} />
      <FlexWidget style={LINE_STYLE}>
        {row.modeCounts.map((count) => (
          <Count key={count.kind} count={count} width={35} widgetStyle={widgetStyle} />
        ))}
        <FlexWidget style={{ ...FILL_WIDTH, alignItems: 'flex-end' }}>
          {renderDistance(row, widgetStyle)}
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}

function SmallDockRow({ row, widgetStyle }: RowProps): ReactElement {
  return (
    <FlexWidget style={LINE_STYLE}>
      <FlexWidget style={{ ...FILL_WIDTH, marginRight: 4 }}>
        <StationName row={row} widgetStyle={widgetStyle} />
        {renderDistance(row, widgetStyle)}
      </FlexWidget>
      {row.modeCounts.map((count) => (
        <Count key={count.kind} count={count} fontSize={16} widgetStyle={widgetStyle} />
      ))}
    </FlexWidget>
  );
}

function MediumRow({ row, widgetStyle }: RowProps): ReactElement {
  const distance = renderDistance(row, widgetStyle);
  return (
    <FlexWidget style={LINE_STYLE}>
      <FlexWidget style={{ ...FILL_WIDTH, marginRight: 6 }}>
        <StationName row={row} widgetStyle={widgetStyle} />
        {widgetStyle.isNarrow && distance}
      </FlexWidget>
      {!widgetStyle.isNarrow && <FlexWidget style={{ marginRight: 10 }}>{distance}</FlexWidget>}
      {row.counts.map((count) => (
        <Count key={count.kind} count={count} width={38} widgetStyle={widgetStyle} />
      ))}
    </FlexWidget>
  );
}

function StationName({ row, widgetStyle }: RowProps): ReactElement {
  return (
    <WidgetText
      text={row.name}
      fontSize={13}
      fontWeight="600"
      color="text"
      truncate={row.endsWithNumber ? 'MIDDLE' : 'END'}
      widgetStyle={widgetStyle}
    />
  );
}

function renderDistance({ distance }: WidgetRow, widgetStyle: WidgetStyle): ReactElement | null {
  return distance ? <WidgetText text={distance} fontSize={12} widgetStyle={widgetStyle} /> : null;
}

interface CountProps {
  count: WidgetCount;
  widgetStyle: WidgetStyle;
  fontSize?: number;
  /** Aligns the counts of successive rows in columns. */
  width?: number;
}

function Count({ count, widgetStyle, fontSize = 13, width }: CountProps): ReactElement {
  const { palette, scale } = widgetStyle;
  // Three digits occur at the largest stations, and must fit the same column.
  const digitSize = width && count.value > 99 ? fontSize - 3 : fontSize;
  return (
    <FlexWidget
      style={{
        width: width ? width * scale : 'wrap_content',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 2,
      }}
    >
      <WidgetIcon
        name={COUNT_APPEARANCE[count.kind].icon}
        size={fontSize * scale}
        color={palette[count.color]}
      />
      <WidgetText
        text={String(count.value)}
        fontSize={digitSize}
        fontWeight="700"
        color={count.color}
        widgetStyle={widgetStyle}
      />
    </FlexWidget>
  );
}
