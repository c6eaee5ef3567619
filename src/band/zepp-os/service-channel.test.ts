import { ServiceChannel } from './service-channel';

test.each([
  { damagedRead: 'first', flags: [false, true, true] },
  { damagedRead: 'second', flags: [true, false, true] },
])('a service stays encrypted when the $damagedRead list is damaged', async ({ flags }) => {
  const transport = { sendRequest: jest.fn(), sendMessage: jest.fn() };
  for (const isEncrypted of flags) {
    transport.sendRequest.mockResolvedValueOnce({ services: [{ endpoint: 41, isEncrypted }] });
  }
  const channel = new ServiceChannel(transport);

  await channel.loadServiceList();
  await channel.verifyServiceList();
  await channel.sendMessage({ endpoint: 41 }, Uint8Array.of(3));

  expect(transport.sendMessage.mock.calls).toMatchObject([[{ isEncrypted: true }]]);
});

test('a service that a damaged list omitted is found when it is first used', async () => {
  const transport = { sendRequest: jest.fn(), sendMessage: jest.fn() };
  transport.sendRequest
    .mockResolvedValueOnce({ services: [] })
    .mockResolvedValueOnce({ services: [{ endpoint: 56, isEncrypted: false }] });
  const channel = new ServiceChannel(transport);
  await channel.loadServiceList();

  await channel.sendMessage({ endpoint: 56 }, Uint8Array.of(3));

  expect(transport.sendMessage.mock.calls).toMatchObject([[{ endpoint: 56 }]]);
});
