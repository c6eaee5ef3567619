import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { AlertRequest, DeliveryOutcome } from '../../alerts/queued-alert';
import type { BandConnection } from '../../band/band-connection';
import { Button } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING, type Tone, useTheme } from '../../ui/theme';

const TEST_SOURCE_KEY = 'test-alert';

type TestResult = DeliveryOutcome | 'waiting' | 'unpaired';

const RESULT_STYLES: Record<TestResult, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'check-circle', tone: 'primary' },
  relayed: { icon: 'check-circle', tone: 'primary' },
  summarized: { icon: 'check-circle', tone: 'primary' },
  waiting: { icon: 'clock-outline', tone: 'amber' },
  unpaired: { icon: 'bluetooth-off', tone: 'amber' },
  dismissed: { icon: 'close-circle-outline', tone: 'neutral' },
  expired: { icon: 'alert-circle-outline', tone: 'red' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
};

interface TestAlertButtonProps {
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  request: AlertRequest;
}

/** Sends `request` to the band and reports its outcome. For a Screen's `footer`. */
export const TestAlertButton = observer(function TestAlertButton(props: TestAlertButtonProps) {
  const { alertQueue, bandConnection, request } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const waitingAlertId = useRef<string>(undefined);
  const [lastResult, setLastResult] = useState<TestResult | null>(null);
  const result = lastResult === 'unpaired' && bandConnection.band ? null : lastResult;
  const isSending = result === 'waiting' && bandConnection.state === 'connected';

  useEffect(
    () =>
      alertQueue.outcomes.subscribe(({ alert, outcome }) => {
        if (alert.id !== waitingAlertId.current) return;
        waitingAlertId.current = undefined;
        setLastResult(outcome);
      }),
    [alertQueue],
  );

  const sendTest = () => {
    const sourceKey = request.sourceKey ?? TEST_SOURCE_KEY;
    // An offline band gets only the latest test.
    alertQueue.dropWaitingAlerts(sourceKey);
    setLastResult(bandConnection.band ? 'waiting' : 'unpaired');
    if (!bandConnection.band) return;
    waitingAlertId.current = alertQueue.enqueueAlert({ ...request, sourceKey });
  };

  return (
    <>
      {result && !isSending && <ResultLine result={result} />}
      {result === 'unpaired' ? (
        <Button
          label={t('alertStyle.test.pair')}
          icon="plus"
          onPress={() => router.push('/pair')}
        />
      ) : (
        <Button
          label={t('alertStyle.test.send')}
          icon="send"
          isLoading={isSending}
          onPress={sendTest}
        />
      )}
    </>
  );
});

function ResultLine({ result }: { result: TestResult }) {
  const { t } = useTranslation();
  const { icon, tone } = RESULT_STYLES[result];
  const { foreground } = useTheme().tones[tone];

  return (
    <View aria-live="polite" style={styles.result}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.5} style={styles.resultText}>
        {t(`alertStyle.test.${result}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
  },
  resultText: { flexShrink: 1 },
});
