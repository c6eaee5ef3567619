import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { CheckChain, type CheckItem } from './check-chain';
import {
  DELIVERY_STAGES,
  DELIVERY_TEST_STATES,
  type DeliveryTestStore,
} from './delivery-test-store';

const STAGE_ICONS = { post: 'cellphone-message', listen: 'ear-hearing', send: 'watch' } as const;
const RESULT_APPEARANCES = {
  running: { tone: 'blue', icon: 'timer-sand' },
  passed: { tone: 'primary', icon: 'check-circle-outline' },
  failed: { tone: 'red', icon: 'alert-circle-outline' },
} as const;

interface DeliveryTestSheetProps {
  deliveryTestStore: DeliveryTestStore;
  onOpenHelp: () => void;
  onClose: () => void;
}

export const DeliveryTestSheet = observer(function DeliveryTestSheet({
  deliveryTestStore,
  onOpenHelp,
  onClose,
}: DeliveryTestSheetProps) {
  const { t } = useTranslation();
  const { state } = deliveryTestStore;
  if (state === null) return null;

  const { stage: currentStage, status } = DELIVERY_TEST_STATES[state];
  const currentIndex = DELIVERY_STAGES.indexOf(currentStage);
  const items = DELIVERY_STAGES.map((stage, index): CheckItem => {
    const otherStatus = index < currentIndex ? 'passed' : 'unknown';
    return {
      icon: STAGE_ICONS[stage],
      title: t(`health.test.stages.${stage}`),
      status: index === currentIndex ? status : otherStatus,
    };
  });
  const helpAction = { label: t('common.learnMore'), onPress: onOpenHelp };
  const footer =
    status === 'failed' ? (
      <>
        <Button label={t('common.retry')} onPress={() => void deliveryTestStore.runTest()} />
        <Button label={t('common.close')} variant="text" isCompact onPress={onClose} />
      </>
    ) : (
      <Button label={t('common.close')} variant="tonal" onPress={onClose} />
    );

  return (
    <Sheet isVisible title={t('health.test.title')} footer={footer} onClose={onClose}>
      <CheckChain items={items} />
      <Banner
        {...RESULT_APPEARANCES[status]}
        message={t(`health.test.states.${state}`)}
        action={status === 'failed' ? helpAction : undefined}
      />
    </Sheet>
  );
});
