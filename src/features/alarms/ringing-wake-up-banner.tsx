import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { RingingBanner } from '../../ui/ringing-banner';
import type { WakeSessionStore } from './wake-session-store';

export const RingingWakeUpBanner = observer(function RingingWakeUpBanner(props: {
  wakeSessionStore: WakeSessionStore;
}) {
  const { wakeSessionStore } = props;
  const { t } = useTranslation();
  const { session } = wakeSessionStore;
  if (!session) return null;

  return (
    <RingingBanner
      icon="weather-sunset-up"
      title={t(`alarms.ringing.${session.reason}`)}
      onStop={() => wakeSessionStore.stopSession()}
    />
  );
});
