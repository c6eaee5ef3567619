import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

interface InstructionStep {
  title: string;
  hint?: string;
  /** An illustration or a button below the text. */
  content?: ReactNode;
}

/** Numbered instructions, joined by a line. */
export function StepList({ steps }: { steps: InstructionStep[] }) {
  const backgroundColor = useTheme().tones.primary.container;

  return (
    <Card style={styles.card}>
      {steps.map(({ title, hint, content }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} style={styles.step}>
            <View style={styles.markerColumn}>
              <View style={[styles.marker, { backgroundColor }]}>
                <Text variant="label" tone="primary" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              {!isLast && <View style={[styles.line, { backgroundColor }]} />}
            </View>
            <View style={[styles.body, !isLast && styles.bodyBeforeStep]}>
              <Text variant="rowTitle">{title}</Text>
              {hint !== undefined && (
                <Text variant="caption" tone="neutral">
                  {hint}
                </Text>
              )}
              {content ? <View style={styles.content}>{content}</View> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  step: { flexDirection: 'row', gap: SPACING.gap },
  markerColumn: { alignItems: 'center', gap: 4 },
  marker: {
    width: 28,
    height: 28,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, borderRadius: 1 },
  body: { flex: 1, minWidth: 0, paddingTop: 3, gap: 2 },
  bodyBeforeStep: { paddingBottom: SPACING.screenMargin },
  content: { marginTop: SPACING.smallGap, alignItems: 'flex-start' },
});
