import type { RfcommLink } from '../../src/platform/bluetooth';
import { Emitter } from '../../src/platform/emitter';
import type { RfcommPort, RfcommSession } from './band-firmware';
import { type LinkEnvironment, SimulatedLink } from './simulated-link';

export class SimulatedRfcommLink extends SimulatedLink implements RfcommLink {
  readonly receivedBytes = new Emitter<Uint8Array>();
  readonly session: RfcommSession;

  constructor(environment: LinkEnvironment, openSession: (port: RfcommPort) => RfcommSession) {
    super(environment);
    this.session = openSession({ send: (bytes) => this.send(bytes) });
  }

  /** Sends bytes from the band. */
  send(bytes: Uint8Array): void {
    this.deliverFrame(bytes, (frame) => this.receivedBytes.emit(frame));
  }

  write(bytes: Uint8Array): Promise<void> {
    return this.runOperation({ type: 'write', bytes }, () =>
      this.handleWrittenBytes(() => this.session.handleBytes(bytes.slice())),
    );
  }
}
