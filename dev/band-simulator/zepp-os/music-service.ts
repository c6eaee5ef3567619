import type { MusicKey } from '../../../src/band/band-event';
import type { BandInput } from '../band-firmware';
import type { PayloadParser } from '../huami-2021/payload-parser';
import { applyMusicPayload } from '../huami-common/payload-parsers';
import type { ServiceContext, SimulatedService } from './simulated-service';

/** The band ignores updates for this long after its music screen opens. */
const SCREEN_OPENING_MS = 100;

const KEY_CODES: Record<MusicKey, number> = {
  play: 0x00,
  pause: 0x01,
  next: 0x03,
  previous: 0x04,
  volumeUp: 0x05,
  volumeDown: 0x06,
};

export function createMusicService({ hardware, send }: ServiceContext): SimulatedService {
  let isScreenOpening = false;

  function handleUpdate(parser: PayloadParser) {
    const fields = parser.readBytes();
    if (!isScreenOpening) applyMusicPayload(hardware.state, fields);
  }

  function openScreen() {
    isScreenOpening = true;
    hardware.startTimer(SCREEN_OPENING_MS, () => (isScreenOpening = false));
    send(0x04, 0x01);
  }

  function handleInput(input: BandInput) {
    if (input.type === 'pressMusicKey') send(0x05, KEY_CODES[input.key]);
    if (input.type !== 'setMusicScreen') return;
    if (input.isOpen) openScreen();
    else send(0x04, 0x02);
  }

  return { commands: { 0x03: handleUpdate }, handleInput };
}
