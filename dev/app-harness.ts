import type { BandModelId } from '../src/band/band-models';
import type { ConnectionMode } from '../src/band/band-record';
import { HOUR_MS } from '../src/scheduler/durations';
import { createServices, type Services } from '../src/services/create-services';
import { BandSimulator } from './band-simulator/band-simulator';
import type { FakePlatform } from './fake-platform/create-fake-platform';

export interface PairBandOptions {
  mode?: ConnectionMode;
  /** False in direct mode shares the official app's link. */
  hasAuthKey?: boolean;
}

/** The real services on the fake platform. Tests, scenarios, benchmarks and the panel drive it. */
export class AppHarness {
  services: Services;

  constructor(readonly platform: FakePlatform) {
    this.services = createServices(platform);
  }

  get band(): BandSimulator {
    return this.platform.bluetooth.band;
  }

  get nowMs(): number {
    return this.platform.clock.getNowMs();
  }

  /** With no argument, only lets pending work finish. */
  advanceClock(durationMs = 0): Promise<void> {
    return this.platform.clock.advanceTime(durationMs);
  }

  /** Awaits a task that may depend on timers, advancing the clock as far as it needs. */
  awaitTask<Result>(task: Promise<Result>): Promise<Result> {
    return this.platform.clock.advanceUntilSettled(task, HOUR_MS);
  }

  /** Takes the simulated band away, and puts a new one of another model in range. */
  replaceBand(modelId: BandModelId): void {
    const { bluetooth, clock, process } = this.platform;
    bluetooth.replaceBand(new BandSimulator(modelId, clock, process));
  }

  async pairBand({
    mode = 'direct',
    hasAuthKey = mode === 'direct',
  }: PairBandOptions = {}): Promise<void> {
    const { band } = this;
    if (!hasAuthKey) band.setOfficialAppConnected(true);
    await this.awaitTask(
      this.services.bandConnection.pairBand({
        macAddress: band.address,
        name: band.name,
        modelId: band.model.id,
        mode,
        authKey: hasAuthKey ? band.authKey : null,
      }),
    );
    await this.advanceClock();
  }

  /** Kills the process, lets `downtimeMs` pass, and starts new services on the same storage. */
  async restartProcess(downtimeMs = 0): Promise<void> {
    await this.platform.process.terminate();
    await this.advanceClock(downtimeMs);
    this.services = createServices(this.platform);
    await this.advanceClock();
  }
}
