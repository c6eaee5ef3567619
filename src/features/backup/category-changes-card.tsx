import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconBadge } from '../../ui/icon-badge';
import { Text } from '../../ui/text';
import { SPACING, type Tone, useTheme } from '../../ui/theme';
import type { BackupCategory } from './backup-registry';
import { CATEGORY_APPEARANCES } from './category-appearances';
import { CHANGE_TYPES, type ChangeType, type RestoreChange } from './restore-plan';

const INITIAL_LABEL_LIMIT = 12;
const LABEL_LIMIT_INCREMENT = 100;

export const CHANGE_TONES: Record<ChangeType, Tone> = {
  added: 'primary',
  changed: 'amber',
  removed: 'red',
};

interface CategoryChangesCardProps {
  category: BackupCategory;
  changes: RestoreChange[];
}

/** Names what a restore adds, changes and removes in `category`. Renders nothing if that is none. */
export function CategoryChangesCard({ category, changes }: CategoryChangesCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { tones } = useTheme();
  const [labelLimit, setLabelLimit] = useState(INITIAL_LABEL_LIMIT);
  const groups = CHANGE_TYPES.map((type) => ({
    type,
    tone: CHANGE_TONES[type],
    labels: changes
      .filter((change) => change.category === category && change.type === type)
      .map((change) => change.label),
  })).filter(({ labels }) => labels.length > 0);
  if (groups.length === 0) return null;

  const formatLabels = (labels: string[]) => {
    const list = formatters.formatList(labels.slice(0, labelLimit));
    const count = labels.length - labelLimit;
    return count > 0 ? t('backup.preview.andMore', { list, count }) : list;
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge {...CATEGORY_APPEARANCES[category]} size={32} />
        <Text variant="rowTitle" role="heading" style={styles.fill}>
          {t(`navigation.${category}`)}
        </Text>
      </View>
      {groups.map(({ type, tone, labels }) => (
        <View key={type} accessible style={styles.group}>
          <View style={[styles.marker, { backgroundColor: tones[tone].foreground }]} />
          <View style={styles.fill}>
            <Text variant="label" tone={tone}>
              {t(`backup.preview.${type}`)}
            </Text>
            <Text>{formatLabels(labels)}</Text>
          </View>
        </View>
      ))}
      {groups.some(({ labels }) => labels.length > labelLimit) && (
        <Button
          label={t('backup.preview.showMore')}
          variant="text"
          isCompact
          onPress={() => setLabelLimit(labelLimit + LABEL_LIMIT_INCREMENT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  fill: { flex: 1 },
  group: { flexDirection: 'row', gap: SPACING.gap },
  marker: { width: 4, borderRadius: 2, marginHorizontal: 14 },
});
