import { FakeSecureRandom } from '../../dev/fake-platform/fake-secure-random';

export class SeededRandom {
  constructor(seed) {
    this.generator = new FakeSecureRandom(seed);
  }

  /** From 0 inclusive to 1 exclusive. */
  getFraction() {
    return new DataView(this.generator.getRandomBytes(4).buffer).getUint32(0) / 2 ** 32;
  }

  /** Includes both `min` and `max`. */
  getInteger(min, max) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(trueProbability) {
    return this.getFraction() < trueProbability;
  }

  pickItem(items) {
    return items[this.getInteger(0, items.length - 1)];
  }
}
