import type { AlertIconId } from '../../../src/band/alert-icons';
import { compareFirmwareVersions } from '../../../src/band/firmware-version';
import type { BandHardware } from '../band-firmware';
import type { ReceivedAlert } from '../band-state';
import { PayloadParser } from '../payload-parser';
import { getGeneration } from './generation';
import type { SimulatedVibration } from './simulated-vibration';

const CATEGORIES = { email: 0x01, call: 0x03, missedCall: 0x04, sms: 0x05, app: 0xfa };
const ALERT_LEVELS = { stop: 0x00, message: 0x01, call: 0x02, vibration: 0x03, pulses: 0xff };

/** Any other code up to MAX_ICON_CODE is an app's own icon or the generic one. */
const ICONS_BY_CODE: Partial<Record<number, AlertIconId>> = {
  0: 'wechat',
  7: 'whatsapp',
  10: 'alarm',
  12: 'instagram',
  13: 'message',
  17: 'star',
  21: 'calendar',
  22: 'messenger',
  25: 'telegram',
  35: 'weather',
};
const MAX_ICON_CODE = 36;

const MAX_HEADER_AND_TEXT_BYTES = 230;
const MI_BAND_2_MAX_TEXT_BYTES = 18;
const MI_BAND_2_ICON_DISPLAY_MS = 4_000;
const MI_BAND_2_FIRST_TEXT_FIRMWARE = '1.0.1.28';

/** Parses the three kinds of alert write, and records what the band shows. */
export class SimulatedAlerts {
  private readonly generation: number;
  /** On a Mi Band 2, the alert whose icon has been shown and whose text may follow. */
  private alertAwaitingText: ReceivedAlert | undefined;
  private iconShownAtMs = 0;

  constructor(
    private readonly hardware: BandHardware,
    private readonly vibration: SimulatedVibration,
  ) {
    this.generation = getGeneration(hardware.model.id);
  }

  handleChunkedAlert(payload: Uint8Array): void {
    const parser = new PayloadParser(payload);
    const category = parser.readUint8();
    if (this.generation >= 4) parser.expectZeros(4);
    parser.expectBytes(0x01);
    const iconId = readIcon(category, parser);
    const title = parser.readTerminatedText();
    const body = parser.readTerminatedText();
    const appName = parser.readTerminatedText();
    parser.expectEnd();
    if ([title, body, appName].includes('')) throw new Error('Alert has an empty field');
    const byteCount = payload.lastIndexOf(0x00, -2);
    if (byteCount > MAX_HEADER_AND_TEXT_BYTES) {
      throw new Error(`Alert text is too long: byteCount=${byteCount}`);
    }
    this.hardware.state.showAlert({
      iconId,
      title: title === ' ' ? '' : title,
      body: body === ' ' ? '' : body.replace(/\n{1,2}$/, ''),
    });
    this.vibration.playStoredPattern(category === CATEGORIES.sms ? 'sms' : 'app');
  }

  handleNewAlert(bytes: Uint8Array): void {
    const parser = new PayloadParser(bytes);
    const category = parser.readUint8();
    const isActive = parser.readBoolean();
    const textByteCount = bytes.length - 2;
    if (this.generation === 2) this.validateMiBand2Alert(textByteCount);

    if (category === CATEGORIES.call) {
      if (isActive) this.startCall(parser.readText(textByteCount));
      else this.endCall();
    } else if (category === CATEGORIES.missedCall) {
      const text = splitText(parser.readText(textByteCount), '\n');
      this.hardware.state.showAlert({ iconId: 'missedCall', ...text });
    } else if (this.generation !== 2) {
      throw new Error(`Unexpected new-alert category: category=${category}`);
    } else if (category === CATEGORIES.sms && textByteCount > 0) {
      this.showDelayedText(parser.readText(textByteCount));
    } else {
      this.showIcon(readIcon(category, parser));
    }
    parser.expectEnd();
  }

  handleAlertLevel(bytes: Uint8Array): void {
    const { state } = this.hardware;
    const parser = new PayloadParser(bytes);
    const level = parser.readUint8();
    switch (level) {
      case ALERT_LEVELS.stop:
        this.vibration.stopSignal();
        state.endCall();
        break;
      case ALERT_LEVELS.message:
        this.showIcon('message');
        break;
      case ALERT_LEVELS.call:
        state.startCall('');
        break;
      case ALERT_LEVELS.vibration:
        this.vibration.startSignal();
        break;
      case ALERT_LEVELS.pulses:
        this.vibration.playEqualPulses(parser);
        break;
      default:
        throw new Error(`Unknown alert level: level=${level}`);
    }
    parser.expectEnd();
  }

  private startCall(callerName: string): void {
    const { model, state } = this.hardware;
    // The app finds a Mi Band 6 with a call from the model's name, which is recorded as that signal.
    if (this.generation === 6) state.isFindBandActive = callerName === model.displayName;
    if (this.generation === 6 && state.isFindBandActive) return;
    state.startCall(callerName);
    this.vibration.playStoredPattern('call');
  }

  private endCall(): void {
    if (this.generation === 6) this.hardware.state.isFindBandActive = false;
    this.hardware.state.endCall();
  }

  private validateMiBand2Alert(textByteCount: number): void {
    const { firmwareVersion } = this.hardware;
    if (compareFirmwareVersions(firmwareVersion, MI_BAND_2_FIRST_TEXT_FIRMWARE) < 0) {
      throw new Error(`Firmware has no text or app icons: firmwareVersion=${firmwareVersion}`);
    }
    if (textByteCount > MI_BAND_2_MAX_TEXT_BYTES) {
      throw new Error(`Alert text is too long: byteCount=${textByteCount}`);
    }
  }

  private showIcon(iconId: AlertIconId): void {
    const { state } = this.hardware;
    // The screen holds one thing at a time.
    state.endCall();
    state.showAlert({ iconId });
    this.alertAwaitingText = state.receivedAlerts.at(-1);
    this.iconShownAtMs = this.hardware.getUptimeMs();
  }

  /** The icon and its text are recorded as one alert. */
  private showDelayedText(text: string): void {
    const alert = this.alertAwaitingText;
    if (!alert) throw new Error('Text without a preceding icon');
    const elapsedMs = this.hardware.getUptimeMs() - this.iconShownAtMs;
    if (elapsedMs < MI_BAND_2_ICON_DISPLAY_MS) {
      throw new Error(`Text arrived while the icon was shown: elapsedMs=${elapsedMs}`);
    }
    this.hardware.state.endCall();
    Object.assign(alert, splitText(text, ': '));
    this.alertAwaitingText = undefined;
  }
}

function readIcon(category: number, parser: PayloadParser): AlertIconId {
  if (category === CATEGORIES.sms) return 'sms';
  if (category === CATEGORIES.email) return 'mail';
  if (category !== CATEGORIES.app) throw new Error(`Unknown alert category: category=${category}`);
  return ICONS_BY_CODE[parser.readUint8(MAX_ICON_CODE)] ?? 'app';
}

function splitText(text: string, separator: string): { title: string; body: string } {
  const [title = '', ...bodyParts] = text.split(separator);
  return { title, body: bodyParts.join(separator) };
}
