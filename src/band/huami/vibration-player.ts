import { equalBytes } from '@noble/ciphers/utils.js';

import type { VibrationCategory } from '../huami-common/pulse-encoder';
import type { VibrationPulse } from '../vibration-pattern';
import { CHUNKED_CHANNELS } from './chunked-framing';
import type { HuamiSession } from './huami-session';
import { encodePulseSteps, encodeVibrationPattern } from './vibration-encoder';

/** Produces a chosen vibration by the best method that the session has. */
export class VibrationPlayer {
  /** Not kept between sessions, because the official app may overwrite a pattern meanwhile. */
  private readonly storedPatterns = new Map<VibrationCategory, Uint8Array>();
  private playbackId = 0;

  constructor(private readonly session: HuamiSession) {}

  private get canUsePatterns(): boolean {
    return this.session.profile.hasStoredPatterns && this.session.link.canSendCommands;
  }

  /** Sets the vibration of the next alerts in `category`, if the band can store one. */
  async storePattern(category: VibrationCategory, pulses: VibrationPulse[]): Promise<void> {
    if (!this.canUsePatterns) return;
    const payload = encodeVibrationPattern(category, pulses, 'store');
    const storedPayload = this.storedPatterns.get(category);
    if (storedPayload && equalBytes(storedPayload, payload)) return;
    // If the write fails, the band may hold either pattern.
    this.storedPatterns.delete(category);
    await this.session.link.writeChunked(CHUNKED_CHANNELS.vibration, payload);
    this.storedPatterns.set(category, payload);
  }

  /** Vibrates without an alert, and replaces any playback that the phone is still timing. */
  async playPulses(pulses: VibrationPulse[], startDelayMs = 0): Promise<void> {
    const { link, profile, timers } = this.session;
    this.cancelPlayback();
    const { playbackId } = this;
    if (startDelayMs > 0) await timers.waitForDelay(startDelayMs);
    if (this.canUsePatterns) {
      const payload = encodeVibrationPattern('app', pulses, 'preview');
      await link.writeChunked(CHUNKED_CHANNELS.vibration, payload);
      return;
    }
    for (const { bytes, durationMs } of encodePulseSteps(pulses, profile.pulseMethod)) {
      if (playbackId !== this.playbackId) return;
      await link.write('alert-level', bytes);
      await timers.waitForDelay(durationMs);
    }
  }

  cancelPlayback(): void {
    this.playbackId += 1;
  }
}
