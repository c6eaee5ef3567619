import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runDetached } from '../../platform/error-log';
import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import {
  ConnectionProblemBanner,
  type ConnectionProblemBannerProps,
} from '../band-details/connection-problem-banner';
import { CheckChain, type CheckItem } from './check-chain';
import { DeliveryTestSheet } from './delivery-test-sheet';
import type { DeliveryTestStore } from './delivery-test-store';
import { describeResult } from './describe-result';
import { type FixTargets, listFixActions } from './health-fixes';
import { HealthHero } from './health-hero';
import {
  BACKGROUND_CHECK_IDS,
  FORWARDING_CHECK_IDS,
  type HealthCheckId,
  RESULT_STATUSES,
} from './health-result';

const CHECK_ICONS: Record<HealthCheckId, IconName> = {
  notificationAccess: 'bell-check-outline',
  listener: 'ear-hearing',
  pause: 'filter-outline',
  bluetooth: 'bluetooth',
  band: 'watch',
  batteryExemption: 'battery-heart-variant',
  exactAlarms: 'alarm-check',
  autostart: 'power',
  watchdog: 'pulse',
  postNotifications: 'cellphone-message',
  storage: 'database-check-outline',
};

interface HealthCheckScreenProps extends FixTargets, ConnectionProblemBannerProps {
  deliveryTestStore: DeliveryTestStore;
}

export const HealthCheckScreen = observer(function HealthCheckScreen(
  props: HealthCheckScreenProps,
) {
  const { deliveryTestStore, healthStore, platform } = props;
  const { results } = healthStore;
  const { t } = useTranslation();
  const router = useRouter();
  const [isTestVisible, setIsTestVisible] = useState(false);

  useEffect(() => {
    runDetached(platform.errorLog, 'power-settings', healthStore.detectVendorPowerSettings());
  }, [healthStore, platform]);

  const buildItem = (checkId: HealthCheckId): CheckItem => ({
    icon: CHECK_ICONS[checkId],
    title: t(`health.checks.${checkId}`),
    status: RESULT_STATUSES[results[checkId]],
    message: describeResult(checkId, props),
    actions: listFixActions(checkId, props, (routePath) => router.push(routePath)),
    content: results[checkId] === 'bandRefused' && <ConnectionProblemBanner {...props} />,
  });
  const startTest = () => {
    void deliveryTestStore.runTest();
    setIsTestVisible(true);
  };
  const openHelp = () => {
    setIsTestVisible(false);
    router.push('/help/missing-alerts');
  };

  return (
    <Screen
      title={t('health.title')}
      footer={<Button label={t('health.test.start')} icon="send" onPress={startTest} />}
    >
      <HealthHero {...props}>
        <Text variant="screenTitle" aria-live="polite">
          {t(`health.summary.${healthStore.overallStatus}`)}
        </Text>
      </HealthHero>
      <SectionHeader title={t('health.sections.forwarding')} />
      <CheckChain items={FORWARDING_CHECK_IDS.map(buildItem)} />
      <SectionHeader title={t('health.sections.background')} />
      <CheckChain items={BACKGROUND_CHECK_IDS.map(buildItem)} />
      {isTestVisible && (
        <DeliveryTestSheet
          deliveryTestStore={deliveryTestStore}
          onOpenHelp={openHelp}
          onClose={() => setIsTestVisible(false)}
        />
      )}
    </Screen>
  );
});
