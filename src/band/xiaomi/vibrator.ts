import { BandError } from '../band-error';
import type { BandModel } from '../band-models';
import type { VibrationPulse } from '../vibration-pattern';
import { encodeFindBand } from './messages/system-messages';
import { encodePlayVibration, toSegments } from './messages/vibration-messages';
import type { XiaomiConnection } from './xiaomi-connection';

/** The two commands that drive the motor: the pattern preview and the find-band signal. */
export class Vibrator {
  /** True from the owner's request until they stop it, on the phone or on the band. */
  private isFindBandActive = false;
  private readonly canFindBand: boolean;

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly model: BandModel,
  ) {
    this.canFindBand = model.capabilities.findBand !== undefined;
    connection.messages.subscribe((message) => {
      if (message.kind === 'findBand' && !message.isActive) this.isFindBandActive = false;
    });
  }

  async setFindBand(isActive: boolean): Promise<void> {
    if (!this.canFindBand) {
      throw new BandError('unsupported-operation', `No findBand: modelId=${this.model.id}`);
    }
    this.isFindBandActive = isActive;
    await this.connection.sendCommand(encodeFindBand(isActive));
  }

  /** Leaves the band's screen and its stored patterns unchanged. */
  async playPulses(pulses: readonly VibrationPulse[]): Promise<void> {
    const segments = toSegments(pulses);
    if (segments.at(-1)?.isOn === false) segments.pop();
    if (!segments.some((segment) => segment.isOn)) return;
    await this.connection.sendCommand(encodePlayVibration(segments));
  }

  /**
   * No notification accompanies a wake pulse, so a band that ignores the preview would stay still.
   * The find-band signal is confirmed to work, and here its screen covers no text.
   */
  async playWakePulses(pulses: readonly VibrationPulse[]): Promise<void> {
    if (!this.canFindBand) return this.playPulses(pulses);
    for (const [index, { onMs, offMs }] of pulses.entries()) {
      if (onMs > 0) await this.playFindBandPulse(onMs);
      if (index < pulses.length - 1) await this.connection.waitForDelay(offMs);
    }
  }

  private async playFindBandPulse(durationMs: number): Promise<void> {
    await this.connection.sendCommand(encodeFindBand(true));
    await this.connection.waitForDelay(durationMs);
    if (!this.isFindBandActive) await this.connection.sendCommand(encodeFindBand(false));
  }
}
