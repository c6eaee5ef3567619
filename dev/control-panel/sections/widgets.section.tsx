import { StyleSheet, View } from 'react-native';

import { TOOL_APPEARANCES } from '../../../src/features/tools/tool-appearances';
import { Button } from '../../../src/ui/button';
import { Card } from '../../../src/ui/card';
import { Icon } from '../../../src/ui/icon';
import { ProgressRing } from '../../../src/ui/progress-ring';
import { Row, RowGroup } from '../../../src/ui/row';
import { SectionHeader } from '../../../src/ui/section-header';
import { Text } from '../../../src/ui/text';
import { SPACING } from '../../../src/ui/theme';
import type { PanelProps, PanelSection } from '../panel-section';

const SHORTCUT_APPEARANCES = { ...TOOL_APPEARANCES, findBand: TOOL_APPEARANCES.find };

/** Shows the content that the app gives its widgets. Their layouts need an Android launcher. */
function WidgetsSection({ harness }: PanelProps) {
  const { widgets, phoneNotifications } = harness.platform;
  if (!widgets.content) return null;
  const { bandName, batteryPercent, isConnected, statusText, shortcuts } = widgets.content;
  const tone = isConnected ? 'primary' : 'amber';
  const statusNotifications = [...phoneNotifications.visibleNotifications.values()].filter(
    ({ channelId }) => channelId === 'status',
  );

  return (
    <>
      <SectionHeader
        title="Band status widget"
        status={{ label: `Redraws: ${widgets.updateCount}`, tone: 'neutral' }}
      />
      <Card style={styles.widget}>
        <ProgressRing label="Battery" progress={(batteryPercent ?? 0) / 100} size={64} tone={tone}>
          <Icon name="watch-variant" />
        </ProgressRing>
        <View>
          <Text variant="label">{bandName}</Text>
          {batteryPercent !== null && <Text variant="smallFigure">{batteryPercent}%</Text>}
          <Text variant="label" tone={tone}>
            {statusText}
          </Text>
        </View>
      </Card>
      <SectionHeader title="Shortcuts widget" />
      <Card style={styles.widget}>
        {shortcuts.map(({ id, label, isActive }) => (
          <Button
            key={id}
            {...SHORTCUT_APPEARANCES[id]}
            label={label}
            variant={isActive ? 'filled' : 'tonal'}
            isCompact
            onPress={() => widgets.shortcutPresses.emit(id)}
            style={styles.shortcut}
          />
        ))}
      </Card>
      {statusNotifications.length > 0 && <SectionHeader title="Notifications on the phone" />}
      <RowGroup>
        {statusNotifications.map(({ id, title, body }) => (
          <Row key={id} icon="bell-outline" tone="amber" title={title} subtitle={body} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.gap },
  shortcut: { flexGrow: 1 },
});

export const section: PanelSection = {
  title: 'Widgets',
  icon: 'widgets-outline',
  sortIndex: 70,
  Component: WidgetsSection,
};
