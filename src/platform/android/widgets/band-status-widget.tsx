import { FONT_FAMILIES } from '../../../ui/theme';
import { drawBatteryRing } from './draw-battery-ring';
import { WIDGET_CORNER_RADIUS, type WidgetLayoutProps } from './widget-style';

const MIN_HEIGHT_FOR_THREE_LINES = 84;

/** The widget library calls this as a plain function, so it cannot use hooks. */
export function BandStatusWidget({ library, content, palette, size }: WidgetLayoutProps) {
  const { FlexWidget, SvgWidget, TextWidget } = library;
  const { bandName, batteryPercent, isConnected, statusText } = content;
  const batteryText = batteryPercent === null ? null : `${batteryPercent}%`;
  const isTall = size.height >= MIN_HEIGHT_FOR_THREE_LINES;
  const ringSize = isTall ? 52 : 40;

  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={[bandName, batteryText, statusText].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 10,
        paddingHorizontal: 12,
        borderRadius: WIDGET_CORNER_RADIUS,
        backgroundColor: palette.surface,
      }}
    >
      <SvgWidget
        svg={drawBatteryRing(content, palette)}
        style={{ width: ringSize, height: ringSize }}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        {(isTall || batteryText === null) && (
          <TextWidget
            text={bandName}
            maxLines={1}
            truncate="END"
            style={{ fontFamily: FONT_FAMILIES.bold, fontSize: 12, color: palette.text }}
          />
        )}
        {batteryText !== null && (
          <TextWidget
            text={batteryText}
            maxLines={1}
            allowFontScaling={false}
            style={{
              fontFamily: FONT_FAMILIES.extraBold,
              fontSize: isTall ? 26 : 20,
              color: isConnected ? palette.text : palette.mutedText,
            }}
          />
        )}
        <TextWidget
          text={statusText}
          maxLines={batteryText === null ? 2 : 1}
          truncate="END"
          style={{
            fontFamily: FONT_FAMILIES.bold,
            fontSize: 12,
            color: isConnected ? palette.primary : palette.amber,
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
