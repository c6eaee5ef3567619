import { encodeUint32, joinBytes } from '../bytes';
import { uploadBlocks } from '../upload/block-upload';
import { hasSignature } from '../upload/file-reader';
import type { UploadChannel } from '../upload/upload-channel';
import type { UploadControl, UploadPayload } from '../upload/upload-types';
import type { HuamiSession } from './huami-session';
import { uploadStream } from './stream-upload';

const COMMAND_ANNOUNCE_WATCHFACE = Uint8Array.of(0x39, 0x00);
// Sent to a Mi Band 5 in place of the file size. Its meaning is unknown; it is Gadgetbridge's value.
const SIZE_PLACEHOLDER = Uint8Array.of(0x00, 0xff, 0xff, 0xff);
const WATCHFACE_ID_OFFSET = 18;
const WATCHFACE_ID_BYTES = 4;

/** Uploads `payload` by the procedure of the session's model. */
export function uploadHuamiFile(
  session: HuamiSession,
  channel: UploadChannel,
  payload: UploadPayload,
  control: UploadControl,
): Promise<void> {
  const procedure = session.profile.uploadProcedure;
  const beforeHeader = () => announceWatchface(session, payload);
  const options = { payload, control, mtu: session.link.mtu, beforeHeader };
  if (procedure !== 'blocks') {
    return channel.runUpload(() => uploadStream(channel, { ...options, procedure }));
  }
  const headerSuffix = joinBytes(0x00, 0x00, 0x01, encodeUint32(payload.file.sizeBytes));
  return channel.runUpload(() => uploadBlocks(channel, { ...options, headerSuffix }));
}

/** Only watchfaces in the UIHH format of Mi Band 5 and 6 are announced. */
async function announceWatchface(
  { link, profile }: HuamiSession,
  { kind, file }: UploadPayload,
): Promise<void> {
  if (kind !== 'watchface') return;
  const header = await file.readBytes(0, WATCHFACE_ID_OFFSET + WATCHFACE_ID_BYTES);
  if (!hasSignature(header, 0, 'UIHH')) return;
  const sizeField =
    profile.uploadProcedure === 'blocks' ? encodeUint32(file.sizeBytes) : SIZE_PLACEHOLDER;
  const watchfaceId = header.subarray(WATCHFACE_ID_OFFSET);
  await link.writeConfiguration(joinBytes(COMMAND_ANNOUNCE_WATCHFACE, sizeField, watchfaceId));
}
