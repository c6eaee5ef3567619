import type { ScannedDevice } from '../../src/platform/bluetooth';

export const SAMPLE_PRO_DEVICE: ScannedDevice = {
  address: 'D4:17:61:0B:77:A2',
  name: 'Xiaomi Smart Band 9 Pro 77A2',
  rssi: -72,
};

/** Two supported bands, a Pro model and a device that is not a band. */
export const SAMPLE_NEARBY_DEVICES: ScannedDevice[] = [
  { address: 'E1:52:9A:30:1F:5B', name: 'Xiaomi Smart Band 7', rssi: -58 },
  { address: 'F3:08:44:C1:9E:D0', name: 'Xiaomi Smart Band 10 9ED0', rssi: -88 },
  SAMPLE_PRO_DEVICE,
  { address: 'A0:11:22:33:44:55', name: 'Kitchen speaker', rssi: -60 },
];

/** An invented Mi Fitness log. It follows the documented field names, not a real file. */
export function buildMiFitnessLog(authKeyHex: string): string {
  return [
    '2027-01-12 10:20:01 I/Account: {"serviceToken":"ffffffffffffffffffffffffffffffff"}',
    `2027-01-12 10:20:03 I/Device: {"detail":{"encryptKey":"${authKeyHex}","fw":"2.3.14"}}`,
    '2027-01-12 10:20:09 I/Sync: finished',
    '',
  ].join('\n');
}
