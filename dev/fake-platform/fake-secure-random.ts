import { hex } from '@scure/base';

import type { SecureRandom } from '../../src/platform/secure-random';

/** A seeded xorshift generator, so that every run is the same. */
export class FakeSecureRandom implements SecureRandom {
  private state: number;

  constructor(seed = 1) {
    this.state = Math.imul(seed, 0x9e3779b1);
  }

  getRandomBytes(byteCount: number): Uint8Array {
    return new Uint8Array(byteCount).map(() => {
      this.state ^= this.state << 13;
      this.state ^= this.state >>> 17;
      this.state ^= this.state << 5;
      return this.state >>> 24;
    });
  }

  createUuid(): string {
    return hex.encode(this.getRandomBytes(16)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
}
