import { BluetoothError, type BluetoothLink } from '../../bluetooth';
import { Emitter } from '../../emitter';

/** Spans one connection attempt and the link that results from it. */
export class LinkLifetime implements BluetoothLink {
  readonly closures = new Emitter();
  isOpen = true;
  private state: 'connecting' | 'connected' = 'connecting';

  markConnected(): void {
    this.state = 'connected';
  }

  /** Runs `cleanUp` when the link closes, or at once if it is already closed. */
  addCleanup(cleanUp: () => void): void {
    if (this.isOpen) this.closures.subscribe(cleanUp);
    else cleanUp();
  }

  /** Settles like `operation`, or rejects as soon as the link closes. */
  async runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (!this.isOpen) throw this.createClosedError();
    const task = operation();
    return new Promise((resolve, reject) => {
      const unsubscribe = this.closures.subscribe(() => reject(this.createClosedError()));
      task.finally(unsubscribe).then(resolve, reject);
    });
  }

  close(): void {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.closures.emit();
    this.closures.removeAllListeners();
  }

  private createClosedError(): BluetoothError {
    const code = this.state === 'connected' ? 'disconnected' : 'connection-failed';
    return new BluetoothError(code, `Link closed: state=${this.state}`);
  }
}
