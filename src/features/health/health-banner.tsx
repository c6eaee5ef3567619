import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { describeResult, type ResultSources } from './describe-result';

/** Reports a stopped listener, damaged records or a watchdog gap. Otherwise renders nothing. */
export const HealthBanner = observer(function HealthBanner(props: ResultSources) {
  const { t } = useTranslation();
  const router = useRouter();
  const checkId = props.healthStore.bannerCheckId;
  if (checkId === null) return null;

  return (
    <Banner
      tone={checkId === 'listener' ? 'red' : 'amber'}
      icon="stethoscope"
      title={t(`health.banner.${checkId}`)}
      message={describeResult(checkId, props)}
      action={{ label: t('health.open'), onPress: () => router.push('/health-check') }}
    />
  );
});
