import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppRule } from '../../rules/app-rule';
import { previewAppRule } from '../../rules/preview-app-rule';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import type { NotificationEntry } from '../history/history-entry';

export interface RuleImpactProps {
  rule: AppRule;
  recentEntries: readonly NotificationEntry[];
  hasMessageText: boolean;
}

/** How many of the app's recent notifications `rule` would mute. */
export function RuleImpactCard({ rule, recentEntries, hasMessageText }: RuleImpactProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const testableRule = hasMessageText ? rule : { ...rule, muteKeywords: [], allowKeywords: [] };
  const { totalCount, mutedCount } = previewAppRule(recentEntries, testableRule);

  if (totalCount === 0) {
    return (
      <Card>
        <Text variant="caption" tone="neutral">
          {t('apps.impact.none')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="label" aria-live="polite">
        {t('apps.impact.summary', { count: totalCount, mutedCount })}
      </Text>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.raised }]}>
        <View
          style={[styles.track, { flex: mutedCount, backgroundColor: tones.amber.foreground }]}
        />
        <View style={{ flex: totalCount - mutedCount }} />
      </View>
      {!hasMessageText && (
        <Text variant="caption" tone="neutral">
          {t('apps.impact.withoutText')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, flexDirection: 'row' },
});
