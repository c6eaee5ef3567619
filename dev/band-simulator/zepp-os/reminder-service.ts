import { buildPayload, toLittleEndian } from '../build-payload';
import type { PayloadParser } from '../payload-parser';
import {
  type ServiceContext,
  type SimulatedService,
  STATUS_NOT_FOUND,
  STATUS_SUCCESS,
} from './simulated-service';

const SERVICE_VERSION = 1;
const SLOT_COUNT = 50;

/** Enabled, with text, not repeating. The simulator has no repeating reminders. */
const FLAGS_ONCE = toLittleEndian(0x0009, 4);

export function createReminderService({
  hardware,
  memory,
  sendMessage,
}: ServiceContext): SimulatedService {
  const { reminders, writeCounts } = hardware.state;
  const { reminderSchedule } = memory;

  function sendCapabilities() {
    sendMessage(0x02, SERVICE_VERSION, SLOT_COUNT);
  }

  function sendList() {
    const records = [...reminders.values()].map(({ slotIndex, scheduledAt, title }) =>
      buildPayload(slotIndex, FLAGS_ONCE, toLittleEndian(scheduledAt / 1000, 4), 0x00, title),
    );
    sendMessage(0x04, records.length, 0x00, ...records);
  }

  function createReminder(parser: PayloadParser) {
    const reminder = readReminder(parser);
    if (reminders.has(reminder.slotIndex)) {
      throw new Error(`Reminder slot is created twice: slotIndex=${reminder.slotIndex}`);
    }
    reminderSchedule.storeReminder(reminder);
    writeCounts.reminder += 1;
    sendMessage(0x06, STATUS_SUCCESS);
  }

  function updateReminder(parser: PayloadParser) {
    const reminder = readReminder(parser);
    const isOccupied = reminders.has(reminder.slotIndex);
    if (isOccupied) reminderSchedule.storeReminder(reminder);
    writeCounts.reminder += 1;
    sendMessage(0x08, isOccupied ? STATUS_SUCCESS : STATUS_NOT_FOUND);
  }

  function deleteReminder(parser: PayloadParser) {
    const wasOccupied = reminderSchedule.deleteReminder(parser.readUint8());
    writeCounts.reminder += 1;
    sendMessage(0x0a, wasOccupied ? STATUS_SUCCESS : STATUS_NOT_FOUND);
  }

  return {
    commands: {
      0x01: sendCapabilities,
      0x03: sendList,
      0x05: createReminder,
      0x07: updateReminder,
      0x09: deleteReminder,
    },
  };
}

function readReminder(parser: PayloadParser) {
  const slotIndex = parser.readUint8(SLOT_COUNT - 1);
  parser.expectBytes(...FLAGS_ONCE);
  const scheduledAt = parser.readUint32() * 1000;
  parser.expectBytes(0x00);
  return { slotIndex, scheduledAt, title: parser.readTerminatedText() };
}
