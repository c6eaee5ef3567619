import type { BandBattery, BandEvent, MusicKey } from '../band-event';
import type { Message, MessageOf } from './messages/decode-message';
import { restoreEmoji } from './messages/emoji';
import { isCallReference } from './messages/notification-messages';
import { CHARGE_STATE_CHARGING } from './messages/system-messages';

/** Key 2 is stop, which the app treats as pause. */
const MUSIC_KEYS: Record<number, MusicKey> = {
  0: 'play',
  1: 'pause',
  2: 'pause',
  3: 'previous',
  4: 'next',
};
const MEDIA_KEY_VOLUME = 5;
const MAX_VOLUME_PERCENT = 100;

export function toBandBattery({ percent, chargeState }: MessageOf<'battery'>): BandBattery {
  return { batteryPercent: percent, isCharging: chargeState === CHARGE_STATE_CHARGING };
}

/** Converts unrequested messages to events. */
export class EventMapper {
  /** The level that the band shows. A volume key reports the new level, not a direction. */
  volumePercent = MAX_VOLUME_PERCENT / 2;

  mapMessage(message: Message): BandEvent[] {
    switch (message.kind) {
      case 'battery':
        return [{ type: 'battery', ...toBandBattery(message) }];
      case 'callRejected':
        return [{ type: 'callRejected' }];
      case 'callMuted':
        return [{ type: 'callSilenced' }];
      case 'findPhone':
        return [{ type: 'findPhone', isActive: message.isActive }];
      case 'findBand':
        return message.isActive ? [] : [{ type: 'findBandStopped' }];
      case 'alarms':
        return [{ type: 'alarmsChanged' }];
      case 'musicInfoRequest':
        return [{ type: 'musicScreen', isOpen: true }];
      case 'mediaKey': {
        const key = this.resolveMusicKey(message);
        return key ? [{ type: 'musicKey', key }] : [];
      }
      case 'notificationsDismissed':
        return message.references
          .filter((reference) => !isCallReference(reference))
          .map(({ notificationId }) => ({ type: 'alertDismissed', notificationId }));
      case 'replyRequest': {
        if (isCallReference(message.reference)) return [];
        const { notificationId } = message.reference;
        return [{ type: 'reply', notificationId, text: restoreEmoji(message.text) }];
      }
      default:
        return [];
    }
  }

  private resolveMusicKey({ key, volume }: MessageOf<'mediaKey'>): MusicKey | undefined {
    if (key !== MEDIA_KEY_VOLUME) return MUSIC_KEYS[key];
    const isIncrease = volume > this.volumePercent || volume === MAX_VOLUME_PERCENT;
    this.volumePercent = volume;
    return isIncrease ? 'volumeUp' : 'volumeDown';
  }
}
