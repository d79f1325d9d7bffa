import type { ReactElement } from 'react';
import { FlexWidget, ListWidget, type HexColor } from 'react-native-android-widget';
import { applyOpacity, TINT_OPACITY } from '@/constants/theme';
import type { WidgetContent, WidgetMessage } from '@/lib/widgets/widget-content';
import { WIDGET_ROW_COUNTS } from '@/lib/widgets/widget-snapshot';
import { FILL_WIDTH, HORIZONTAL_PADDING_DP, StationRow } from './station-rows';
import { WidgetIcon, type WidgetIconName } from './widget-icon';
import type { WidgetStyle } from './widget-layout';
import { WidgetText } from './widget-text';

export const REFRESH_CLICK_ACTION = 'REFRESH';

const TOP_PADDING_DP = 8;
/** Each item's height is rounded to pixels, and a list that overflows would scroll. */
const ROUNDING_ALLOWANCE_DP = 2;

const MESSAGE_ICONS: Record<WidgetMessage['kind'], WidgetIconName> = {
  noPosition: 'near-me',
  noData: 'pedal-bike',
  unreachable: 'warning',
  noStations: 'pedal-bike',
};

interface WidgetProps {
  content: WidgetContent;
  widgetStyle: WidgetStyle;
  height: number;
}

/**
 * The library calls widget components as plain functions. They cannot use hooks or fragments, or
 * return null.
 *
 * Every tap area except the footer is a list item. Outside a list, the library takes the request
 * code of a PendingIntent from the clock, so areas registered in one millisecond cancel each other.
 */
export function NearestStationsWidget({ content, widgetStyle, height }: WidgetProps): ReactElement {
  const { message, mode } = content;
  const rows = content.rows.slice(0, WIDGET_ROW_COUNTS[widgetStyle.size]);
  const footerHeight = getFooterHeight(content, widgetStyle);
  const listHeight = height - TOP_PADDING_DP - footerHeight;
  const itemHeight = (listHeight - ROUNDING_ALLOWANCE_DP) / (message ? 1 : rows.length);
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingTop: TOP_PADDING_DP,
        borderRadius: 22,
        backgroundColor: widgetStyle.palette.surface,
      }}
    >
      <ListWidget style={{ height: listHeight }}>
        {message && <Message message={message} widgetStyle={widgetStyle} height={itemHeight} />}
        {rows.map((row) => (
          <StationRow
            key={row.url}
            row={row}
            mode={mode}
            widgetStyle={widgetStyle}
            height={itemHeight}
          />
        ))}
      </ListWidget>
      <Footer content={content} widgetStyle={widgetStyle} height={footerHeight} />
    </FlexWidget>
  );
}

interface MessageProps {
  message: WidgetMessage;
  widgetStyle: WidgetStyle;
  height: number;
}

function Message({ message, widgetStyle, height }: MessageProps): ReactElement {
  const { palette, scale, size } = widgetStyle;
  const color = message.kind === 'unreachable' ? palette.caution : palette.brand;
  const isSmall = size === 'small';
  const tileSize = (isSmall ? 28 : 44) * scale;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message.accessibilityLabel}
      style={{
        width: 'match_parent',
        height,
        flexDirection: isSmall ? 'column' : 'row',
        alignItems: isSmall ? 'flex-start' : 'center',
        flexGap: isSmall ? 5 : 12,
        paddingHorizontal: isSmall ? HORIZONTAL_PADDING_DP : 20,
        paddingTop: isSmall ? 4 : 24,
      }}
    >
      <FlexWidget
        style={{
          width: tileSize,
          height: tileSize,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: tileSize * 0.3,
          backgroundColor: applyOpacity(color, TINT_OPACITY) as HexColor,
        }}
      >
        <WidgetIcon name={MESSAGE_ICONS[message.kind]} size={tileSize * 0.6} color={color} />
      </FlexWidget>
      <FlexWidget style={isSmall ? { width: 'match_parent' } : FILL_WIDTH}>
        <WidgetText
          text={message.title}
          fontSize={isSmall ? 14 : 16}
          fontWeight="700"
          color="text"
          maxLines={2}
          widgetStyle={widgetStyle}
        />
        <WidgetText
          text={message.body}
          fontSize={isSmall ? 12 : 13}
          maxLines={3}
          widgetStyle={widgetStyle}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The small size stacks its notes. */
function getFooterHeight({ notes }: WidgetContent, { size, scale }: WidgetStyle): number {
  return notes.length > 1 && size === 'small' ? 30 * scale + 9 : 17 * scale + 14;
}

/** The whole footer is the refresh control, since the icon alone is too small a target. */
function Footer({ content, widgetStyle, height }: WidgetProps): ReactElement {
  const { palette, scale, size } = widgetStyle;
  const { notes, refreshLabel } = content;
  return (
    <FlexWidget
      clickAction={REFRESH_CLICK_ACTION}
      accessibilityLabel={[...notes.map((note) => note.accessibilityLabel), refreshLabel].join(
        '. ',
      )}
      style={{
        width: 'match_parent',
        height,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: HORIZONTAL_PADDING_DP,
        paddingBottom: 7,
      }}
    >
      <FlexWidget
        style={{
          ...FILL_WIDTH,
          flexDirection: size === 'small' ? 'column' : 'row',
          flexGap: size === 'small' ? 0 : 10,
        }}
      >
        {notes.map(({ text, isWarning }) => (
          <FlexWidget key={text} style={{ flexDirection: 'row', alignItems: 'center', flexGap: 3 }}>
            {isWarning && <WidgetIcon name="warning" size={11 * scale} color={palette.caution} />}
            <WidgetText
              text={text}
              fontSize={11}
              color={isWarning ? 'caution' : 'textMuted'}
              widgetStyle={widgetStyle}
            />
          </FlexWidget>
        ))}
      </FlexWidget>
      <WidgetIcon name="refresh" size={17 * scale} color={palette.brand} />
    </FlexWidget>
  );
}
