import { VIBRATION_CATEGORY_CODES, type VibrationCategory } from '../../huami-common/pulse-encoder';
import type { VibrationPulse } from '../../vibration-pattern';
import { encodeVibrationPattern, VIBRATION_CODEC } from '../codecs/vibration-codec';
import type { ServiceChannel } from '../service-channel';

/**
 * A pattern is a stored setting of a category, not a field of an alert. It cannot be read back and
 * the official app may change it between connections, so the cache lasts for one session.
 */
export class VibrationService {
  private readonly storedPatternKeys = new Map<VibrationCategory, string>();

  constructor(private readonly channel: ServiceChannel) {}

  /** Writes nothing if the category already holds `pulses`. */
  async storePattern(category: VibrationCategory, pulses: VibrationPulse[]): Promise<void> {
    if (this.storedPatternKeys.get(category) === JSON.stringify(pulses)) return;
    await this.writePattern(category, pulses, { shouldPlay: false });
  }

  /** Vibrates with nothing on the screen. The `app` category leaves the alarm pattern intact. */
  playPattern(pulses: VibrationPulse[]): Promise<void> {
    return this.writePattern('app', pulses, { shouldPlay: true });
  }

  private async writePattern(
    category: VibrationCategory,
    pulses: VibrationPulse[],
    options: { shouldPlay: boolean },
  ): Promise<void> {
    const command = encodeVibrationPattern(VIBRATION_CATEGORY_CODES[category], pulses, options);
    // Without an ack, the band may hold either pattern.
    this.storedPatternKeys.delete(category);
    await this.channel.sendCommand(VIBRATION_CODEC, command);
    this.storedPatternKeys.set(category, JSON.stringify(pulses));
  }
}
