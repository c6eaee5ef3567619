import { SimulatedGattLink } from '../../dev/band-simulator/simulated-gatt-link';
import { listBandAlerts } from '../../test/band-alerts';
import { createPairedContext } from '../../test/create-test-context';
import { BluetoothError } from '../platform/bluetooth';
import { writeCharacteristic } from './gatt-requests';

afterEach(() => jest.restoreAllMocks());

test.each(['mi-band-5', 'smart-band-7', 'smart-band-8', 'smart-band-9-active'])(
  'an alert reaches %s on a phone that refuses the MTU request',
  async (modelId) => {
    const refusal = new BluetoothError('operation-failed', 'MTU request failed');
    jest.spyOn(SimulatedGattLink.prototype, 'requestMtu').mockRejectedValue(refusal);
    const context = await createPairedContext({ modelId });

    context.services.alertQueue.enqueueAlert({ kind: 'message', title: 'Maya', body: 'Lunch?' });
    await context.advanceClock();

    expect(listBandAlerts(context)).toEqual(['Maya: Lunch?']);
  },
);

test.each([
  { declaredTypes: ['with-response', 'without-response'], expected: 'without-response' },
  { declaredTypes: ['with-response'], expected: 'with-response' },
])('writeCharacteristic writes $expected for $declaredTypes', ({ declaredTypes, expected }) => {
  const link = { getWriteTypes: () => declaredTypes, write: jest.fn() };

  writeCharacteristic(link, 'uuid', Uint8Array.of(1));

  expect(link.write).toHaveBeenCalledWith('uuid', Uint8Array.of(1), expected);
});
