import type { ReactElement } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';
import { applyOpacity, TINT_OPACITY } from '@/constants/theme';
import type { WidgetContent, WidgetMessage } from '@/lib/widgets/widget-content';
import { WIDGET_ROW_COUNTS } from '@/lib/widgets/widget-snapshot';
import { FILL_WIDTH, HORIZONTAL_PADDING_DP, StationRow } from './station-rows';
import { WidgetIcon, type WidgetIconName } from './widget-icon';
import type { WidgetStyle } from './widget-layout';
import { WidgetText } from './widget-text';

export const REFRESH_CLICK_ACTION = 'REFRESH';

const MESSAGE_ICONS: Record<WidgetMessage['kind'], WidgetIconName> = {
  noPosition: 'near-me',
  noData: 'pedal-bike',
  unreachable: 'warning',
  noStations: 'pedal-bike',
};

interface WidgetProps {
  content: WidgetContent;
  widgetStyle: WidgetStyle;
}

/**
 * The library calls widget components as plain functions. They cannot use hooks or fragments, or
 * return null.
 */
export function NearestStationsWidget({ content, widgetStyle }: WidgetProps): ReactElement {
  const { message, rows, mode } = content;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingTop: 8,
        borderRadius: 22,
        backgroundColor: widgetStyle.palette.surface,
      }}
    >
      {message && <Message message={message} widgetStyle={widgetStyle} />}
      {rows.slice(0, WIDGET_ROW_COUNTS[widgetStyle.size]).map((row) => (
        <StationRow key={row.url} row={row} mode={mode} widgetStyle={widgetStyle} />
      ))}
      <Footer content={content} widgetStyle={widgetStyle} />
    </FlexWidget>
  );
}

interface MessageProps {
  message: WidgetMessage;
  widgetStyle: WidgetStyle;
}

function Message({ message, widgetStyle }: MessageProps): ReactElement {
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
        height: 0,
        flex: 1,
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

/** The whole footer is the refresh control, since the icon alone is too small a target. */
function Footer({ content, widgetStyle }: WidgetProps): ReactElement {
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
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: HORIZONTAL_PADDING_DP,
        paddingTop: notes.length > 1 && size === 'small' ? 0 : 5,
        paddingBottom: 9,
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
