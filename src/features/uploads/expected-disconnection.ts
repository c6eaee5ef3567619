import { action, makeObservable, observable } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import type { Clock } from '../../platform/clock';
import type { Scheduler } from '../../scheduler/scheduler';

const EXPIRY_DEADLINE = ['upload-disconnection', 'expiry'] as const;

/** Marks a link loss that an upload causes. It ends at the next connection, or at a deadline. */
export class ExpectedDisconnection {
  isActive: boolean;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly clock: Pick<Clock, 'getNowMs'>,
    bandConnection: Pick<BandConnection, 'connections'>,
  ) {
    this.isActive = scheduler.getDueAtMs(...EXPIRY_DEADLINE) !== null;
    makeObservable(this, { isActive: observable, startPeriod: action, endPeriod: action });
    scheduler.registerHandler(EXPIRY_DEADLINE[0], () => this.endPeriod());
    bandConnection.connections.subscribe(() => this.endPeriod());
  }

  startPeriod(durationMs: number): void {
    this.scheduler.setDeadline(...EXPIRY_DEADLINE, this.clock.getNowMs() + durationMs);
    this.isActive = true;
  }

  endPeriod(): void {
    this.scheduler.cancelDeadline(...EXPIRY_DEADLINE);
    this.isActive = false;
  }
}
