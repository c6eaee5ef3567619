import { toLittleEndian } from '../huami-2021/build-payload';
import type { PayloadParser } from '../huami-2021/payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

export function createWatchfaceService({ memory, send }: ServiceContext): SimulatedService {
  function sendList() {
    const ids = [...memory.watchfaceIds].map((id) => toLittleEndian(id, 4));
    send(0x06, STATUS_SUCCESS, ids.length, ...ids);
  }

  function selectWatchface(parser: PayloadParser) {
    const id = parser.readUint32();
    if (!memory.watchfaceIds.has(id)) throw new Error(`Watchface is not installed: id=${id}`);
    memory.currentWatchfaceId = id;
    send(0x08, STATUS_SUCCESS);
  }

  function sendCurrent() {
    send(0x0a, toLittleEndian(memory.currentWatchfaceId, 4));
  }

  return { commands: { 0x05: sendList, 0x07: selectWatchface, 0x09: sendCurrent } };
}
