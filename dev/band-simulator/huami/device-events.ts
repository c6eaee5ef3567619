import type { BandInput } from '../band-firmware';
import { MUSIC_KEY_CODES } from '../huami-common/music-keys';

/** Returns the bytes that a band of `generation` notifies for `input`, or null if it sends none. */
export function buildDeviceEvent(input: BandInput, generation: number): number[] | null {
  switch (input.type) {
    case 'pressButton':
      return generation === 2 ? [0x04] : null;
    case 'rejectCall':
      return [0x07];
    case 'silenceCall':
      return [0x09];
    case 'stopFindBand':
      // A Mi Band 6 shows the signal as a call, which the owner rejects.
      return generation === 6 ? [0x07] : null;
    case 'setFindPhone':
      return generation >= 3 ? [input.isActive ? 0x08 : 0x0f] : null;
    case 'reportAlarmEdit':
      return generation >= 4 ? [0x0a] : null;
    case 'pressMusicKey':
      return generation >= 4 ? [0xfe, MUSIC_KEY_CODES[input.key]] : null;
    case 'setMusicScreen':
      return generation >= 4 ? [0xfe, input.isOpen ? 0xe0 : 0xe1] : null;
    default:
      return null;
  }
}
