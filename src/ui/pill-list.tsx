import { StyleSheet, View } from 'react-native';

import { StatusPill } from './status-pill';
import type { Tone } from './theme';

/** Read-only labels that wrap onto further lines. */
export function PillList({ labels, tone }: { labels: readonly string[]; tone?: Tone }) {
  return (
    <View style={styles.list}>
      {labels.map((label) => (
        <StatusPill key={label} label={label} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
