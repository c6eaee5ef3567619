import type { NowPlaying } from '../../../platform/media-control';
import type { MusicKey } from '../../band-event';
import { joinBytes } from '../../bytes';
import { encodeTrack, encodeVolume } from '../../huami-common/music-encoder';
import { MUSIC_KEYS_BY_CODE } from '../../huami-common/music-keys';
import type { ServiceCodec } from './service-codec';

const OPCODE_UPDATE = 0x03;
const OPCODE_SCREEN = 0x04;
const OPCODE_BUTTON = 0x05;

const SCREEN_OPENED = 0x01;
const SCREEN_CLOSED = 0x02;

export type MusicMessage =
  { type: 'music-screen'; isOpen: boolean } | { type: 'music-button'; key: MusicKey };

export const MUSIC_CODEC: ServiceCodec<MusicMessage> = {
  endpoint: 0x001b,
  readMessage(opcode, reader) {
    const code = reader.readUint8();
    if (opcode === OPCODE_SCREEN && (code === SCREEN_OPENED || code === SCREEN_CLOSED)) {
      return { type: 'music-screen', isOpen: code === SCREEN_OPENED };
    }
    const key = MUSIC_KEYS_BY_CODE[code];
    return opcode === OPCODE_BUTTON && key ? { type: 'music-button', key } : undefined;
  },
};

export function encodeTrackUpdate(nowPlaying: NowPlaying | null): Uint8Array {
  return joinBytes(OPCODE_UPDATE, encodeTrack(nowPlaying));
}

export function encodeVolumeUpdate(volumePercent: number): Uint8Array {
  return joinBytes(OPCODE_UPDATE, encodeVolume(volumePercent));
}
