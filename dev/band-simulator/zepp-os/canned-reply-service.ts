import { buildPayload, toLittleEndian } from '../build-payload';
import type { PayloadParser } from '../payload-parser';
import { type ServiceContext, type SimulatedService, STATUS_SUCCESS } from './simulated-service';

const MAX_REPLY_COUNT = 16;
const MAX_REPLY_BYTES = 255;

export function createCannedReplyService({
  hardware,
  sendMessage,
}: ServiceContext): SimulatedService {
  const { state } = hardware;
  let textsById = new Map(state.quickReplies.entries());

  // BandState holds no ids, so each read numbers the replies by their index.
  function sendList() {
    textsById = new Map(state.quickReplies.entries());
    const records = state.quickReplies.map((text, id) => {
      const textBytes = new TextEncoder().encode(text);
      return buildPayload(toLittleEndian(id, 4), toLittleEndian(textBytes.length, 2), textBytes);
    });
    sendMessage(0x04, toLittleEndian(records.length, 2), ...records);
  }

  function storeReply(parser: PayloadParser) {
    const id = parser.readUint32();
    const byteCount = parser.readUint16();
    if (textsById.has(id) || textsById.size >= MAX_REPLY_COUNT || byteCount > MAX_REPLY_BYTES) {
      throw new Error(`Reply cannot be stored: id=${id}, byteCount=${byteCount}`);
    }
    textsById.set(id, parser.readText(byteCount));
    state.quickReplies = [...textsById.values()];
    state.writeCounts.reply += 1;
    sendMessage(0x06, STATUS_SUCCESS);
  }

  function deleteReply(parser: PayloadParser) {
    textsById.delete(parser.readUint32());
    state.quickReplies = [...textsById.values()];
    state.writeCounts.reply += 1;
    sendMessage(0x08, STATUS_SUCCESS);
  }

  return {
    commands: { 0x03: sendList, 0x05: storeReply, 0x07: deleteReply, 0x0e: validateSmsPermission },
  };
}

function validateSmsPermission(parser: PayloadParser): void {
  parser.readBoolean();
}
