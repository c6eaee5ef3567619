import type { MusicKey } from '../../../src/band/band-event';

export const MUSIC_KEY_CODES: Record<MusicKey, number> = {
  play: 0x00,
  pause: 0x01,
  next: 0x03,
  previous: 0x04,
  volumeUp: 0x05,
  volumeDown: 0x06,
};
