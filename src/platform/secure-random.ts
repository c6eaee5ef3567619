export interface SecureRandom {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
}
