import { toLocalDateTime } from '../../scheduler/local-time';
import type { AlertReference, OutboundAlert } from '../outbound-alert';
import { expandVibration, type VibrationPulse } from '../vibration-pattern';
import type { CallPatternClient } from './call-pattern-client';
import { getIconPackageId, type IconServer } from './icon-server';
import { substituteEmoji } from './messages/emoji';
import {
  encodeDismissNotification,
  encodeEndCall,
  encodePostNotification,
  encodeStartCall,
} from './messages/notification-messages';
import type { Vibrator } from './vibrator';
import type { XiaomiConnection } from './xiaomi-connection';

export class AlertSender {
  private ringingCall: OutboundAlert | null = null;

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly iconServer: IconServer,
    private readonly vibrator: Vibrator,
    private readonly callPatternClient: CallPatternClient,
  ) {}

  async sendAlert(alert: OutboundAlert): Promise<void> {
    const { connection, vibrator } = this;
    const pulses = expandVibration(alert.vibration, alert.repeatCount);
    if (alert.kind === 'call') return this.startCall(alert, pulses);
    if (alert.kind === 'callEnded') return this.endCall();
    if (alert.kind === 'wakePulse') return vibrator.playWakePulses(pulses);
    await this.postNotification(alert);
    // The alert is on the band, so a failure from here on must not make the queue send it again.
    connection.runDetached('play-vibration', vibrator.playPulses(pulses));
  }

  removeAlert(reference: AlertReference): Promise<void> {
    const { notificationId } = reference;
    const packageId = getIconPackageId(reference);
    return this.connection.sendCommand(encodeDismissNotification({ notificationId, packageId }));
  }

  private async startCall(alert: OutboundAlert, pulses: VibrationPulse[]): Promise<void> {
    const command = encodeStartCall({
      callerName: substituteEmoji(alert.title),
      phoneNumber: alert.phoneNumber,
      localTime: toLocalDateTime(alert.createdAt, this.connection.clock),
      // A reply to a call is an SMS, which this app does not send.
      canReply: false,
    });
    this.ringingCall = alert;
    const patternSelection = this.callPatternClient.selectPattern(pulses);
    await this.connection.sendConfirmedCommand(command);

    const playUnlessStored = async () => {
      const isStored = await patternSelection;
      if (!isStored && this.ringingCall === alert) await this.vibrator.playPulses(pulses);
    };
    this.connection.runDetached('play-vibration', playUnlessStored());
  }

  private async endCall(): Promise<void> {
    this.ringingCall = null;
    await this.connection.sendConfirmedCommand(encodeEndCall());
    // Repeats a read that failed, so that the next call can store its pattern.
    this.connection.runDetached('load-patterns', this.callPatternClient.loadList());
  }

  private postNotification(alert: OutboundAlert): Promise<void> {
    this.iconServer.registerIcon(alert);
    const command = encodePostNotification({
      notificationId: alert.notificationId,
      packageId: getIconPackageId(alert),
      appName: substituteEmoji(alert.appName),
      title: substituteEmoji(alert.title),
      body: substituteEmoji(alert.body),
      localTime: toLocalDateTime(alert.createdAt, this.connection.clock),
      canReply: alert.canReply,
    });
    return this.connection.sendConfirmedCommand(command);
  }
}
