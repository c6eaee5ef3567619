import { Emitter } from '../../platform/emitter';
import type { PhoneNotifications } from '../../platform/phone-notifications';
import type { BandAdapter } from '../band-adapter';
import { createUnsupportedOperation } from '../band-error';
import type { BandEvent } from '../band-event';
import type { OutboundAlert } from '../outbound-alert';

// Some official apps clear an alert from the band when its notification is removed, so the
// notification stays long enough to be read there.
const RELAY_TIMEOUT_MS = 30_000;
const CALL_NOTIFICATION_ID = 'relay-call';

// Android shows at most 24 or 50 notifications per app, depending on the release.
const NOTIFICATION_SLOT_COUNT = 16;

const resolveImmediately = () => Promise.resolve();

/** Posts each alert as an Android notification, which the official app forwards to the band. */
export class RelayAdapter implements BandAdapter {
  readonly events = new Emitter<BandEvent>();

  // The official app owns the link and the band's clock.
  readonly authenticate = resolveImmediately;
  readonly initialize = resolveImmediately;
  readonly syncTime = resolveImmediately;

  readonly removeAlert = createUnsupportedOperation('removeAlert');
  readonly setQuickReplies = createUnsupportedOperation('setQuickReplies');
  readonly readAlarms = createUnsupportedOperation('readAlarms');
  readonly setAlarm = createUnsupportedOperation('setAlarm');
  readonly deleteAlarm = createUnsupportedOperation('deleteAlarm');
  readonly openAlarmScreen = createUnsupportedOperation('openAlarmScreen');
  readonly closeAlarmScreen = createUnsupportedOperation('closeAlarmScreen');
  readonly readReminders = createUnsupportedOperation('readReminders');
  readonly setReminder = createUnsupportedOperation('setReminder');
  readonly deleteReminder = createUnsupportedOperation('deleteReminder');
  readonly setMusicInfo = createUnsupportedOperation('setMusicInfo');
  readonly startFindBand = createUnsupportedOperation('startFindBand');
  readonly stopFindBand = createUnsupportedOperation('stopFindBand');
  readonly stopFindPhone = createUnsupportedOperation('stopFindPhone');
  readonly readBattery = createUnsupportedOperation('readBattery');
  readonly uploadFile = createUnsupportedOperation('uploadFile');

  constructor(
    private readonly phoneNotifications: PhoneNotifications,
    private readonly getChannelName: () => string,
  ) {}

  dispose(): void {
    this.events.removeAllListeners();
  }

  sendAlert(alert: OutboundAlert): Promise<void> {
    if (alert.kind === 'callEnded') {
      return this.phoneNotifications.cancelNotification(CALL_NOTIFICATION_ID);
    }
    const slotIndex = alert.notificationId % NOTIFICATION_SLOT_COUNT;
    return this.phoneNotifications.showNotification({
      id: alert.kind === 'call' ? CALL_NOTIFICATION_ID : `relay-${slotIndex}`,
      channelId: 'relay',
      channelName: this.getChannelName(),
      // An official app may skip a notification that has an empty field.
      title: alert.title || alert.appName,
      body: alert.body || alert.appName,
      timeoutMs: RELAY_TIMEOUT_MS,
    });
  }
}
