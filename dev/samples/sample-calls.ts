import { NOTIFICATION_FLAGS, type RawNotification } from '../../src/platform/raw-notification';
import type { AppHarness } from '../app-harness';
import { buildNotification } from '../fake-platform/notification-builders';
import { getSampleApp } from './sample-apps';

export const SAMPLE_DIALER = { packageId: 'com.google.android.dialer', appLabel: 'Phone' };
export const CALL_NOTIFICATION_KEY = '0|call|20|null|10100';

/** Posts a ringing CallStyle notification now. By default it is an internet call from Maya. */
export function postCallNotification(
  harness: AppHarness,
  fields: Partial<RawNotification> = {},
): void {
  harness.platform.notificationListener.postNotification(
    buildNotification({
      ...getSampleApp('chat'),
      key: CALL_NOTIFICATION_KEY,
      postTime: harness.nowMs,
      category: 'call',
      importance: 4,
      flags: NOTIFICATION_FLAGS.ongoing,
      template: 'android.app.Notification$CallStyle',
      title: 'Maya',
      text: 'Incoming voice call',
      callType: 1,
      hasDeclineIntent: true,
      hasFullScreenIntent: true,
      ...fields,
    }),
  );
}

/** Posts the dialer's notification of a call that was missed now. By default it is from Mum. */
export function postMissedCall(harness: AppHarness, fields: Partial<RawNotification> = {}): void {
  harness.platform.notificationListener.postNotification(
    buildNotification({
      ...SAMPLE_DIALER,
      postTime: harness.nowMs,
      category: 'missed_call',
      title: 'Missed call',
      text: 'Mum',
      ...fields,
    }),
  );
}
