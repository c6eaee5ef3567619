import type { VibrationPulse } from '../../../src/band/vibration-pattern';
import type { CancelTimer } from '../../../src/platform/clock';
import type { BandHardware } from '../band-firmware';
import { parsePulsePairs } from '../huami-common/payload-parsers';
import { PayloadParser } from '../payload-parser';
import { getGeneration } from './generation';

const PATTERN_CATEGORIES = { app: 0x00, call: 0x01, sms: 0x02 };
const FLAG_PATTERN = 0x40;
const FLAG_PREVIEW = 0x80;
const FIND_PATTERN_DURATION_MS = 12_000;

/** The band's motor and stored patterns. They outlive each link. */
export class SimulatedVibration {
  private readonly storedPatterns = new Map<number, VibrationPulse[]>();
  private signal: { startedAtMs: number; cancelTimer: CancelTimer } | null = null;

  constructor(private readonly hardware: BandHardware) {}

  handlePatternCommand(payload: Uint8Array): void {
    const parser = new PayloadParser(payload);
    parser.expectBytes(0x20);
    const category = parser.readUint8(0x09);
    const flags = parser.readUint8();
    const pulses = parsePulsePairs(parser.readBytes());
    if ((flags & ~FLAG_PREVIEW) !== FLAG_PATTERN + pulses.length) {
      throw new Error(`Wrong pattern flags: flags=${flags}, pulseCount=${pulses.length}`);
    }
    if (flags & FLAG_PREVIEW) {
      this.hardware.state.playPulses(pulses);
    } else {
      this.storedPatterns.set(category, pulses);
      this.hardware.state.writeCounts.pattern += 1;
    }
  }

  playStoredPattern(category: keyof typeof PATTERN_CATEGORIES): void {
    this.hardware.state.playPulses(this.storedPatterns.get(PATTERN_CATEGORIES[category]) ?? []);
  }

  /** `parser` is positioned after the command byte. */
  playEqualPulses(parser: PayloadParser): void {
    const pulse = { onMs: parser.readUint16(), offMs: parser.readUint16() };
    this.hardware.state.playPulses(Array.from({ length: parser.readUint8() }, () => pulse));
  }

  /** Alert level 3 plays the find-band pattern once. */
  startSignal(): void {
    const { hardware } = this;
    this.clearSignal();
    hardware.state.isFindBandActive = true;
    this.signal = {
      startedAtMs: hardware.getNowMs(),
      cancelTimer: hardware.startTimer(FIND_PATTERN_DURATION_MS, () => this.clearSignal()),
    };
  }

  /** On a Mi Band 3, the phone forms each pulse by starting and stopping the signal. */
  stopSignal(): void {
    const { hardware, signal } = this;
    if (signal && getGeneration(hardware.model.id) === 3) {
      const { startedAtMs } = signal;
      hardware.state.playedPulses.push({ startedAtMs, onMs: hardware.getNowMs() - startedAtMs });
    }
    this.clearSignal();
  }

  private clearSignal(): void {
    this.signal?.cancelTimer();
    this.signal = null;
    this.hardware.state.isFindBandActive = false;
  }
}
