import { BluetoothError } from '../../platform/bluetooth';
import { confirmWrites } from './device-information';

function createLinkWithFailingRead(errorCode) {
  const read = () => Promise.reject(new BluetoothError(errorCode, 'Read failed'));
  return { hasCharacteristic: () => true, read };
}

test('confirmWrites resolves when the band refuses the read', async () => {
  const link = createLinkWithFailingRead('read-not-permitted');

  await expect(confirmWrites(link)).resolves.toBeUndefined();
});

test('confirmWrites rejects when the read fails without a response from the band', async () => {
  const link = createLinkWithFailingRead('operation-failed');

  await expect(confirmWrites(link)).rejects.toMatchObject({ code: 'operation-failed' });
});
