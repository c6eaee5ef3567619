import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { Card } from '../../ui/card';
import { StatusPill } from '../../ui/status-pill';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describeActiveProfile } from './describe-profile';
import { getProfileAppearance } from './profile-appearance';
import type { ProfileStore } from './profile-store';
import { useOutlineStyle, WeekChart } from './week-chart';
import { listWeekSegments } from './week-schedule';

export const WeekCard = observer(function WeekCard(props: { profileStore: ProfileStore }) {
  const { profiles, activeProfile } = props.profileStore;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const outlineStyle = useOutlineStyle('neutral');
  const statusLabel = describeActiveProfile(props.profileStore, formatters, t);

  // A geofence without hours would cover whole days, and hide every profile below it.
  const chartedProfiles = profiles.filter(
    ({ isEnabled, geofence, timeRange }) => isEnabled && (!geofence || timeRange),
  );
  const segments = listWeekSegments(chartedProfiles.filter(({ geofence }) => !geofence));
  const conditionalSegments = listWeekSegments(chartedProfiles).filter(
    ({ profile }) => profile?.geofence,
  );

  return (
    <Card
      title={t('profiles.week.title')}
      accessory={<StatusPill label={statusLabel} tone={getProfileAppearance(activeProfile).tone} />}
    >
      <WeekChart segments={segments} conditionalSegments={conditionalSegments} />
      {conditionalSegments.length > 0 && (
        <View aria-hidden style={styles.legend}>
          <View style={[styles.swatch, outlineStyle]} />
          <Text variant="caption" tone="neutral" style={styles.legendText}>
            {t('profiles.week.geofenceLegend')}
          </Text>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  swatch: { width: 28, height: 14, borderRadius: 5 },
  legendText: { flex: 1 },
});
