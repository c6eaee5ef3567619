import { encodeUint16, encodeUint32, joinBytes } from '../bytes';
import { getWriteSize } from '../gatt-profile';
import { computeFileCrc16, computeFileCrc32 } from '../upload/checksums';
import { forEachChunk } from '../upload/file-reader';
import { assertNotCancelled, beginCommit } from '../upload/upload-cancellation';
import {
  COMMIT_TIMEOUT_MS,
  TYPE_CODE_FIRMWARE,
  type UploadChannel,
} from '../upload/upload-channel';
import type { UploadControl, UploadPayload } from '../upload/upload-types';

const OPCODE_SYNC = 0x00;
const OPCODE_HEADER = 0x01;
const OPCODE_START = 0x03;
const OPCODE_COMMIT = 0x04;

const PACKETS_PER_SYNC = 100;

interface StreamUploadOptions {
  procedure: 'crc16-stream' | 'crc32-stream';
  payload: UploadPayload;
  control: UploadControl;
  mtu: number;
  beforeHeader: () => Promise<void>;
}

interface CommandParameters {
  header: Uint8Array;
  start?: Uint8Array;
  commit?: Uint8Array;
}

/** The upload procedures of Mi Band 2 to 5: one stream of packets, checked at the commit. */
export async function uploadStream(
  channel: UploadChannel,
  options: StreamUploadOptions,
): Promise<void> {
  const { procedure, payload, control, beforeHeader } = options;
  const encodeParameters =
    procedure === 'crc16-stream' ? encodeCrc16Parameters : encodeCrc32Parameters;
  const parameters = await encodeParameters(payload);
  assertNotCancelled(control);
  await beforeHeader();
  assertNotCancelled(control);
  await channel.sendCommand(OPCODE_HEADER, parameters.header);
  assertNotCancelled(control);
  // Depending on the firmware, the band answers this before or after the data.
  await channel.writeCommand(OPCODE_START, parameters.start);
  await sendPackets(channel, options);
  await channel.waitForReply(OPCODE_START);
  channel.assertNotRefused(OPCODE_START);

  beginCommit(control);
  await channel.sendCommand(OPCODE_COMMIT, parameters.commit, COMMIT_TIMEOUT_MS);
  if (payload.typeCode === TYPE_CODE_FIRMWARE) await channel.rebootBand();
}

/** The header is a 24-bit size, followed by the type code for anything but firmware. */
async function encodeCrc16Parameters(payload: UploadPayload): Promise<CommandParameters> {
  const { file, typeCode } = payload;
  const sizeField = encodeUint32(file.sizeBytes).subarray(0, 3);
  return {
    header: typeCode === TYPE_CODE_FIRMWARE ? sizeField : joinBytes(sizeField, typeCode),
    commit: encodeUint16(await computeFileCrc16(file)),
  };
}

async function encodeCrc32Parameters(payload: UploadPayload): Promise<CommandParameters> {
  const { file, typeCode } = payload;
  const crc32 = await computeFileCrc32(file);
  return {
    header: joinBytes(typeCode, encodeUint32(file.sizeBytes), encodeUint32(crc32)),
    start: Uint8Array.of(0x01),
  };
}

async function sendPackets(
  channel: UploadChannel,
  { payload, control, mtu }: StreamUploadOptions,
): Promise<void> {
  const packetSize = getWriteSize(mtu);
  const writeSync = () => {
    assertNotCancelled(control);
    return channel.writeCommand(OPCODE_SYNC);
  };
  const sendChunk = async (chunk: Uint8Array, chunkOffset: number) => {
    for (let packetOffset = 0; packetOffset < chunk.length; packetOffset += packetSize) {
      const packet = chunk.subarray(packetOffset, packetOffset + packetSize);
      const packetIndex = (chunkOffset + packetOffset) / packetSize;
      assertNotCancelled(control);
      channel.assertNotRefused(OPCODE_START);
      await channel.writeData(packet);
      control.onProgress(chunkOffset + packetOffset + packet.length);
      const isSyncDue = packetIndex > 0 && packetIndex % PACKETS_PER_SYNC === 0;
      if (isSyncDue && packet.length === packetSize) await writeSync();
    }
  };
  await forEachChunk(payload.file, sendChunk, packetSize * PACKETS_PER_SYNC);
  await writeSync();
}
