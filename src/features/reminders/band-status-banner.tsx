import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { MAX_LATENESS_MS } from './schedule-entry';

/** Says why reminders may not reach the band. Renders nothing while it is connected. */
export const BandStatusBanner = observer(function BandStatusBanner(props: {
  bandConnection: BandConnection;
}) {
  const { bandConnection } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const duration = useFormatters().formatDuration(MAX_LATENESS_MS);

  if (bandConnection.state === 'connected') return null;
  if (!bandConnection.band) {
    const action = { label: t('home.pair'), onPress: () => router.push('/pair') };
    return <Banner message={t('reminders.unpaired')} action={action} />;
  }
  return (
    <Banner tone="amber" icon="bluetooth-off" message={t('reminders.offline', { duration })} />
  );
});
