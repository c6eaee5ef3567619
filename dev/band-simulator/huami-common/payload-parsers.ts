import type { VibrationPulse } from '../../../src/band/vibration-pattern';
import type { BandState } from '../band-state';
import { PayloadParser } from '../payload-parser';

const PULSE_BYTES = 4;
const MAX_PATTERN_DURATION_MS = 10_000;

const MUSIC_FLAGS = {
  state: 0x01,
  artist: 0x02,
  album: 0x04,
  track: 0x08,
  duration: 0x10,
  volume: 0x40,
};

export function parsePulsePairs(bytes: Uint8Array): VibrationPulse[] {
  const parser = new PayloadParser(bytes);
  const pulses = Array.from({ length: Math.ceil(bytes.length / PULSE_BYTES) }, () => ({
    onMs: parser.readUint16(),
    offMs: parser.readUint16(),
  }));
  const durationMs = pulses.reduce((totalMs, { onMs, offMs }) => totalMs + onMs + offMs, 0);
  if (durationMs > MAX_PATTERN_DURATION_MS) {
    throw new RangeError(`Vibration pattern is too long: durationMs=${durationMs}`);
  }
  return pulses;
}

/** `bytes` starts at the flags byte. */
export function applyMusicPayload(state: BandState, bytes: Uint8Array): void {
  const parser = new PayloadParser(bytes);
  const flags = parser.readUint8();
  const readOptionalText = (flag: number) => (flags & flag ? parser.readTerminatedText() : '');
  if (flags & MUSIC_FLAGS.state) {
    // The playback state is followed by a zero byte and the position, which is not recorded.
    const [playbackState] = parser.readBytes(4);
    const artist = readOptionalText(MUSIC_FLAGS.artist);
    readOptionalText(MUSIC_FLAGS.album);
    const track = readOptionalText(MUSIC_FLAGS.track);
    if (flags & MUSIC_FLAGS.duration) parser.readUint16();
    state.music = track || artist ? { track, artist, isPlaying: playbackState === 1 } : null;
  }
  if (flags & MUSIC_FLAGS.volume) state.volumePercent = parser.readUint8();
  parser.expectEnd();
}
