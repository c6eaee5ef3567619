import { action, makeObservable, observable, observableRef } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import { BandError, type BandErrorCode, toBandError } from '../../band/band-error';
import { BAND_MODELS, type BandModel } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import type { BandSync } from '../../band/band-sync';
import { findInstalledOfficialApp } from '../../band/official-apps';
import type { PairedBandStore } from '../../band/paired-band-store';
import { runWithWakeLock } from '../../platform/background-runtime';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { awaitWithTimeout } from '../../scheduler/timers';
import type { NativeReminderSync } from '../reminders/native-reminder-sync';
import { parseAuthKey } from './auth-key';
import { type PairingMode, recommendPairingMode } from './pairing-modes';

// Covers the bonding dialog and a handshake that waits for a tap on the band.
const PAIRING_WAKE_LOCK_MS = 4 * MINUTE_MS;
const RESTORE_TIMEOUT_MS = 5 * SECOND_MS;

interface PairingCandidate extends Pick<Band, 'macAddress' | 'name'> {
  model: BandModel;
  recommendedMode: PairingMode;
}

type PairingAttempt = { mode: PairingMode } & (
  | { status: 'connecting' | 'awaitingConfirmation' | 'paired' }
  | { status: 'failed'; errorCode: BandErrorCode }
);

interface PairingStoreOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'clock' | 'diagnostics' | 'installedApps'>;
  bandConnection: BandConnection;
  bandSync: BandSync;
  pairedBandStore: PairedBandStore;
  nativeReminderSync: Pick<NativeReminderSync, 'releaseSlots'>;
}

/** The state that the pairing screens share. It also changes the paired band's key or mode. */
export class PairingStore {
  candidate: PairingCandidate | null = null;
  /** In memory only, so that it survives navigation between the pairing screens. */
  authKeyText = '';
  attempt: PairingAttempt | null = null;
  private attemptId = 0;

  constructor(private readonly options: PairingStoreOptions) {
    makeObservable<this, 'setAttempt'>(this, {
      candidate: observableRef,
      authKeyText: observable,
      attempt: observableRef,
      setAuthKeyText: action,
      setAttempt: action,
      selectBand: action,
    });
    options.bandConnection.events.subscribe(({ type }) => {
      if (type === 'confirmationRequested' && this.attempt?.status === 'connecting') {
        this.setAttempt({ mode: this.attempt.mode, status: 'awaitingConfirmation' });
      }
    });
  }

  /** The candidate's Band record, if the candidate is the paired band. */
  get candidateRecord(): Band | null {
    const { band } = this.options.pairedBandStore;
    if (!band || band.modelId !== this.candidate?.model.id) return null;
    return band.macAddress === this.candidate.macAddress ? band : null;
  }

  /** `isKnownToPhone` is true for a bonded or connected band, a sign that the official app uses it. */
  selectBand(band: Omit<PairingCandidate, 'recommendedMode'>, isKnownToPhone = false): void {
    const officialApp = findInstalledOfficialApp(band.model, this.options.platform.installedApps);
    const isUsedByOfficialApp = isKnownToPhone && officialApp !== undefined;
    const recommendedMode = recommendPairingMode(band.model, isUsedByOfficialApp);
    const isOtherBand = band.macAddress !== this.candidate?.macAddress;
    this.candidate = { ...band, recommendedMode };
    // Text from an abandoned key change must not take precedence over the stored key.
    if (isOtherBand || this.candidateRecord?.authKeyRef) this.authKeyText = '';
  }

  selectPairedBand({ macAddress, name, modelId }: Band): void {
    this.selectBand({ macAddress, name, model: BAND_MODELS[modelId] });
  }

  setAuthKeyText(text: string): void {
    this.authKeyText = text;
  }

  /** Never rejects: the result is in `attempt`. After a failure the previous band stays paired. */
  async pairCandidate(mode: PairingMode): Promise<void> {
    const { candidate } = this;
    if (!candidate) return;
    const { platform, bandConnection } = this.options;
    this.cancelAttempt();
    const { attemptId } = this;
    this.setAttempt({ mode, status: 'connecting' });
    try {
      const authKey = await this.resolveAuthKey(mode);
      if (mode === 'relay' || !this.candidateRecord) await this.releaseBand();
      if (attemptId !== this.attemptId) return;
      await runWithWakeLock(platform.backgroundRuntime, 'pairing', PAIRING_WAKE_LOCK_MS, () =>
        bandConnection.pairBand({
          macAddress: candidate.macAddress,
          name: candidate.name,
          modelId: candidate.model.id,
          mode: mode === 'relay' ? 'relay' : 'direct',
          authKey,
        }),
      );
      this.setAuthKeyText('');
      this.setAttempt({ mode, status: 'paired' });
    } catch (error) {
      if (attemptId !== this.attemptId) return;
      const errorCode = toBandError(error).code;
      this.setAttempt({ mode, status: 'failed', errorCode });
      platform.diagnostics.reportFailure({
        category: 'pairing',
        errorCode,
        model: candidate.model.id,
        firmwareVersion: this.candidateRecord?.firmwareVersion ?? null,
      });
    }
  }

  /** Stops a pending attempt, and clears the result of a finished one. */
  cancelAttempt(): void {
    this.attemptId += 1;
    this.options.bandConnection.cancelPairing();
    this.setAttempt(null);
  }

  async forgetBand(): Promise<void> {
    await this.releaseBand();
    await this.options.bandConnection.forgetBand();
  }

  /** Removes the app's reminders and settings from a band that it stops managing. Never rejects. */
  private async releaseBand(): Promise<void> {
    const { platform, bandSync, nativeReminderSync } = this.options;
    const createError = () =>
      new BandError('timeout', `Settings were not restored: timeoutMs=${RESTORE_TIMEOUT_MS}`);
    await nativeReminderSync.releaseSlots();
    await bandSync.runIfAvailable('restore-settings', async (adapter) => {
      const task = adapter.restoreSettings?.();
      if (task) await awaitWithTimeout(platform.clock, task, RESTORE_TIMEOUT_MS, createError);
    });
  }

  private async resolveAuthKey(mode: PairingMode): Promise<Uint8Array | null> {
    if (mode === 'shared') return null;
    const enteredKey = parseAuthKey(this.authKeyText).authKey ?? null;
    // Relay mode cannot verify a key, so an entered key never replaces a stored one.
    if (mode === 'relay') return (await this.loadStoredKey()) ?? enteredKey;
    const authKey = enteredKey ?? (await this.loadStoredKey());
    if (!authKey) throw new BandError('key-required', 'authKey is required: mode=direct');
    return authKey;
  }

  private async loadStoredKey(): Promise<Uint8Array | null> {
    if (!this.candidateRecord) return null;
    try {
      return await this.options.pairedBandStore.loadAuthKey();
    } catch (error) {
      if (error instanceof BandError && error.code === 'key-required') return null;
      throw error;
    }
  }

  private setAttempt(attempt: PairingAttempt | null): void {
    this.attempt = attempt;
  }
}
