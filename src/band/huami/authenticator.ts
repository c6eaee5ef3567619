import type { BandAdapterContext } from '../band-adapter';
import { BandError, type BandErrorCode, toBandError } from '../band-error';
import { usesEncryptedCommands } from '../capabilities';
import type { KeyPair } from '../huami-2021/ecdh';
import { Huami2021Transport } from '../huami-2021/huami-2021-transport';
import { readFirmwareVersion } from '../huami-common/device-information';
import { ClassicHandshake } from './classic-handshake';
import type { HuamiSession } from './huami-session';

type HandshakeKind = 'classic' | '2021';

// Both apps connect at the same moment, so the official app's handshake may still be running.
const SHARED_LINK_PROBE_COUNT = 6;
const SHARED_LINK_PROBE_INTERVAL_MS = 1_000;

/** After one of these, the band may still accept the other handshake. */
const FALLBACK_ERROR_CODES: readonly BandErrorCode[] = [
  'authentication-failed',
  'protocol-error',
  'timeout',
];

/** The key includes the version, because a firmware update can change the handshake. */
function getHandshakeStateKey(firmwareVersion: string | null): string {
  return `handshake-${firmwareVersion ?? 'unknown'}`;
}

/** The handshake that last worked with this firmware, or else the one that its version implies. */
export function selectHandshake(
  { model, state }: Pick<BandAdapterContext, 'model' | 'state'>,
  firmwareVersion: string | null,
): HandshakeKind {
  const storedKind = state.getValue(getHandshakeStateKey(firmwareVersion));
  if (storedKind === 'classic' || storedKind === '2021') return storedKind;
  return usesEncryptedCommands({ modelId: model.id, firmwareVersion }) ? '2021' : 'classic';
}

/** Authenticates the link, and sets the session's command route and firmware version. */
export class Authenticator {
  private readonly classicHandshake: ClassicHandshake;
  private readonly transport: Huami2021Transport;

  constructor(
    private readonly session: HuamiSession,
    private readonly context: BandAdapterContext,
    private readonly getKeyPair: () => KeyPair,
  ) {
    this.classicHandshake = new ClassicHandshake(session.link, session.profile, session.clock);
    this.transport = new Huami2021Transport(session.link.gattLink, session.clock);
  }

  authenticate(): Promise<void> {
    const { authKey, model } = this.context;
    if (!authKey) return this.joinSharedLink();
    const hasTwoHandshakes = model.encryptedFromFirmware !== undefined;
    return hasTwoHandshakes ? this.tryBothHandshakes(authKey) : this.runClassicHandshake(authKey);
  }

  dispose(): void {
    this.classicHandshake.dispose();
    this.transport.dispose();
  }

  private async joinSharedLink(): Promise<void> {
    const { link, timers } = this.session;
    for (let probeCount = 1; !(await this.isLinkAuthenticated()); probeCount += 1) {
      if (probeCount === SHARED_LINK_PROBE_COUNT) {
        throw new BandError('official-app-disconnected', 'Shared link is not authenticated');
      }
      await timers.waitForDelay(SHARED_LINK_PROBE_INTERVAL_MS);
    }
    const handshakeKind = selectHandshake(this.context, await this.refreshFirmwareVersion());
    link.route = { type: handshakeKind === 'classic' ? 'classic' : 'unavailable' };
  }

  /** The step count is readable only on a link that some app has authenticated. */
  private async isLinkAuthenticated(): Promise<boolean> {
    try {
      await this.session.link.read('step-count');
      return true;
    } catch (error) {
      if (toBandError(error).code === 'rejected') return false;
      throw error;
    }
  }

  private async tryBothHandshakes(authKey: Uint8Array): Promise<void> {
    const version = this.context.cachedFirmwareVersion ?? (await this.refreshFirmwareVersion());
    const preferredKind = selectHandshake(this.context, version);
    try {
      await this.runAndStoreHandshake(preferredKind, authKey);
    } catch (error) {
      if (!FALLBACK_ERROR_CODES.includes(toBandError(error).code)) throw error;
      const fallbackKind = preferredKind === 'classic' ? '2021' : 'classic';
      await this.runAndStoreHandshake(fallbackKind, authKey).catch((fallbackError: unknown) => {
        // Only the handshake that fits the current firmware says anything about the key.
        const expectedKind = selectHandshake(this.context, this.session.firmwareVersion);
        throw expectedKind === fallbackKind ? fallbackError : error;
      });
    }
  }

  private async runAndStoreHandshake(kind: HandshakeKind, authKey: Uint8Array): Promise<void> {
    await (kind === 'classic' ? this.runClassicHandshake(authKey) : this.run2021Handshake(authKey));
    const { firmwareVersion } = this.session;
    if (selectHandshake(this.context, firmwareVersion) !== kind) {
      this.context.state.setValue(getHandshakeStateKey(firmwareVersion), kind);
    }
  }

  private async runClassicHandshake(authKey: Uint8Array): Promise<void> {
    this.classicHandshake.subscribe();
    await this.refreshFirmwareVersion();
    await this.classicHandshake.authenticate(authKey);
  }

  private async run2021Handshake(authKey: Uint8Array): Promise<void> {
    const { transport, session } = this;
    const keyPair = this.getKeyPair();
    transport.subscribe();
    await this.refreshFirmwareVersion();
    await transport.authenticate(authKey, keyPair);
    transport.failures.subscribe((error) => session.events.emit({ type: 'sessionFailed', error }));
    session.link.route = { type: 'encrypted', transport };
  }

  /** After a subscription, this read also gives it time to take effect. */
  private async refreshFirmwareVersion(): Promise<string | null> {
    const firmwareVersion = await readFirmwareVersion(this.session.link.gattLink);
    this.session.firmwareVersion = firmwareVersion ?? this.context.cachedFirmwareVersion;
    return this.session.firmwareVersion;
  }
}
