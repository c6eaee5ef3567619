import { Mutex } from 'async-mutex';

import type { GattLink } from '../../platform/bluetooth';
import { BandError, throwBandError } from '../band-error';
import { DEFAULT_MTU, PREFERRED_MTU } from '../gatt-profile';
import { negotiateMtu } from '../gatt-requests';
import {
  CLASSIC_ENDPOINT,
  unwrapConfigurationReply,
  wrapChunkedCommand,
  wrapConfigurationCommand,
} from '../huami-2021/classic-route';
import type { Huami2021Transport } from '../huami-2021/huami-2021-transport';
import type { OutgoingMessage } from '../huami-2021/transport-message';
import { confirmWrites } from '../huami-common/device-information';
import { CHARACTERISTIC_UUIDS, type CharacteristicName } from './characteristics';
import { CHUNKED_CHANNELS, encodeChunkedFrames } from './chunked-framing';

const WRITTEN_WITH_RESPONSE: readonly CharacteristicName[] = ['current-time', 'new-alert'];

/**
 * The path of configuration, vibration and music commands. Newer Mi Band 6 firmware accepts them
 * only encrypted, so they are `unavailable` on a link that the official app authenticated.
 */
type CommandRoute =
  { type: 'classic' | 'unavailable' } | { type: 'encrypted'; transport: Huami2021Transport };

/** Addresses characteristics by name, and sends each command over the session's route. */
export class HuamiLink {
  route: CommandRoute = { type: 'classic' };
  mtu = DEFAULT_MTU;
  private readonly chunkedMutex = new Mutex();

  constructor(readonly gattLink: GattLink) {}

  get canSendCommands(): boolean {
    return this.route.type !== 'unavailable';
  }

  setMtu(mtu: number): void {
    this.mtu = mtu;
    if (this.route.type === 'encrypted') this.route.transport.setMtu(mtu);
  }

  async raiseMtu(): Promise<void> {
    this.setMtu(await negotiateMtu(this.gattLink, PREFERRED_MTU));
  }

  read(name: CharacteristicName): Promise<Uint8Array> {
    return this.gattLink.read(CHARACTERISTIC_UUIDS[name]).catch(throwBandError);
  }

  write(name: CharacteristicName, bytes: Uint8Array): Promise<void> {
    const writeType = WRITTEN_WITH_RESPONSE.includes(name) ? 'with-response' : 'without-response';
    return this.gattLink.write(CHARACTERISTIC_UUIDS[name], bytes, writeType).catch(throwBandError);
  }

  confirmWrites(): Promise<void> {
    return confirmWrites(this.gattLink).catch(throwBandError);
  }

  /** Lasts until the link closes, because unsubscribing would also affect the official app. */
  subscribe(name: CharacteristicName, listener: (bytes: Uint8Array) => void): void {
    this.gattLink.subscribe(CHARACTERISTIC_UUIDS[name], listener);
  }

  subscribeToConfiguration(listener: (bytes: Uint8Array) => void): void {
    this.subscribe('configuration', listener);
    if (this.route.type !== 'encrypted') return;
    this.route.transport.messages.subscribe(({ endpoint, payload }) => {
      if (endpoint === CLASSIC_ENDPOINT) listener(unwrapConfigurationReply(payload));
    });
  }

  writeConfiguration(command: Uint8Array): Promise<void> {
    return this.route.type === 'classic'
      ? this.write('configuration', command)
      : this.sendEncrypted(wrapConfigurationCommand(command));
  }

  /** The frames of two messages never interleave. Alerts are never encrypted. */
  writeChunked(channel: number, payload: Uint8Array): Promise<void> {
    if (this.route.type !== 'classic' && channel !== CHUNKED_CHANNELS.alert) {
      return this.sendEncrypted(wrapChunkedCommand(channel, payload));
    }
    return this.chunkedMutex.runExclusive(async () => {
      for (const frame of encodeChunkedFrames(channel, payload, this.mtu)) {
        await this.write('chunked', frame);
      }
    });
  }

  private async sendEncrypted(message: OutgoingMessage): Promise<void> {
    if (this.route.type !== 'encrypted') {
      throw new BandError('unsupported-operation', 'Encrypted command requires authKey');
    }
    await this.route.transport.sendMessage(message).catch(throwBandError);
  }
}
