import type { BandAlarm } from '../../../src/band/band-adapter';
import type { PayloadParser } from '../payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

const MAX_SLOT_INDEX = 9;
const FLAG_SMART = 0x01;
const FLAG_ENABLED = 0x04;

export function createAlarmService({ hardware, sendMessage }: ServiceContext): SimulatedService {
  const { alarms, writeCounts } = hardware.state;

  function setAlarm(parser: PayloadParser) {
    parser.expectBytes(0x01);
    const flags = parser.readUint8(0x07);
    const alarm = {
      slotIndex: parser.readUint8(MAX_SLOT_INDEX),
      hour: parser.readUint8(23),
      minute: parser.readUint8(59),
      weekdayMask: parser.readUint8(0x7f),
      isEnabled: (flags & FLAG_ENABLED) !== 0,
      isSmart: (flags & FLAG_SMART) !== 0,
    };
    parser.expectZeros(5);
    alarms.set(alarm.slotIndex, alarm);
    writeCounts.alarm += 1;
    sendMessage(0x04, STATUS_SUCCESS);
  }

  function deleteAlarm(parser: PayloadParser) {
    parser.expectBytes(0x01);
    alarms.delete(parser.readUint8(MAX_SLOT_INDEX));
    writeCounts.alarm += 1;
    sendMessage(0x06, STATUS_SUCCESS);
  }

  function sendList() {
    sendMessage(0x0a, alarms.size, ...[...alarms.values()].map(buildRecord));
  }

  return {
    commands: { 0x03: setAlarm, 0x05: deleteAlarm, 0x09: sendList },
    handleInput(input) {
      if (input.type === 'reportAlarmEdit') sendMessage(0x0f);
    },
  };
}

function buildRecord(alarm: BandAlarm): Uint8Array {
  const { slotIndex, hour, minute, weekdayMask } = alarm;
  const flags = (alarm.isEnabled ? FLAG_ENABLED : 0) | (alarm.isSmart ? FLAG_SMART : 0);
  // Like a real band, this sets bit 7 of the mask and one reserved byte.
  return Uint8Array.of(flags, slotIndex, hour, minute, weekdayMask | 0x80, 0, 0, 0, 1, 0);
}
