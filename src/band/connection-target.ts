import type { PlatformAdapters } from '../platform/platform-adapters';
import type { AdapterState } from './band-adapter';
import type { BandEvent } from './band-event';
import { type Band, bandSchema } from './band-record';
import type { PairedBandStore } from './paired-band-store';

export interface PairingRequest extends Pick<Band, 'macAddress' | 'name' | 'modelId' | 'mode'> {
  /** 16 bytes. In relay mode it is only stored, for a later change to direct mode. */
  authKey: Uint8Array | null;
}

/** The band that a session connects to: the stored one, or a candidate that is not stored yet. */
export interface ConnectionTarget {
  getBand: () => Band;
  updateBand: (changes: Partial<Band>) => void;
  loadAuthKey: () => Promise<Uint8Array | null>;
  /** Runs after a successful handshake. */
  saveBand: () => Promise<void>;
}

export function createPairedTarget(band: Band, store: PairedBandStore): ConnectionTarget {
  return {
    getBand: () => store.band ?? band,
    updateBand: (changes) => store.updateBand(changes),
    loadAuthKey: () => store.loadAuthKey(),
    saveBand: () => Promise.resolve(),
  };
}

export function createCandidateTarget(
  { authKey, ...identity }: PairingRequest,
  store: PairedBandStore,
  { clock, secureRandom }: Pick<PlatformAdapters, 'clock' | 'secureRandom'>,
): ConnectionTarget {
  const isSameBand =
    store.band?.macAddress === identity.macAddress && store.band.modelId === identity.modelId;
  const previousBand = isSameBand ? store.band : null;
  let isSaved = false;
  let candidate: Band = {
    ...identity,
    id: previousBand?.id ?? secureRandom.createUuid(),
    authKeyRef: authKey && `auth-key-${secureRandom.createUuid()}`,
    firmwareVersion: null,
    hardwareVersion: null,
    sourceId: null,
    lastConnectedAt: clock.getNowMs(),
    batteryPercent: null,
    isCharging: false,
    isDisconnectedByUser: false,
    adapterState: previousBand?.adapterState ?? {},
  };
  return {
    getBand: () => candidate,
    updateBand: (changes) => {
      candidate = { ...candidate, ...changes };
      if (isSaved) store.updateBand(changes);
    },
    loadAuthKey: () => Promise.resolve(authKey),
    saveBand: async () => {
      if (authKey && candidate.authKeyRef) await store.saveAuthKey(candidate.authKeyRef, authKey);
      isSaved = true;
      await store.replaceBand(candidate);
    },
  };
}

export function createAdapterState(target: ConnectionTarget): AdapterState {
  return {
    getValue: (key) => target.getBand().adapterState[key],
    setValue: (key, value) =>
      target.updateBand({ adapterState: { ...target.getBand().adapterState, [key]: value } }),
  };
}

/** Copies what `event` reports into the record. Returns false if its values are out of range. */
export function recordBandEvent(target: ConnectionTarget, event: BandEvent): boolean {
  if (event.type === 'battery') {
    const { batteryPercent, isCharging } = event;
    if (!bandSchema.shape.batteryPercent.safeParse(batteryPercent).success) return false;
    target.updateBand({ batteryPercent, isCharging });
  } else if (event.type === 'deviceInfo') {
    const { firmwareVersion, hardwareVersion, sourceId = null } = event;
    target.updateBand({ firmwareVersion, hardwareVersion, sourceId });
  }
  return true;
}
