import { Children, isValidElement, type CSSProperties, type ReactNode } from 'react';
import {
  FlexWidget,
  ListWidget,
  SvgWidget,
  TextWidget,
  type ClickActionProps,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  type ListWidgetProps,
  type SvgWidgetProps,
  type TextWidgetProps,
} from 'react-native-android-widget';

/** A TextView is about this much taller than its font size, with Roboto's font padding. */
const LINE_HEIGHT = 1.17;
const FONT_PADDING_EM = 0.08;

type ClickHandler = (props: ClickActionProps) => void;

function convertLength(length: FlexWidgetStyle['width']): number | string | undefined {
  if (length === 'wrap_content') return undefined;
  return length === 'match_parent' ? '100%' : length;
}

/** Approximates a LinearLayout: children keep their size, and only weighted ones grow. */
function convertFlexStyle(style: FlexWidgetStyle): CSSProperties {
  return {
    all: 'unset',
    display: 'flex',
    boxSizing: 'border-box',
    overflow: 'hidden',
    maxWidth: '100%',
    flex: `${style.flex ?? 0} 0 auto`,
    flexDirection: style.flexDirection ?? 'column',
    alignItems: style.alignItems ?? 'flex-start',
    justifyContent: style.justifyContent,
    gap: style.flexGap,
    width: convertLength(style.width),
    height: convertLength(style.height),
    marginRight: style.marginRight,
    paddingInline: style.paddingHorizontal,
    paddingTop: style.paddingTop,
    paddingBottom: style.paddingBottom,
    borderRadius: style.borderRadius,
    backgroundColor: style.backgroundColor,
  };
}

function renderFlex(props: FlexWidgetProps, onClick: ClickHandler): ReactNode {
  const style = convertFlexStyle(props.style ?? {});
  const children = Children.map(props.children, (child) => renderWidgetElement(child, onClick));
  if (!props.clickAction) return <div style={style}>{children}</div>;
  return (
    <button
      aria-label={props.accessibilityLabel}
      style={{ ...style, cursor: 'pointer', outline: 'revert' }}
      onClick={() => onClick(props)}
    >
      {children}
    </button>
  );
}

function renderList({ style, children }: ListWidgetProps, onClick: ClickHandler): ReactNode {
  return renderFlex({ style: { width: 'match_parent', ...style }, children }, onClick);
}

/** CSS has no middle ellipsis, so the last word is a separate item that does not shrink. */
function renderLine({ text, truncate }: TextWidgetProps): ReactNode {
  const tailIndex =
    truncate === 'MIDDLE' && text.includes(' ') ? text.lastIndexOf(' ') : text.length;
  return (
    <span style={{ display: 'flex', whiteSpace: 'pre' }}>
      <span style={{ overflow: 'hidden', textOverflow: 'ellipsis' }}>
        {text.slice(0, tailIndex)}
      </span>
      <span>{text.slice(tailIndex)}</span>
    </span>
  );
}

function renderText(props: TextWidgetProps): ReactNode {
  const { text, style = {}, maxLines } = props;
  const lineClamp = { display: '-webkit-box', WebkitBoxOrient: 'vertical' } as const;
  return (
    <div
      style={{
        ...(maxLines !== 1 && { ...lineClamp, WebkitLineClamp: maxLines }),
        overflow: 'hidden',
        maxWidth: '100%',
        marginBlock: `${FONT_PADDING_EM}em`,
        lineHeight: LINE_HEIGHT,
        fontSize: style.fontSize,
        fontWeight: style.fontWeight,
        color: style.color,
      }}
    >
      {maxLines === 1 ? renderLine(props) : text}
    </div>
  );
}

function renderSvg({ svg, style = {} }: SvgWidgetProps): ReactNode {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img alt="" src={source} width={style.width} height={style.height} />;
}

/**
 * Draws a react-native-android-widget element tree with DOM elements. The library's own
 * `WidgetPreview` needs its Android module.
 */
export function renderWidgetElement(element: ReactNode, onClick: ClickHandler): ReactNode {
  if (!isValidElement(element)) return null;
  const { type, props } = element;
  if (type === FlexWidget) return renderFlex(props as FlexWidgetProps, onClick);
  if (type === ListWidget) return renderList(props as ListWidgetProps, onClick);
  if (type === TextWidget) return renderText(props as TextWidgetProps);
  if (type === SvgWidget) return renderSvg(props as SvgWidgetProps);
  return renderWidgetElement((type as (props: unknown) => ReactNode)(props), onClick);
}
