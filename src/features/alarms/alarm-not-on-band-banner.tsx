import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { Banner } from '../../ui/banner';
import { useNowMs } from '../../ui/use-now';
import type { AlarmStore } from './alarm-store';

export const AlarmNotOnBandBanner = observer(function AlarmNotOnBandBanner(props: {
  alarmStore: AlarmStore;
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const ringMs = props.alarmStore.findNextUnsyncedRingMs(useNowMs(MINUTE_MS));
  if (ringMs === null) return null;
  const dayAndTime = formatters.formatDayAndTime(ringMs);

  return (
    <Banner
      tone="amber"
      icon="alarm-off"
      title={t('alarms.notOnBandBanner.title')}
      message={t('alarms.notOnBandBanner.message', { dayAndTime })}
      action={{
        label: t('alarms.notOnBandBanner.action'),
        onPress: () => router.navigate('/alarms'),
      }}
    />
  );
});
