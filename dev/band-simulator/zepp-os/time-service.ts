import type { PayloadParser } from '../payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

export function createTimeService(context: ServiceContext): SimulatedService {
  function setTime(parser: PayloadParser) {
    applyTimeValue(context, parser);
    context.sendMessage(0x06, STATUS_SUCCESS);
  }

  // The instant and the shift are not recorded.
  function setNextTransition(parser: PayloadParser) {
    parser.readBytes(6);
    context.sendMessage(0x08, STATUS_SUCCESS);
  }

  return { commands: { 0x05: setTime, 0x07: setNextTransition } };
}

/** Handles the 11-byte value that the time service and the Current Time characteristic share. */
export function applyTimeValue(
  { hardware, memory }: Pick<ServiceContext, 'hardware' | 'memory'>,
  parser: PayloadParser,
): void {
  const wallClockMs = Date.UTC(
    parser.readUint16(),
    parser.readUint8(12) - 1,
    parser.readUint8(31),
    parser.readUint8(23),
    parser.readUint8(59),
    parser.readUint8(59),
  );
  const weekday = parser.readUint8();
  if (weekday !== new Date(wallClockMs).getUTCDay()) {
    throw new Error(`weekday does not match the date: weekday=${weekday}`);
  }
  // The fraction of a second and the daylight-saving flag are not recorded.
  parser.readBytes(2);
  const [quarterHours = 0] = Int8Array.from(parser.readBytes(1));
  parser.expectEnd();
  hardware.state.utcOffsetMinutes = quarterHours * 15;
  memory.reminderSchedule.restartTimers();
}
