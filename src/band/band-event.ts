import type { BandError } from './band-error';

export type MusicKey = 'play' | 'pause' | 'next' | 'previous' | 'volumeUp' | 'volumeDown';

export interface BandBattery {
  batteryPercent: number;
  isCharging: boolean;
}

/** Where the protocol numbers its frames, a frame that arrives twice gives one event. */
export type BandEvent =
  | ({ type: 'battery' } & BandBattery)
  | {
      type: 'deviceInfo';
      firmwareVersion: string;
      hardwareVersion: string | null;
      sourceId?: number | null;
    }
  | { type: 'buttonPressed' }
  | { type: 'musicKey'; key: MusicKey }
  /** A protocol with no closing event only ever reports `isOpen: true`. */
  | { type: 'musicScreen'; isOpen: boolean }
  | { type: 'callRejected' }
  | { type: 'callSilenced' }
  | { type: 'reply'; notificationId: number; text: string }
  | { type: 'alertDismissed'; notificationId: number }
  | { type: 'findPhone'; isActive: boolean }
  | { type: 'findBandStopped' }
  | { type: 'alarmsChanged' }
  /** During the handshake: the band waits for a tap on its screen. */
  | { type: 'confirmationRequested' }
  /** The session cannot continue, as after a takeover. BandConnection closes it and reconnects. */
  | { type: 'sessionFailed'; error: BandError };
