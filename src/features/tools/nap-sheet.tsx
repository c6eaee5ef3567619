import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { Card } from '../../ui/card';
import { Slider } from '../../ui/slider';
import { NAP_MINUTES_RANGE, type NapStore } from '../alarms/nap-store';
import { TimingSheet, type ToolSheetProps } from './timing-sheet';
import { useRemainingTime } from './use-remaining-time';

export const NapSheet = observer(function NapSheet(props: ToolSheetProps & { napStore: NapStore }) {
  const { napStore } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const totalMs = napStore.durationMinutes * MINUTE_MS;
  const remainingTime = useRemainingTime(napStore.endsAtMs, totalMs);

  return (
    <TimingSheet
      {...props}
      {...remainingTime}
      toolId="nap"
      title={t('alarms.nap.title')}
      onStart={() => napStore.startNap()}
      onStop={() => napStore.stopNap()}
    >
      {!remainingTime.isRunning && (
        <Card>
          <Slider
            label={t('alarms.nap.length')}
            valueText={formatters.formatDuration(totalMs)}
            value={napStore.durationMinutes}
            {...NAP_MINUTES_RANGE}
            step={5}
            onChange={(minutes) => napStore.setDuration(minutes)}
          />
        </Card>
      )}
    </TimingSheet>
  );
});
