import { Button } from '../../../src/ui/button';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import { Row, RowGroup } from '../../../src/ui/row';
import { StatusPill } from '../../../src/ui/status-pill';
import type { AppHarness } from '../../app-harness';
import {
  CALL_NOTIFICATION_KEY,
  postCallNotification,
  postMissedCall,
  SAMPLE_DIALER,
} from '../../samples/sample-calls';
import type { PanelProps, PanelSection } from '../panel-section';

const CALL_TYPE_ONGOING = 2;

const CALLERS = [
  { label: 'Mum calls', title: 'Mum', phoneNumber: '2025550143' },
  { label: 'Stranger calls', title: '(202) 555-0199', phoneNumber: '+12025550199' },
  { label: 'Withheld number calls', title: 'Private number', phoneNumber: '' },
];

/** Reports the call twice, as Android does: by the phone state and by the dialer's notification. */
function startCellularCall(harness: AppHarness, title: string, phoneNumber: string): void {
  harness.platform.telephony.onCallRejected = () => endCall(harness);
  harness.platform.telephony.setCallState('ringing', phoneNumber);
  postCallNotification(harness, { ...SAMPLE_DIALER, title, text: 'Incoming call' });
}

function endCall({ platform: { notificationListener, telephony } }: AppHarness): void {
  if (telephony.callState !== 'idle') telephony.setCallState('idle');
  notificationListener.removeNotification(CALL_NOTIFICATION_KEY);
}

function CallCard({ harness }: PanelProps) {
  const { notificationListener, telephony } = harness.platform;
  const call = notificationListener.activeNotifications.get(CALL_NOTIFICATION_KEY);
  if (!call) {
    return (
      <Card title="Call the phone">
        <ChipGroup>
          {CALLERS.map(({ label, title, phoneNumber }) => (
            <Chip
              key={label}
              label={label}
              icon="phone-incoming-outline"
              onPress={() => startCellularCall(harness, title, phoneNumber)}
            />
          ))}
          <Chip
            label="Internet call"
            icon="video-wireless-outline"
            onPress={() => postCallNotification(harness)}
          />
        </ChipGroup>
      </Card>
    );
  }

  const { packageId, appLabel, title } = call;
  const answerCall = () => {
    if (telephony.callState === 'ringing') telephony.setCallState('offhook');
    postCallNotification(harness, {
      ...call,
      callType: CALL_TYPE_ONGOING,
      text: 'Call in progress',
    });
  };
  const missCall = () => {
    endCall(harness);
    postMissedCall(harness, { packageId, appLabel, text: title });
  };

  return call.callType === CALL_TYPE_ONGOING ? (
    <Card title={title ?? ''} accessory={<StatusPill hasDot label="In a call" />}>
      <Button
        label="Hang up"
        icon="phone-hangup"
        tone="red"
        isCompact
        onPress={() => endCall(harness)}
      />
    </Card>
  ) : (
    <Card title={title ?? ''} accessory={<StatusPill hasDot label="Ringing" tone="amber" />}>
      <Button label="Answer on the phone" icon="phone" isCompact onPress={answerCall} />
      <Button
        label="Miss the call"
        icon="phone-missed"
        variant="tonal"
        isCompact
        onPress={missCall}
      />
    </Card>
  );
}

function CallsSection({ harness }: PanelProps) {
  const { notificationListener, telephony } = harness.platform;
  const lastReply = notificationListener.sentReplies.at(-1);

  return (
    <>
      <CallCard harness={harness} />
      <RowGroup>
        <Row
          icon={telephony.ringerMode === 'silent' ? 'volume-off' : 'volume-high'}
          tone="blue"
          title={`Ringer mode: ${telephony.ringerMode}`}
        />
        <Row
          icon="reply-outline"
          tone="violet"
          title={lastReply ? `Reply sent: ${lastReply.text}` : 'No reply sent yet'}
          subtitle="Smart Band 7 and later can reply to a message."
        />
      </RowGroup>
    </>
  );
}

export const section: PanelSection = {
  title: 'Calls',
  icon: 'phone-outline',
  sortIndex: 10,
  Component: CallsSection,
};
