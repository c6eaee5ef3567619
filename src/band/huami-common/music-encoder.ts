import type { NowPlaying } from '../../platform/media-control';
import { encodeCString, encodeUint16, joinBytes } from '../bytes';
import { truncateToLength } from '../text-truncation';

/** The band ignores music information that arrives sooner after its music screen opens. */
export const MUSIC_SCREEN_DELAY_MS = 100;

const FLAG_STATE = 0x01;
const FLAG_ARTIST = 0x02;
const FLAG_ALBUM = 0x04;
const FLAG_TRACK = 0x08;
const FLAG_DURATION = 0x10;
const FLAG_VOLUME = 0x40;

const MAX_TEXT_LENGTH = 80;
const MAX_SECONDS = 0xffff;

const NOTHING_PLAYING: NowPlaying = {
  track: '',
  artist: '',
  album: '',
  isPlaying: false,
  positionSeconds: 0,
  durationSeconds: 0,
};

/** Layout: the flags of the fields that are present, then those fields in flag order. */
export function encodeTrack(nowPlaying: NowPlaying | null): Uint8Array {
  const { track, artist, album, isPlaying, positionSeconds, durationSeconds } =
    nowPlaying ?? NOTHING_PLAYING;
  const stateBytes = joinBytes(Number(isPlaying), 0, encodeSeconds(positionSeconds));
  const fields = [
    { flag: FLAG_STATE, isPresent: true, bytes: stateBytes },
    createTextField(FLAG_ARTIST, artist),
    createTextField(FLAG_ALBUM, album),
    createTextField(FLAG_TRACK, track),
    { flag: FLAG_DURATION, isPresent: durationSeconds > 0, bytes: encodeSeconds(durationSeconds) },
  ].filter((field) => field.isPresent);
  const flags = fields.reduce((mask, field) => mask | field.flag, 0);
  return joinBytes(flags, ...fields.map((field) => field.bytes));
}

export function encodeVolume(volumePercent: number): Uint8Array {
  return Uint8Array.of(FLAG_VOLUME, Math.round(volumePercent));
}

function createTextField(flag: number, text: string) {
  const bytes = encodeCString(truncateToLength(text, MAX_TEXT_LENGTH));
  return { flag, isPresent: text !== '', bytes };
}

function encodeSeconds(seconds: number): Uint8Array {
  return encodeUint16(Math.min(Math.max(Math.round(seconds), 0), MAX_SECONDS));
}
