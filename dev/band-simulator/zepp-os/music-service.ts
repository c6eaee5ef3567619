import type { BandInput } from '../band-firmware';
import { MUSIC_KEY_CODES } from '../huami-common/music-keys';
import { applyMusicPayload } from '../huami-common/payload-parsers';
import type { PayloadParser } from '../payload-parser';
import type { ServiceContext, SimulatedService } from './simulated-service';

/** The band ignores updates for this long after its music screen opens. */
const SCREEN_OPENING_MS = 100;

export function createMusicService({ hardware, sendMessage }: ServiceContext): SimulatedService {
  let isScreenOpening = false;

  function handleUpdate(parser: PayloadParser) {
    const fields = parser.readBytes();
    if (!isScreenOpening) applyMusicPayload(hardware.state, fields);
  }

  function openScreen() {
    isScreenOpening = true;
    hardware.startTimer(SCREEN_OPENING_MS, () => (isScreenOpening = false));
    sendMessage(0x04, 0x01);
  }

  function handleInput(input: BandInput) {
    if (input.type === 'pressMusicKey') sendMessage(0x05, MUSIC_KEY_CODES[input.key]);
    if (input.type !== 'setMusicScreen') return;
    if (input.isOpen) openScreen();
    else sendMessage(0x04, 0x02);
  }

  return { commands: { 0x03: handleUpdate }, handleInput };
}
