import { parsePulsePairs } from '../huami-common/payload-parsers';
import type { PayloadParser } from '../payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

const MAX_CATEGORY = 0x09;
const BYTES_PER_PULSE = 4;

export function createVibrationService(context: ServiceContext): SimulatedService {
  const { hardware, memory, sendMessage } = context;

  function setPattern(parser: PayloadParser) {
    const category = parser.readUint8(MAX_CATEGORY);
    const isCustom = parser.readBoolean();
    const shouldPlay = parser.readBoolean();
    const pulses = parsePulsePairs(parser.readBytes(parser.readUint8() * BYTES_PER_PULSE));
    hardware.state.writeCounts.pattern += 1;
    if (isCustom) memory.patternsByCategory.set(category, pulses);
    else memory.patternsByCategory.delete(category);
    if (shouldPlay) hardware.state.playPulses(pulses);
    sendMessage(0x04, STATUS_SUCCESS);
  }

  return { commands: { 0x03: setPattern } };
}
