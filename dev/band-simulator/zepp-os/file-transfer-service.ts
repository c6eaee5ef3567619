import { buf as computeSignedCrc32 } from 'crc-32';

import { buildPayload, toLittleEndian } from '../build-payload';
import { PayloadParser } from '../payload-parser';
import type { ServiceContext, SimulatedService } from './simulated-service';

export const ICON_FORMAT = 0x08;
export const ICON_SIDE_PIXELS = 54;

const ICON_URL_PATTERN =
  /^notification:\/\/logo\?app_id=([^&]+)&width=54&height=54&format=TGA_RGB565_DAVE2D$/;

const SERVICE_VERSION = 2;
const BLOCK_SIZE = 2048;
const STATUS_SUCCESS = 0x00;
const FLAG_FIRST_BLOCK = 0x01;
const FLAG_LAST_BLOCK = 0x02;

interface Transfer {
  id: number;
  appId: string;
  sizeBytes: number;
  crc32: number;
  blocks: Uint8Array[];
}

export function createFileTransferService({
  memory,
  sendMessage,
}: ServiceContext): SimulatedService {
  let transfer: Transfer | null = null;

  function sendCapabilities() {
    sendMessage(0x02, SERVICE_VERSION, toLittleEndian(BLOCK_SIZE, 2));
  }

  function openTransfer(parser: PayloadParser) {
    const id = parser.readUint8();
    const appId = ICON_URL_PATTERN.exec(parser.readTerminatedText())?.[1];
    const fileName = parser.readTerminatedText();
    if (!appId || fileName !== `logo_${appId.split('.').join('_')}.tga`) {
      throw new Error(`Unknown transfer target: fileName=${fileName}`);
    }
    transfer = {
      id,
      appId,
      sizeBytes: parser.readUint32(),
      crc32: parser.readUint32(),
      blocks: [],
    };
    sendMessage(0x04, id, STATUS_SUCCESS, new Uint8Array(4));
  }

  function receiveBlock(parser: PayloadParser) {
    if (!transfer) throw new Error('Block without an open transfer');
    const { id, blocks } = transfer;
    const flags = parser.readUint8(FLAG_FIRST_BLOCK | FLAG_LAST_BLOCK);
    parser.expectBytes(id, blocks.length);
    blocks.push(readBlockData(parser, flags, blocks.length));
    if (flags & FLAG_LAST_BLOCK) {
      validateIconFile(transfer);
      memory.iconAppIds.add(transfer.appId);
      transfer = null;
    }
    sendMessage(0x11, id, STATUS_SUCCESS);
  }

  return { commands: { 0x01: sendCapabilities, 0x03: openTransfer, 0x10: receiveBlock } };
}

function readBlockData(parser: PayloadParser, flags: number, blockIndex: number): Uint8Array {
  const isFirst = (flags & FLAG_FIRST_BLOCK) !== 0;
  if (isFirst !== (blockIndex === 0)) {
    throw new Error(`Wrong block flags: flags=${flags}, blockIndex=${blockIndex}`);
  }
  if (isFirst) parser.expectZeros(4);
  const data = parser.readBytes(parser.readUint16());
  if (data.length > BLOCK_SIZE) throw new Error(`Block is too long: byteCount=${data.length}`);
  // Every payload is as long as a full first block.
  parser.expectZeros(BLOCK_SIZE - data.length + (isFirst ? 0 : 4));
  return data;
}

function validateIconFile({ blocks, sizeBytes, crc32 }: Transfer): void {
  const bytes = buildPayload(...blocks);
  if (bytes.length !== sizeBytes || computeSignedCrc32(bytes) >>> 0 !== crc32) {
    throw new Error(`Icon does not match its size or CRC-32: byteCount=${bytes.length}`);
  }
  const parser = new PayloadParser(bytes);
  parser.expectBytes(0x2e, 0x00, 0x02);
  parser.expectZeros(9);
  parser.expectBytes(ICON_SIDE_PIXELS, 0x00, ICON_SIDE_PIXELS, 0x00, 0x10, 0x20);
  parser.expectBytes(...new TextEncoder().encode('SOMH'), ICON_SIDE_PIXELS);
  parser.expectZeros(41);
  parser.readBytes(ICON_SIDE_PIXELS * ICON_SIDE_PIXELS * 2);
  parser.expectEnd();
}
