import { BandError } from '../band-error';
import { encodeUint16, encodeUint32, joinBytes, parseBytes } from '../bytes';
import { getWriteSize } from '../gatt-profile';
import { computeFileCrc32 } from './checksums';
import { readExactBytes } from './file-reader';
import { assertNotCancelled, beginCommit } from './upload-cancellation';
import { COMMIT_TIMEOUT_MS, TYPE_CODE_FIRMWARE, type UploadChannel } from './upload-channel';
import type { UploadControl, UploadPayload } from './upload-types';

const OPCODE_QUERY = 0xd0;
const OPCODE_HEADER = 0xd2;
const OPCODE_START = 0xd3;
const OPCODE_PROGRESS = 0xd4;
const OPCODE_END_OF_DATA = 0xd5;
const OPCODE_COMMIT = 0xd6;

const MAX_RESEND_COUNT = 16;

interface BlockUploadOptions {
  payload: UploadPayload;
  control: UploadControl;
  mtu: number;
  /** The header's bytes after the block size, which differ by model. */
  headerSuffix: Uint8Array;
  beforeHeader?: () => Promise<void>;
}

/** The upload procedure of Mi Band 6 and Zepp OS: the band acknowledges each block. */
export async function uploadBlocks(
  channel: UploadChannel,
  options: BlockUploadOptions,
): Promise<void> {
  const { payload, control, headerSuffix, beforeHeader } = options;
  const { file, typeCode } = payload;
  const crc32 = await computeFileCrc32(file);
  assertNotCancelled(control);
  const blockSize = decodeBlockSize(await channel.sendCommand(OPCODE_QUERY));
  assertNotCancelled(control);
  await beforeHeader?.();
  assertNotCancelled(control);
  const fileFields = joinBytes(typeCode, encodeUint32(file.sizeBytes), encodeUint32(crc32));
  const header = joinBytes(fileFields, encodeUint16(blockSize), headerSuffix);
  await channel.sendCommand(OPCODE_HEADER, header);
  assertNotCancelled(control);
  await channel.sendCommand(OPCODE_START, Uint8Array.of(0x01));
  await sendAllBlocks(channel, options, blockSize);

  beginCommit(control);
  await channel.sendCommand(OPCODE_END_OF_DATA);
  await channel.sendCommand(OPCODE_COMMIT, undefined, COMMIT_TIMEOUT_MS);
  if (typeCode === TYPE_CODE_FIRMWARE) await channel.rebootBand();
}

/** Layout: 1 unknown byte, then the block size. */
function decodeBlockSize(fields: Uint8Array): number {
  const blockSize = parseBytes(fields.subarray(1), (reader) => reader.readUint16());
  if (!blockSize) throw new BandError('protocol-error', 'Upload query reply has no blockSize');
  return blockSize;
}

/** After each block the band reports the offset to continue from, with no status byte. */
async function sendAllBlocks(
  channel: UploadChannel,
  options: BlockUploadOptions,
  blockSize: number,
): Promise<void> {
  const { file } = options.payload;
  let offset = 0;
  let resendCount = 0;
  while (offset < file.sizeBytes) {
    const endOffset = Math.min(offset + blockSize, file.sizeBytes);
    const block = await readExactBytes(file, offset, endOffset - offset);
    await sendBlock(channel, options, block, offset);
    const fields = await channel.waitForReply(OPCODE_PROGRESS);
    const nextOffset = parseBytes(fields, (reader) => reader.readUint32());
    if (nextOffset !== endOffset) resendCount += 1;
    // Continuing past `endOffset` would commit a file with bytes that were never sent.
    if (nextOffset === undefined || nextOffset > endOffset || resendCount > MAX_RESEND_COUNT) {
      throw new BandError(
        'protocol-error',
        `Invalid upload progress: endOffset=${endOffset}, nextOffset=${nextOffset ?? 'missing'}, resendCount=${resendCount}`,
      );
    }
    offset = nextOffset;
  }
}

async function sendBlock(
  channel: UploadChannel,
  { control, mtu }: BlockUploadOptions,
  block: Uint8Array,
  blockOffset: number,
): Promise<void> {
  const packetSize = getWriteSize(mtu);
  for (let packetOffset = 0; packetOffset < block.length; packetOffset += packetSize) {
    const packet = block.subarray(packetOffset, packetOffset + packetSize);
    assertNotCancelled(control);
    // A progress reply from before the block's last packet is a repeat of the previous one.
    channel.discardReply(OPCODE_PROGRESS);
    await channel.writeData(packet);
    control.onProgress(blockOffset + packetOffset + packet.length);
  }
}
