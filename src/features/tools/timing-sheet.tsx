import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HOUR_MS } from '../../scheduler/durations';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ProgressRing } from '../../ui/progress-ring';
import { formatTimerFigure } from '../../ui/running-timer-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { TOOL_APPEARANCES, type ToolId } from './tool-appearances';

const RING_SIZE = 200;

export interface ToolSheetProps {
  permissionsStore: PermissionsStore;
  onClose: () => void;
}

interface TimingSheetProps extends ToolSheetProps {
  toolId: ToolId;
  title: string;
  /** The figure inside the ring. */
  durationMs: number;
  /** From 0 to 1. */
  progress: number;
  caption: string;
  isRunning: boolean;
  onStart: () => void;
  onStop: () => void;
  children: ReactNode;
}

/** The frame of the timer, countdown and nap sheets: a ring, their options, and Start or Stop. */
export function TimingSheet(props: TimingSheetProps) {
  const { title, durationMs, progress, isRunning, onClose } = props;
  const { t } = useTranslation();
  const { icon, tone } = TOOL_APPEARANCES[props.toolId];
  const color = useTheme().tones[tone].foreground;
  const handlePress = () => {
    if (isRunning) props.onStop();
    else props.onStart();
    onClose();
  };
  const footer = (
    <Button
      label={t(isRunning ? 'common.stop' : 'common.start')}
      variant={isRunning ? 'tonal' : 'filled'}
      onPress={handlePress}
    />
  );

  return (
    <Sheet isVisible title={title} onClose={onClose} footer={footer}>
      <PermissionBanner permissionsStore={props.permissionsStore} permissionName="exactAlarms" />
      <View style={styles.ring}>
        <ProgressRing label={title} progress={progress} size={RING_SIZE} tone={tone}>
          <Icon name={icon} color={color} />
          <Text variant={durationMs < HOUR_MS ? 'figure' : 'smallFigure'} allowFontScaling={false}>
            {formatTimerFigure(durationMs)}
          </Text>
          <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>
            {props.caption}
          </Text>
        </ProgressRing>
      </View>
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', paddingVertical: 4 },
});
