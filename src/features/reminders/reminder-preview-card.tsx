import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { BandAlertFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { HERO_THEME, RADII, SPACING } from '../../ui/theme';
import { formatReminderAlert } from './reminder-alerts';

interface ReminderPreviewCardProps {
  title: string;
  occurrencesMs: number[];
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
}

/** The next occurrences, beside the alert as the band will show it. */
export const ReminderPreviewCard = observer(function ReminderPreviewCard(
  props: ReminderPreviewCardProps,
) {
  const { occurrencesMs, bandConnection, bandTextStore } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [firstMs] = occurrencesMs;
  const timeText = firstMs === undefined ? '' : formatters.formatTime(firstMs);
  const title = props.title.trim() || t('reminders.editor.editTitle');
  const alertText = bandTextStore.previewText(formatReminderAlert(title, timeText));

  return (
    <HeroCard
      isInactive={firstMs === undefined}
      contentStyle={styles.content}
      illustration={
        <BandIllustration model={bandConnection.model} width={84}>
          <BandAlertFace iconId="alarm" {...alertText} />
        </BandIllustration>
      }
    >
      <Text variant="label" tone="neutral" role="heading">
        {t('reminders.editor.comingUp')}
      </Text>
      {firstMs === undefined && (
        <Text variant="rowTitle">{t('reminders.editor.nothingComingUp')}</Text>
      )}
      {occurrencesMs.map((occurrenceMs, index) => (
        <View key={occurrenceMs} accessible style={styles.occurrence}>
          <View style={[styles.marker, index > 0 && styles.laterMarker]} />
          <View style={styles.texts}>
            <Text variant={index === 0 ? 'smallFigure' : 'rowTitle'}>
              {formatters.formatTime(occurrenceMs)}
            </Text>
            <Text variant="caption" tone="neutral">
              {formatters.formatDay(occurrenceMs)}
            </Text>
          </View>
        </View>
      ))}
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  // As tall as three occurrences, so that the form below does not move when the rule changes.
  content: { minHeight: 214, justifyContent: 'center', gap: SPACING.smallGap },
  occurrence: { flexDirection: 'row', gap: SPACING.gap },
  marker: { width: 4, borderRadius: RADII.pill, backgroundColor: HERO_THEME.colors.primary },
  laterMarker: { opacity: 0.3 },
  texts: { flex: 1 },
});
