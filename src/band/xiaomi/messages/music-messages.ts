import type { MusicInfo } from '../../band-adapter';
import { truncateToLength } from '../../text-truncation';
import { substituteEmoji } from './emoji';
import { encodeCommand } from './envelope';
import type { FieldReader } from './protobuf';

const PLAYER_STATES = { none: 0, playing: 1, paused: 2 };
const MAX_TEXT_LENGTH = 128;
const MAX_VARINT_VALUE = 2 ** 31 - 1;

/** A player reports a negative position or duration for a live stream. */
function toVarintValue(value: number): number {
  return Math.min(Math.max(Math.round(value), 0), MAX_VARINT_VALUE);
}

function toBandText(text: string): string {
  return substituteEmoji(truncateToLength(text, MAX_TEXT_LENGTH));
}

export function encodeSetMusicInfo({ nowPlaying, volumePercent }: MusicInfo): Uint8Array {
  const playerFields = nowPlaying
    ? {
        1: nowPlaying.isPlaying ? PLAYER_STATES.playing : PLAYER_STATES.paused,
        4: toBandText(nowPlaying.track),
        5: toBandText(nowPlaying.artist),
        6: toVarintValue(nowPlaying.positionSeconds),
        7: toVarintValue(nowPlaying.durationSeconds),
      }
    : { 1: PLAYER_STATES.none };
  return encodeCommand('setMusicInfo', { 1: { ...playerFields, 2: toVarintValue(volumePercent) } });
}

export const MUSIC_DECODERS = {
  requestMusicInfo: () => ({ kind: 'musicInfoRequest' }) as const,
  pressMediaKey(payload: FieldReader) {
    if (!payload.hasField(2)) return null;
    const fields = payload.getMessage(2);
    return { kind: 'mediaKey', key: fields.getNumber(1), volume: fields.getNumber(2) } as const;
  },
};
