/** CRC-16/CCITT-FALSE, bit by bit, independent of the app's implementation. */
export function computeCrc16(bytes: Uint8Array, initialValue = 0xffff): number {
  let crc = initialValue;
  for (const byte of bytes) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
    }
  }
  return crc;
}
