import { hex } from '@scure/base';

import { BAND_MODELS, type BandModel, type BandModelId } from '../../src/band/band-models';
import { BluetoothError } from '../../src/platform/bluetooth';
import type { CancelTimer } from '../../src/platform/clock';
import { Emitter } from '../../src/platform/emitter';
import type { FakeClock } from '../fake-platform/fake-clock';
import type { FakeProcess } from '../fake-platform/fake-process';
import { FakeSecureRandom } from '../fake-platform/fake-secure-random';
import type { BandFirmware, BandHardware, BandInput } from './band-firmware';
import { BandState } from './band-state';
import { createHuamiFirmware } from './huami/huami-firmware';
import { SimulatedGattLink } from './simulated-gatt-link';
import type { LinkEnvironment, LinkFaults, LinkOperation } from './simulated-link';
import { SIMULATED_AUTH_KEY_HEX, SIMULATED_MODELS } from './simulated-models';
import { SimulatedRfcommLink } from './simulated-rfcomm-link';
import { createXiaomiFirmware } from './xiaomi/xiaomi-firmware';
import { createZeppOsFirmware } from './zepp-os/zepp-os-firmware';

const REBOOT_DURATION_MS = 8_000;

/** A band below the Bluetooth interfaces: it exchanges bytes with the real adapters. */
export class BandSimulator implements BandHardware {
  readonly address = 'C8:47:8C:2A:41:0C';
  readonly name: string;
  readonly model: BandModel;
  readonly state: BandState;
  readonly faults: LinkFaults = {
    operationDelayMs: 0,
    linkRate: null,
    isUnresponsive: false,
    transformFrame: null,
  };
  readonly operations = new Emitter<LinkOperation>();
  /** Emits when the band comes into range or finishes a reboot. */
  readonly appearances = new Emitter();
  authKey: Uint8Array = hex.decode(SIMULATED_AUTH_KEY_HEX);
  firmwareVersion: string;
  isInRange = true;
  isOfficialAppConnected = false;
  link: SimulatedGattLink | SimulatedRfcommLink | null = null;

  private isRebooting = false;
  private readonly random = new FakeSecureRandom(2);
  private readonly firmware: BandFirmware;
  private readonly environment: LinkEnvironment;

  constructor(
    modelId: BandModelId,
    private readonly clock: FakeClock,
    process: FakeProcess,
  ) {
    this.model = BAND_MODELS[modelId];
    this.name = SIMULATED_MODELS[modelId].name;
    this.firmwareVersion = SIMULATED_MODELS[modelId].firmwareVersion;
    this.state = new BandState(clock);
    this.environment = {
      clock,
      process,
      faults: this.faults,
      operations: this.operations,
      recordViolation: (description) => this.state.protocolViolations.push(description),
    };
    const createFirmware = {
      huami: createHuamiFirmware,
      'zepp-os': createZeppOsFirmware,
      xiaomi: createXiaomiFirmware,
    }[this.model.family];
    this.firmware = createFirmware(this);
  }

  get isReachable(): boolean {
    return this.isInRange && !this.isRebooting;
  }

  get isConnected(): boolean {
    return this.link?.isOpen ?? false;
  }

  getNowMs(): number {
    return this.clock.getNowMs();
  }

  getUptimeMs(): number {
    return this.clock.getUptimeMs();
  }

  getRandomBytes(byteCount: number): Uint8Array {
    return this.random.getRandomBytes(byteCount);
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    return this.clock.startExternalTimer(delayMs, callback);
  }

  openGattLink(): SimulatedGattLink {
    const openSession = this.firmware.openGattSession?.bind(this.firmware);
    if (!openSession) throw new BluetoothError('connection-failed', 'Band has no GATT server');
    this.dropLink();
    this.link = new SimulatedGattLink(this.environment, openSession);
    return this.link;
  }

  openRfcommLink(): SimulatedRfcommLink {
    const openSession = this.firmware.openRfcommSession?.bind(this.firmware);
    if (!openSession) throw new BluetoothError('connection-failed', 'Band has no RFCOMM service');
    if (this.isOfficialAppConnected) {
      throw new BluetoothError('channel-busy', 'The official app holds the RFCOMM channel');
    }
    this.dropLink();
    this.link = new SimulatedRfcommLink(this.environment, openSession);
    return this.link;
  }

  dropLink(): void {
    this.link?.close();
  }

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.dropLink();
    if (this.isReachable) this.appearances.emit();
  }

  /** Leaves range as on a real link, which the phone closes only after its supervision timeout. */
  loseSignal(supervisionTimeoutMs: number): void {
    const { link } = this;
    this.isInRange = false;
    if (!link) return;
    link.isSignalLost = true;
    this.startTimer(supervisionTimeoutMs, () => link.close());
  }

  setBattery(batteryPercent: number, isCharging = false): void {
    this.state.batteryPercent = batteryPercent;
    this.state.isCharging = isCharging;
    this.performInput({ type: 'reportBattery' });
  }

  setOfficialAppConnected(isConnected: boolean): void {
    this.isOfficialAppConnected = isConnected;
    if (!isConnected) return;
    if (this.model.transport === 'rfcomm') this.dropLink();
    else this.performInput({ type: 'connectOfficialApp' });
  }

  /** Applies `input` to the band's own state, then reports it to a connected phone. */
  performInput(input: BandInput): void {
    const { state } = this;
    if (input.type === 'setMusicScreen') state.isMusicScreenOpen = input.isOpen;
    if (input.type === 'setFindPhone') state.isFindPhoneActive = input.isActive;
    if (input.type === 'stopFindBand') state.isFindBandActive = false;
    if (input.type === 'dismissAlert') state.removeAlert(input.notificationId);
    if (this.link?.isOpen) this.link.session.handleInput(input);
  }

  reboot(): void {
    this.state.rebootCount += 1;
    this.isRebooting = true;
    this.startTimer(0, () => this.dropLink());
    this.startTimer(REBOOT_DURATION_MS, () => {
      this.isRebooting = false;
      if (this.isReachable) this.appearances.emit();
    });
  }
}
