import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { ToggleRow } from './row';
import { SPACING } from './theme';

type ToggleCardProps = ComponentProps<typeof ToggleRow> & { children: ReactNode };

/** A switch whose options appear below it while it is on. */
export function ToggleCard({ children, ...rowProps }: ToggleCardProps) {
  return (
    <Card style={styles.card}>
      <ToggleRow {...rowProps} />
      {rowProps.isOn && <View style={styles.options}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  options: { padding: SPACING.screenMargin, paddingTop: 4, gap: SPACING.gap },
});
