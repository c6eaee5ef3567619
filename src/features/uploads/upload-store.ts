import type { ExpectedDisconnection } from './expected-disconnection';

export class UploadStore {
  constructor(private readonly expectedDisconnection: ExpectedDisconnection) {}

  get isDisconnectionExpected(): boolean {
    return this.expectedDisconnection.isActive;
  }
}
