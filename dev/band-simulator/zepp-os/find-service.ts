import type { CancelTimer } from '../../../src/platform/clock';
import type { BandInput } from '../band-firmware';
import type { PayloadParser } from '../payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

// Version 1 plays its pattern once per request.
const SERVICE_VERSION = 1;
const PATTERN_DURATION_MS = 10_000;

export function createFindService({ hardware, sendMessage }: ServiceContext): SimulatedService {
  const { state } = hardware;
  let cancelPatternTimer: CancelTimer | null = null;

  function sendCapabilities() {
    sendMessage(0x02, STATUS_SUCCESS, SERVICE_VERSION);
  }

  function startSignal() {
    cancelPatternTimer?.();
    cancelPatternTimer = hardware.startTimer(PATTERN_DURATION_MS, stopSignal);
    state.isFindBandActive = true;
    sendMessage(0x04);
  }

  function stopSignal() {
    cancelPatternTimer?.();
    state.isFindBandActive = false;
  }

  function stopFindPhone() {
    state.isFindPhoneActive = false;
  }

  function handleInput(input: BandInput) {
    if (input.type === 'stopFindBand') sendMessage(0x07);
    if (input.type === 'setFindPhone') sendMessage(input.isActive ? 0x11 : 0x13);
  }

  return {
    commands: {
      0x01: sendCapabilities,
      0x03: startSignal,
      0x06: stopSignal,
      0x12: validateFindPhoneAck,
      0x14: stopFindPhone,
    },
    handleInput,
    dispose: stopSignal,
  };
}

function validateFindPhoneAck(parser: PayloadParser): void {
  parser.expectBytes(STATUS_SUCCESS);
}
