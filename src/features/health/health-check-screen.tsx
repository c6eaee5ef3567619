import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { Fragment, useEffect, useState } from 'react';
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
  CHECK_IDS_BY_SECTION,
  type HealthCheckId,
  type HealthResultCode,
  type HealthSection,
  isProblem,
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

/** Puts the background checks first if only they have a problem. */
function orderSections(results: Record<HealthCheckId, HealthResultCode>): HealthSection[] {
  const hasProblem = (section: HealthSection) =>
    CHECK_IDS_BY_SECTION[section].some((checkId) => isProblem(results[checkId]));
  const isBackgroundFirst = hasProblem('background') && !hasProblem('forwarding');
  return isBackgroundFirst ? ['background', 'forwarding'] : ['forwarding', 'background'];
}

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
  // Computed once, so that a fix does not move the sections.
  const [sections] = useState(() => orderSections(results));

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
      {sections.map((section) => (
        <Fragment key={section}>
          <SectionHeader title={t(`health.sections.${section}`)} />
          <CheckChain items={CHECK_IDS_BY_SECTION[section].map(buildItem)} />
        </Fragment>
      ))}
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
