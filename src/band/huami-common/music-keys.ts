import type { MusicKey } from '../band-event';

export const MUSIC_KEYS_BY_CODE: Partial<Record<number, MusicKey>> = {
  0x00: 'play',
  0x01: 'pause',
  0x03: 'next',
  0x04: 'previous',
  0x05: 'volumeUp',
  0x06: 'volumeDown',
};
