import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { SECOND_MS } from '../../scheduler/durations';
import { Row } from '../../ui/row';
import { useNowMs } from '../../ui/use-now';
import type { ReminderStore } from './reminder-store';

export const NextReminderRow = observer(function NextReminderRow(props: {
  reminderStore: ReminderStore;
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const nowMs = useNowMs(10 * SECOND_MS);
  const occurrence = props.reminderStore.nextOccurrence;
  if (!occurrence) return null;
  const duration = formatters.formatMinutes(occurrence.dueAtMs - nowMs);

  return (
    <Row
      icon="bell-ring-outline"
      tone="amber"
      title={occurrence.title}
      subtitle={t('reminders.next', { duration })}
      maxLineCount={2}
      onPress={() => router.navigate('/reminders')}
    />
  );
});
