import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { FONT_FAMILIES } from '../../../ui/theme';
import type { WidgetContent } from '../../widgets';
import { WIDGET_CORNER_RADIUS, type WidgetLayoutProps } from './widget-style';

const TILE_GAP = 6;
const MIN_HEIGHT_FOR_LABELS = 68;
const MIN_HEIGHT_FOR_TWO_LINES = 92;

const TILE_STYLES = {
  findBand: {
    codePoint: codePoints['watch-vibrate'],
    accent: 'primary',
    container: 'primaryContainer',
  },
  timer: { codePoint: codePoints['timer-outline'], accent: 'blue', container: 'blueContainer' },
  nap: { codePoint: codePoints['power-sleep'], accent: 'violet', container: 'violetContainer' },
} as const;

/** The widget library calls this as a plain function, so it cannot use hooks. */
export function ShortcutsWidget(props: WidgetLayoutProps) {
  const { FlexWidget } = props.library;

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        flexGap: TILE_GAP,
        padding: TILE_GAP,
        borderRadius: WIDGET_CORNER_RADIUS,
        backgroundColor: props.palette.surface,
      }}
    >
      {props.content.shortcuts.map((shortcut) => (
        <ShortcutTile key={shortcut.id} {...props} shortcut={shortcut} />
      ))}
    </FlexWidget>
  );
}

interface ShortcutTileProps extends WidgetLayoutProps {
  shortcut: WidgetContent['shortcuts'][number];
}

function ShortcutTile({ library, palette, size, shortcut }: ShortcutTileProps) {
  const { FlexWidget, IconWidget, TextWidget } = library;
  const { codePoint, accent, container } = TILE_STYLES[shortcut.id];
  const color = shortcut.isActive ? palette.surface : palette[accent];

  return (
    <FlexWidget
      clickAction={shortcut.id}
      accessibilityLabel={shortcut.label}
      style={{
        width: 0,
        flex: 1,
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: WIDGET_CORNER_RADIUS - TILE_GAP,
        backgroundColor: shortcut.isActive ? palette[accent] : palette[container],
      }}
    >
      <IconWidget
        font="MaterialDesignIcons"
        icon={String.fromCodePoint(codePoint)}
        size={26}
        style={{ color }}
      />
      {size.height >= MIN_HEIGHT_FOR_LABELS && (
        <TextWidget
          text={shortcut.label}
          maxLines={size.height >= MIN_HEIGHT_FOR_TWO_LINES ? 2 : 1}
          truncate="END"
          style={{
            marginTop: 4,
            fontFamily: FONT_FAMILIES.bold,
            fontSize: 12,
            textAlign: 'center',
            color,
          }}
        />
      )}
    </FlexWidget>
  );
}
