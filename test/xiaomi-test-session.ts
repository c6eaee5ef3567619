import { BandSession } from '../src/band/band-session';
import { buildOutboundAlert } from './build-outbound-alert';
import { createTestPlatform } from './create-test-context';

const TRANSPORT_SETUPS = {
  'BLE v1': { modelId: 'smart-band-8' },
  'BLE v2': { modelId: 'smart-band-11-active' },
  'SPP v1': { modelId: 'smart-band-9', firmwareVersion: '1.3.2' },
  'SPP v2': { modelId: 'smart-band-10' },
};

export const TRANSPORT_NAMES = Object.keys(TRANSPORT_SETUPS);

/** A Xiaomi adapter on a simulated band, with no services above it and no reconnection. */
export class XiaomiTestSession {
  adapter = null;
  events = [];
  /** Every link operation. `connect` clears this and `events`. */
  operations = [];
  adapterState = new Map();
  /** Runs before the handshake. */
  onLinkOpened = () => {};

  constructor(transportName = 'SPP v2', overrides = {}) {
    const { modelId, firmwareVersion } = { ...TRANSPORT_SETUPS[transportName], ...overrides };
    this.platform = createTestPlatform({ modelId });
    this.clock = this.platform.clock;
    this.band = this.platform.bluetooth.band;
    this.band.firmwareVersion = firmwareVersion ?? this.band.firmwareVersion;
  }

  awaitTask(task) {
    return this.clock.advanceUntilSettled(task, 3_600_000);
  }

  async authenticate() {
    const { band, platform, adapterState } = this;
    const { address: macAddress, firmwareVersion } = band;
    const session = new BandSession({
      platform,
      band: { modelId: band.model.id, macAddress, mode: 'direct', firmwareVersion },
      adapterState: {
        getValue: (key) => adapterState.get(key),
        setValue: (key, value) => adapterState.set(key, value),
      },
      loadAuthKey: async () => band.authKey,
      onLinkOpened: () => this.onLinkOpened(band.link),
      onEvent: (event) => {
        this.events.push(event);
        if (event.type === 'sessionFailed') session.close();
      },
    });
    this.adapter = await this.awaitTask(session.open());
  }

  async connect() {
    await this.authenticate();
    await this.awaitTask(this.adapter.initialize());
    this.events = [];
    this.operations = [];
    this.unsubscribe ??= this.band.operations.subscribe((entry) => this.operations.push(entry));
    return this;
  }

  async performInput(input) {
    this.band.performInput(input);
    await this.clock.advanceTime(0);
  }

  sendAlert(overrides = {}) {
    return this.awaitTask(this.adapter.sendAlert(buildOutboundAlert(overrides)));
  }

  /** Calls `callback` just before the band handles the link operation with this index. */
  runAtOperation(operationIndex, callback) {
    let operationCount = 0;
    return this.band.operations.subscribe(() => {
      if (operationCount++ === operationIndex) callback();
    });
  }
}

export function connectXiaomiSession(transportName, overrides) {
  return new XiaomiTestSession(transportName, overrides).connect();
}
