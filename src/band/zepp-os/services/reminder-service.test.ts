import { ReminderService } from './reminder-service';

test('a damaged slot count does not outlast one read', async () => {
  const channel = { sendRequest: jest.fn() };
  for (const slotCount of [0, 10]) {
    channel.sendRequest
      .mockResolvedValueOnce({ version: 1, slotCount })
      .mockResolvedValueOnce({ reminders: [] });
  }
  const service = new ReminderService(channel);
  await service.readReminders();

  expect((await service.readReminders()).slotCount).toBe(10);
});
