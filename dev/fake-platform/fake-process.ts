import { Emitter } from '../../src/platform/emitter';

/** The app's Android process. What the fakes hold for the app ends when it dies. */
export class FakeProcess {
  /** While false, the app's storage writes and link operations have no effect. */
  isAlive = true;
  /** Each fake subscribes here to release what belongs to the dead process. */
  readonly terminations = new Emitter();
  private readonly emitters: Pick<Emitter<never>, 'listenerCount' | 'removeAllListeners'>[] = [];

  /** `flushTasks` resolves after all pending promise callbacks have run. */
  constructor(readonly flushTasks: () => Promise<void>) {}

  /** The number of the app's subscriptions to platform events. */
  get listenerCount(): number {
    return this.emitters.reduce((count, emitter) => count + emitter.listenerCount, 0);
  }

  /** Creates an emitter whose listeners are removed when the process dies. */
  createEmitter<Event = void>(): Emitter<Event> {
    const emitter = new Emitter<Event>();
    this.emitters.push(emitter);
    return emitter;
  }

  /** Kills the process. When this resolves, the platform is ready for a new `createServices`. */
  async terminate(): Promise<void> {
    this.isAlive = false;
    await this.flushTasks();
    for (const emitter of this.emitters) emitter.removeAllListeners();
    this.terminations.emit();
    this.isAlive = true;
  }
}
