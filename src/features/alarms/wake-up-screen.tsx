import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { SECOND_MS } from '../../scheduler/durations';
import { parseTimeOfDay, serializeTimeOfDay } from '../../scheduler/time-of-day';
import { BandAlertFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CapabilityNotice } from '../../ui/capability-notice';
import { Card } from '../../ui/card';
import { TimePicker } from '../../ui/date-time-pickers';
import { HeroCard } from '../../ui/hero-card';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useNowMs } from '../../ui/use-now';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { describeNextRing } from './describe-next-ring';
import { RingingWakeUpBanner } from './ringing-wake-up-banner';
import { TimeFigure } from './time-figure';
import type { WakeSessionStore } from './wake-session-store';
import { getWakeStopMethod } from './wake-stop-method';
import { WakeUpRampCard } from './wake-up-ramp-card';
import type { WakeUpStore } from './wake-up-store';

interface WakeUpScreenProps {
  wakeUpStore: WakeUpStore;
  wakeSessionStore: WakeSessionStore;
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
}

export const WakeUpScreen = observer(function WakeUpScreen(props: WakeUpScreenProps) {
  const { wakeUpStore, wakeSessionStore, bandConnection, permissionsStore } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ringMs = wakeUpStore.findNextWakeUpMs(useNowMs(10 * SECOND_MS));
  const { isEnabled, time, weekdayMask, rampMinutes } = wakeUpStore.settings;
  const isRelay = bandConnection.band?.mode === 'relay';
  const rampNotice = isRelay ? (
    <Banner message={t('alarms.wakeUp.relayMessage')} />
  ) : (
    <CapabilityNotice
      capability={bandConnection.getCapability('vibrationPattern')}
      model={bandConnection.model}
    />
  );

  return (
    <Screen
      title={t('alarms.wakeUp.title')}
      actions={
        <Switch
          label={t('alarms.wakeUp.title')}
          isOn={isEnabled}
          onChange={(isOn) => wakeUpStore.updateSettings({ isEnabled: isOn })}
        />
      }
    >
      <RingingWakeUpBanner wakeSessionStore={wakeSessionStore} />
      {isEnabled && (
        <>
          <PermissionBanner permissionsStore={permissionsStore} permissionName="exactAlarms" />
          <PermissionBanner
            permissionsStore={permissionsStore}
            permissionName="postNotifications"
          />
        </>
      )}
      <HeroCard
        isIllustrationDecorative
        isInactive={!isEnabled}
        contentStyle={styles.hero}
        illustration={
          <BandIllustration model={bandConnection.model} width={84}>
            <BandAlertFace iconId="alarm" title={t('alarms.ringing.wakeUp')} body="" />
          </BandIllustration>
        }
      >
        <TimeFigure timeText={formatters.formatTimeOfDay(parseTimeOfDay(time))} />
        <Text variant="caption" tone="neutral">
          {isEnabled ? describeNextRing(ringMs, formatters, t) : t('alarms.off')}
        </Text>
        <Button
          label={t('alarms.wakeUp.setTime')}
          variant="inverse"
          isCompact
          style={styles.timeButton}
          onPress={() => setIsPickerOpen(true)}
        />
      </HeroCard>
      <Card
        title={t('alarms.wakeUp.days')}
        accessory={
          <Text variant="caption" tone="neutral">
            {formatters.formatWeekdayMask(weekdayMask)}
          </Text>
        }
      >
        <WeekdayPicker
          weekdayMask={weekdayMask}
          onChange={(mask) => wakeUpStore.updateSettings({ weekdayMask: mask })}
        />
      </Card>
      <WakeUpRampCard
        notice={rampNotice}
        ringMs={ringMs}
        rampMinutes={rampMinutes}
        isDisabled={!bandConnection.hasCapability('vibrationPattern')}
        onChange={(minutes) => wakeUpStore.updateSettings({ rampMinutes: minutes })}
      />
      <RowGroup>
        <Row
          icon="gesture-tap"
          tone="amber"
          title={t('alarms.wakeUp.stopTitle')}
          subtitle={t(`alarms.stopHint.${getWakeStopMethod(bandConnection)}`)}
        />
        {!isRelay && (
          <Row
            icon="cellphone-sound"
            tone="blue"
            title={t('alarms.wakeUp.phoneTitle')}
            subtitle={t('alarms.wakeUp.phoneCaption')}
          />
        )}
      </RowGroup>
      <TimePicker
        isVisible={isPickerOpen}
        title={t('alarms.wakeUp.title')}
        value={parseTimeOfDay(time)}
        onConfirm={(value) =>
          wakeUpStore.updateSettings({ time: serializeTimeOfDay(value), isEnabled: true })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', justifyContent: 'center' },
  timeButton: { marginTop: SPACING.screenMargin },
});
