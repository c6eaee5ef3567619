import { toLittleEndian } from '../build-payload';
import type { PayloadParser } from '../payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

export function createWatchfaceService({ memory, sendMessage }: ServiceContext): SimulatedService {
  function sendList() {
    const ids = [...memory.watchfaceIds].map((id) => toLittleEndian(id, 4));
    sendMessage(0x06, STATUS_SUCCESS, ids.length, ...ids);
  }

  function selectWatchface(parser: PayloadParser) {
    const id = parser.readUint32();
    if (!memory.watchfaceIds.has(id)) throw new Error(`Watchface is not installed: id=${id}`);
    memory.currentWatchfaceId = id;
    sendMessage(0x08, STATUS_SUCCESS);
  }

  function sendCurrent() {
    sendMessage(0x0a, toLittleEndian(memory.currentWatchfaceId, 4));
  }

  return { commands: { 0x05: sendList, 0x07: selectWatchface, 0x09: sendCurrent } };
}
