import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ALARM_SLOT_COUNT } from '../../band/band-adapter';
import type { BandConnection } from '../../band/band-connection';
import { Banner } from '../../ui/banner';
import { CapabilityNotice } from '../../ui/capability-notice';
import { SectionHeader } from '../../ui/section-header';
import type { Tone } from '../../ui/theme';
import type { AlarmStore, AlarmSyncStatus } from './alarm-store';

const STATUS_TONES: Record<AlarmSyncStatus, Tone> = {
  unavailable: 'neutral',
  synced: 'primary',
  syncing: 'neutral',
  waiting: 'amber',
  blocked: 'amber',
  failed: 'red',
};

interface AlarmSyncHeaderProps {
  alarmStore: AlarmStore;
  bandConnection: BandConnection;
}

/** The slot count and sync state, and a banner if alarms cannot reach the band. */
export const AlarmSyncHeader = observer(function AlarmSyncHeader(props: AlarmSyncHeaderProps) {
  const { alarmStore, bandConnection } = props;
  const { t } = useTranslation();
  const { syncStatus, freeSlotIndexes } = alarmStore;
  const usedCount = ALARM_SLOT_COUNT - freeSlotIndexes.length;
  if (bandConnection.band?.mode === 'relay') return <Banner message={t('alarms.relayMessage')} />;
  if (!bandConnection.hasCapability('alarms')) {
    const capability = bandConnection.getCapability('alarms');
    return <CapabilityNotice capability={capability} model={bandConnection.model} />;
  }

  return (
    <>
      {syncStatus === 'failed' && (
        <Banner
          tone="red"
          message={t('alarms.syncFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => void alarmStore.retrySync() }}
        />
      )}
      <SectionHeader
        title={t('alarms.slotUsage', { usedCount, slotCount: ALARM_SLOT_COUNT })}
        status={{ label: t(`alarms.syncStatus.${syncStatus}`), tone: STATUS_TONES[syncStatus] }}
      />
    </>
  );
});
