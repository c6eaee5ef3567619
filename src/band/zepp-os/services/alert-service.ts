import { Mutex } from 'async-mutex';

import type { GattLink } from '../../../platform/bluetooth';
import type { Emitter } from '../../../platform/emitter';
import { BandError, toBandError } from '../../band-error';
import type { BandEvent } from '../../band-event';
import { confirmWrites } from '../../huami-common/device-information';
import type { VibrationCategory } from '../../huami-common/pulse-encoder';
import type { OutboundAlert } from '../../outbound-alert';
import { expandVibration } from '../../vibration-pattern';
import { encodeIconAppId } from '../codecs/icon-app-id';
import { LINK_CODEC, MTU_REQUEST } from '../codecs/link-codec';
import {
  encodeCallEnd,
  encodeIncomingCall,
  encodeNotification,
  encodeNotificationRemoval,
  encodeReplyAck,
  FIRST_TRAILER_VERSION,
  type IconRequest,
  NOTIFICATION_CAPABILITIES_REQUEST,
  NOTIFICATION_CODEC,
  type NotificationMessage,
} from '../codecs/notification-codec';
import type { ServiceChannel } from '../service-channel';
import type { IconService } from './icon-service';
import { VibrationService } from './vibration-service';

/** Shows notifications and calls, and reports what the owner does with them on the band. */
export class AlertService {
  private readonly vibration: VibrationService;
  // Each keeps a pattern write next to its alert. They are separate so that a call never waits.
  private readonly notificationMutex = new Mutex();
  private readonly callMutex = new Mutex();
  private readonly cachedAppIds = new Set<string>();
  private awaitedIcon: { appId: string; transfer: Promise<void> } | null = null;

  constructor(
    private readonly channel: ServiceChannel,
    private readonly link: GattLink,
    private readonly icons: IconService,
    private readonly events: Emitter<BandEvent>,
  ) {
    this.vibration = new VibrationService(channel);
    channel.subscribe(NOTIFICATION_CODEC, (message) => this.handleMessage(message));
  }

  async checkCapabilities(): Promise<void> {
    const { version } = await this.channel.sendRequest(
      NOTIFICATION_CODEC,
      NOTIFICATION_CAPABILITIES_REQUEST,
      'capabilities',
    );
    if (version >= FIRST_TRAILER_VERSION) {
      throw new BandError('protocol-error', `Unsupported notification service: version=${version}`);
    }
  }

  sendAlert(alert: OutboundAlert): Promise<void> {
    switch (alert.kind) {
      case 'call':
        return this.callMutex.runExclusive(() => this.showCall(alert));
      case 'callEnded':
        return this.callMutex.runExclusive(() => this.sendAndConfirm(encodeCallEnd()));
      case 'wakePulse':
        return this.notificationMutex.runExclusive(() =>
          this.vibration.playPattern(expandVibration(alert.vibration, alert.repeatCount)),
        );
      default:
        return this.notificationMutex.runExclusive(() => this.showNotification(alert));
    }
  }

  removeAlert(notificationId: number): Promise<void> {
    return this.notificationMutex.runExclusive(() =>
      this.sendPayload(encodeNotificationRemoval(notificationId)),
    );
  }

  private async showCall(alert: OutboundAlert): Promise<void> {
    await this.storePattern('call', alert);
    await this.sendAndConfirm(encodeIncomingCall(alert.title, alert.phoneNumber ?? ''));
  }

  private async showNotification(alert: OutboundAlert): Promise<void> {
    const { notificationId: id, title, body, appName, canReply } = alert;
    const kind = alert.iconId === 'sms' ? 'sms' : 'app';
    const appId = encodeIconAppId(alert);
    const payload = encodeNotification({ id, kind, appId, title, body, appName, canReply });
    await this.storePattern(kind, alert);
    if (this.cachedAppIds.has(appId)) await this.sendAndConfirm(payload);
    else await this.sendAndAwaitIcon(payload, appId);
  }

  /**
   * The band withholds a notification until it has the icon, and does not acknowledge it. A round
   * trip after the write gives the icon request time to arrive, so that a failed transfer rejects
   * and the alert is sent again. A later request is still served, but not awaited.
   */
  private async sendAndAwaitIcon(payload: Uint8Array, appId: string): Promise<void> {
    const awaitedIcon = { appId, transfer: Promise.resolve() };
    this.awaitedIcon = awaitedIcon;
    await this.sendPayload(payload);
    const roundTrip = this.channel.sendRequest(LINK_CODEC, MTU_REQUEST, 'mtu');
    const isAnswered = await this.awaitOptionalStep('round-trip', roundTrip);
    if (!isAnswered) await confirmWrites(this.link);
    await awaitedIcon.transfer;
    this.cachedAppIds.add(appId);
  }

  private async storePattern(category: VibrationCategory, alert: OutboundAlert): Promise<void> {
    const pulses = expandVibration(alert.vibration, alert.repeatCount);
    await this.awaitOptionalStep('vibration', this.vibration.storePattern(category, pulses));
  }

  /** Resolves whether `step` succeeded. Only the loss of the link fails the alert it belongs to. */
  private async awaitOptionalStep(stepName: string, step: Promise<unknown>): Promise<boolean> {
    try {
      await step;
      return true;
    } catch (error) {
      if (toBandError(error).code === 'disconnected') throw error;
      this.channel.logFailure(stepName, error);
      return false;
    }
  }

  private async sendAndConfirm(payload: Uint8Array): Promise<void> {
    await this.sendPayload(payload);
    await confirmWrites(this.link);
  }

  private sendPayload(payload: Uint8Array): Promise<void> {
    return this.channel.sendMessage(NOTIFICATION_CODEC, payload);
  }

  private handleMessage(message: NotificationMessage): void {
    switch (message.type) {
      case 'call-rejected':
        this.events.emit({ type: 'callRejected' });
        break;
      case 'call-muted':
        this.events.emit({ type: 'callSilenced' });
        break;
      case 'dismissed':
        this.events.emit({ type: 'alertDismissed', notificationId: message.id });
        break;
      case 'reply':
        this.channel.sendResponse(NOTIFICATION_CODEC, encodeReplyAck(message.id));
        this.channel.sendResponse(NOTIFICATION_CODEC, encodeNotificationRemoval(message.id));
        this.events.emit({ type: 'reply', notificationId: message.id, text: message.text });
        break;
      case 'icon-request':
        this.handleIconRequest(message);
        break;
    }
  }

  private handleIconRequest(request: IconRequest): void {
    this.cachedAppIds.delete(request.appId);
    const transfer = this.icons.serveIcon(request);
    transfer.catch((error: unknown) => this.channel.logFailure('icon', error));
    if (this.awaitedIcon?.appId === request.appId) this.awaitedIcon.transfer = transfer;
  }
}
