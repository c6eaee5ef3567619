import type { BluetoothLink } from '../platform/bluetooth';
import type { Unsubscribe } from '../platform/emitter';
import type { PlatformAdapters } from '../platform/platform-adapters';
import { awaitWithTimeout } from '../scheduler/timers';
import type { AdapterState, BandAdapter, BandAdapterContext } from './band-adapter';
import { BandError } from './band-error';
import type { BandEvent } from './band-event';
import { BAND_MODELS } from './band-models';
import type { Band } from './band-record';
import { prepareHuamiAdapter } from './huami/prepare-huami-adapter';
import { findInstalledOfficialApp } from './official-apps';
import { RelayAdapter } from './relay/relay-adapter';
import { serializeGattLink, serializeRfcommLink } from './serialized-link';
import {
  prepareXiaomiGattAdapter,
  prepareXiaomiRfcommAdapter,
} from './xiaomi/prepare-xiaomi-adapter';
import { prepareZeppOsAdapter } from './zepp-os/prepare-zepp-os-adapter';

const GATT_CONNECT_TIMEOUT_MS = 20_000;
// If a band asks for a bond, Android holds the first GATT operation while its dialog is open.
const GATT_BOND_TIMEOUT_MS = 35_000;
// Includes the system's bonding dialog.
const RFCOMM_CONNECT_TIMEOUT_MS = 60_000;
// Each handshake step has its own timeout; the longest waits 120 s for a tap on the band.
const HANDSHAKE_TIMEOUT_MS = 180_000;

export interface BandSessionOptions {
  platform: PlatformAdapters;
  band: Band;
  autoConnect: boolean;
  adapterState: AdapterState;
  loadAuthKey: () => Promise<Uint8Array | null>;
  getRelayChannelName: () => string;
  onLinkOpened: () => void;
  /** The loss of an authenticated link arrives as a `sessionFailed` event. */
  onEvent: (event: BandEvent) => void;
}

/** Returns the condition on the phone that rules out a session with `band`, if there is one. */
export function findBlockingError(band: Band, platform: PlatformAdapters): BandError | null {
  const { bluetooth, installedApps, permissions } = platform;
  if (band.mode === 'relay') {
    if (!findInstalledOfficialApp(BAND_MODELS[band.modelId], installedApps)) {
      return new BandError('official-app-missing', `No official app: modelId=${band.modelId}`);
    }
    return permissions.isGranted('postNotifications')
      ? null
      : new BandError('notifications-blocked', 'Permission is not granted: postNotifications');
  }
  if (!permissions.isGranted('bluetooth')) {
    return new BandError('permission-denied', 'Permission is not granted: bluetooth');
  }
  return bluetooth.isEnabled() ? null : new BandError('bluetooth-off', 'Bluetooth is disabled');
}

/** One connection attempt, and the link and adapter that result from it. */
export class BandSession {
  private link: BluetoothLink | null = null;
  private adapter: BandAdapter | null = null;
  private pendingAddress: string | null = null;
  private isClosed = false;
  private readonly subscriptions: Unsubscribe[] = [];

  constructor(private readonly options: BandSessionOptions) {}

  /** Resolves with an authenticated adapter. The caller closes the session after a rejection. */
  async open(): Promise<BandAdapter> {
    const { platform, band, getRelayChannelName, onLinkOpened, onEvent } = this.options;
    const blockingError = findBlockingError(band, platform);
    if (blockingError) throw blockingError;

    const adapter =
      band.mode === 'relay'
        ? new RelayAdapter(platform.phoneNotifications, getRelayChannelName)
        : await this.connectAdapter();
    this.adapter = adapter;
    this.assertOpen();
    this.subscriptions.push(adapter.events.subscribe(onEvent));
    onLinkOpened();
    await awaitWithTimeout(
      platform.clock,
      adapter.authenticate(),
      HANDSHAKE_TIMEOUT_MS,
      () => new BandError('timeout', `Handshake timed out: timeoutMs=${HANDSHAKE_TIMEOUT_MS}`),
    );
    this.assertOpen();
    return adapter;
  }

  /** Releases whatever the session holds, and emits no further event. Safe to call again. */
  close(): void {
    this.isClosed = true;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    if (this.pendingAddress) this.options.platform.bluetooth.cancelConnect(this.pendingAddress);
    this.link?.close();
    this.adapter?.dispose();
    this.pendingAddress = null;
    this.link = null;
    this.adapter = null;
  }

  private async connectAdapter(): Promise<BandAdapter> {
    const { platform, band, autoConnect } = this.options;
    const { bluetooth, clock } = platform;
    const onTimeout = (error: BandError) => this.reportFailure(error);
    const address = band.macAddress;
    if (address === null) throw new BandError('out-of-range', 'Direct mode requires macAddress');
    const context = await this.createAdapterContext();
    this.assertOpen();
    this.pendingAddress = address;

    if (context.model.transport === 'rfcomm') {
      const link = this.awaitLink(bluetooth.connectRfcomm(address), RFCOMM_CONNECT_TIMEOUT_MS);
      const createAdapter = prepareXiaomiRfcommAdapter(context);
      return createAdapter(serializeRfcommLink(await link, { clock, onTimeout }));
    }
    const link = this.awaitLink(
      bluetooth.connectGatt(address, { autoConnect }),
      autoConnect ? null : GATT_CONNECT_TIMEOUT_MS,
    );
    const prepareAdapter = {
      huami: prepareHuamiAdapter,
      'zepp-os': prepareZeppOsAdapter,
      xiaomi: prepareXiaomiGattAdapter,
    }[context.model.family];
    const createAdapter = prepareAdapter(context);
    const isFirstConnection = band.firmwareVersion === null;
    const firstOperationTimeoutMs = isFirstConnection ? GATT_BOND_TIMEOUT_MS : undefined;
    return createAdapter(
      serializeGattLink(await link, { clock, firstOperationTimeoutMs, onTimeout }),
    );
  }

  private async createAdapterContext(): Promise<BandAdapterContext> {
    const { platform, band, adapterState, loadAuthKey } = this.options;
    const { clock, errorLog, iconRenderer, phoneInfo, secureRandom } = platform;
    const model = BAND_MODELS[band.modelId];
    const authKey = await loadAuthKey();
    if (!authKey && !model.canShareLink) {
      throw new BandError('key-required', `authKey is required: modelId=${model.id}`);
    }
    return {
      model,
      authKey,
      cachedFirmwareVersion: band.firmwareVersion,
      state: adapterState,
      clock,
      errorLog,
      iconRenderer,
      phoneInfo,
      secureRandom,
    };
  }

  private async awaitLink<Link extends BluetoothLink>(
    request: Promise<Link>,
    timeoutMs: number | null,
  ): Promise<Link> {
    const { platform } = this.options;
    const createTimeoutError = () =>
      new BandError('out-of-range', `Connection timed out: timeoutMs=${timeoutMs ?? 0}`);
    const link = await (timeoutMs === null
      ? request
      : awaitWithTimeout(platform.clock, request, timeoutMs, createTimeoutError));
    this.pendingAddress = null;
    this.link = link;
    this.assertOpen();
    const reportLinkLoss = () => this.reportFailure(new BandError('disconnected', 'Link closed'));
    this.subscriptions.push(link.closures.subscribe(reportLinkLoss));
    return link;
  }

  private reportFailure(error: BandError): void {
    if (!this.isClosed) this.options.onEvent({ type: 'sessionFailed', error });
  }

  private assertOpen(): void {
    if (this.isClosed) throw new BandError('disconnected', 'Session closed while it was opening');
  }
}
