import { bytesToHex } from '@noble/ciphers/utils.js';

import { encodeCommand } from './envelope';
import type { FieldReader } from './protobuf';

export const UPLOAD_TYPES = { watchface: 16, firmware: 32, icon: 50 } as const;

// Smart Band 8 omits the field.
const DEFAULT_CHUNK_SIZE = 2048;
const PACKAGE_TYPE_COMPLETE = 0;
const UPLOAD_ACTION_CANCEL = 2;

export interface UploadDescription {
  uploadType: number;
  md5: Uint8Array;
  sizeBytes: number;
}

interface WatchfaceDescription {
  watchfaceId: string;
  sizeBytes: number;
  versionCode: number;
}

export function encodePrepareWatchface(watchface: WatchfaceDescription): Uint8Array {
  const { watchfaceId, sizeBytes, versionCode } = watchface;
  return encodeCommand('prepareWatchface', {
    6: { 1: watchfaceId, 2: sizeBytes, 3: versionCode || undefined },
  });
}

export function encodeActivateWatchface(watchfaceId: string): Uint8Array {
  return encodeCommand('activateWatchface', { 2: watchfaceId });
}

/** Field 1 is the force flag. It stays false, so that the band applies its own checks. */
export function encodePrepareFirmware(version: string, md5: Uint8Array): Uint8Array {
  return encodeCommand('prepareFirmware', {
    16: { 1: false, 2: PACKAGE_TYPE_COMPLETE, 3: version, 4: bytesToHex(md5) },
  });
}

export function encodeRequestUpload({ uploadType, md5, sizeBytes }: UploadDescription): Uint8Array {
  return encodeCommand('requestUpload', { 1: { 1: uploadType, 2: md5, 3: sizeBytes } });
}

export function encodeCancelUpload({ uploadType, md5 }: UploadDescription): Uint8Array {
  return encodeCommand('cancelUpload', { 3: { 1: UPLOAD_ACTION_CANCEL, 2: uploadType, 3: md5 } });
}

function decodeWatchface(fields: FieldReader) {
  return {
    watchfaceId: fields.getString(1),
    name: fields.getString(2),
    isActive: fields.getBoolean(3),
    canDelete: fields.getBoolean(4),
  };
}

export const UPLOAD_DECODERS = {
  cancelUpload: () => ({ kind: 'uploadAborted' }) as const,
  requestUpload(payload: FieldReader) {
    if (!payload.hasField(2)) return null;
    const fields = payload.getMessage(2);
    return {
      kind: 'uploadPrepared',
      status: fields.getNumber(2),
      resumeOffset: fields.getNumber(4),
      chunkSize: fields.getNumber(5) || DEFAULT_CHUNK_SIZE,
    } as const;
  },
  prepareFirmware(payload: FieldReader) {
    if (!payload.hasField(17)) return null;
    return { kind: 'firmwarePrepared', status: payload.getMessage(17).getNumber(1) } as const;
  },
  prepareWatchface(payload: FieldReader) {
    const status = payload.hasField(9) ? payload.getMessage(9).getNumber(2) : payload.getNumber(5);
    return { kind: 'watchfacePrepared', status } as const;
  },
  reportWatchfaceResult(payload: FieldReader) {
    const fields = payload.getMessage(7);
    const installation = { watchfaceId: fields.getString(1), result: fields.getNumber(2) };
    return { kind: 'watchfaceInstalled', ...installation } as const;
  },
  getWatchfaces(payload: FieldReader) {
    const watchfaces = payload.getMessage(1).listMessages(1).map(decodeWatchface);
    return { kind: 'watchfaces', watchfaces } as const;
  },
};
