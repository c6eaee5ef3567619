import { buf as computeSignedCrc32 } from 'crc-32';

import { encodeCString, encodeUint16, encodeUint32, joinBytes, splitBytes } from '../../bytes';
import type { ServiceCodec } from './service-codec';

const OPCODE_CAPABILITIES = 0x02;
const OPCODE_OPEN = 0x03;
const OPCODE_OPEN_RESULT = 0x04;
const OPCODE_BLOCK = 0x10;
const OPCODE_BLOCK_RESULT = 0x11;

const FLAG_FIRST_BLOCK = 0x01;
const FLAG_LAST_BLOCK = 0x02;
const FIRST_BLOCK_HEADER_BYTES = 10;

// One transfer runs at a time.
const TRANSFER_ID = 0;

/** Unlike the other services, this one reports success as 0. */
export const TRANSFER_STATUS_SUCCESS = 0x00;

export const FILE_TRANSFER_CAPABILITIES_REQUEST = Uint8Array.of(0x01);

export interface TransferFile {
  url: string;
  name: string;
  bytes: Uint8Array;
}

type FileTransferMessage =
  | { type: 'capabilities'; version: number; blockSize: number }
  | { type: 'open-result'; status: number; startOffset: number }
  | { type: 'block-result'; status: number };

export const FILE_TRANSFER_CODEC: ServiceCodec<FileTransferMessage> = {
  endpoint: 0x000d,
  readMessage(opcode, reader) {
    if (opcode === OPCODE_CAPABILITIES) {
      return { type: 'capabilities', version: reader.readUint8(), blockSize: reader.readUint16() };
    }
    if (reader.readUint8() !== TRANSFER_ID) return undefined;
    const status = reader.readUint8();
    if (opcode === OPCODE_OPEN_RESULT) {
      return { type: 'open-result', status, startOffset: reader.readUint32() };
    }
    return opcode === OPCODE_BLOCK_RESULT ? { type: 'block-result', status } : undefined;
  },
};

export function encodeTransferOpen({ url, name, bytes }: TransferFile): Uint8Array {
  return joinBytes(
    OPCODE_OPEN,
    TRANSFER_ID,
    encodeCString(url),
    encodeCString(name),
    encodeUint32(bytes.length),
    encodeUint32(computeSignedCrc32(bytes)),
  );
}

/** Every payload is padded with zeros to the length of a full first block. */
export function encodeTransferBlocks(
  fileBytes: Uint8Array,
  startOffset: number,
  blockSize: number,
): Uint8Array[] {
  const blocks = splitBytes(fileBytes.subarray(startOffset), blockSize);
  return blocks.map((block, blockIndex) => {
    const isFirst = startOffset === 0 && blockIndex === 0;
    const isLast = blockIndex === blocks.length - 1;
    const header = joinBytes(
      OPCODE_BLOCK,
      (isFirst ? FLAG_FIRST_BLOCK : 0) | (isLast ? FLAG_LAST_BLOCK : 0),
      TRANSFER_ID,
      blockIndex,
      new Uint8Array(isFirst ? 4 : 0),
      encodeUint16(block.length),
    );
    const paddingLength = FIRST_BLOCK_HEADER_BYTES + blockSize - header.length - block.length;
    return joinBytes(header, block, new Uint8Array(paddingLength));
  });
}
