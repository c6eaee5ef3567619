import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { md5 } from '@noble/hashes/legacy.js';
import { buf as computeCrc32 } from 'crc-32';

import { PayloadParser } from '../payload-parser';

const STREAM_HEADER_BYTES = 22;
const CRC_BYTES = 4;

interface UploadRequest {
  uploadType: number;
  md5: Uint8Array;
  sizeBytes: number;
  /** What the band kept from an interrupted upload of this file. */
  retainedBytes: Uint8Array;
  maxPartBytes: number;
}

/** Reassembles and verifies one upload. */
export class UploadReceiver {
  private readonly pieces: Uint8Array[] = [];
  private partCount: number | null = null;

  constructor(readonly request: UploadRequest) {}

  /** Returns the verified file after its last part, and null before. */
  addPart(part: Uint8Array): Uint8Array | null {
    const parser = new PayloadParser(part);
    const [partCount, partIndex] = [parser.readUint16(), parser.readUint16()];
    this.partCount ??= partCount;
    if (part.length > this.request.maxPartBytes) {
      throw new RangeError(`Part exceeds ${this.request.maxPartBytes} bytes: ${part.length}`);
    }
    if (partCount !== this.partCount || partIndex !== this.pieces.length + 1) {
      throw new Error(`Unexpected part: partIndex=${partIndex}, partCount=${partCount}`);
    }
    this.pieces.push(parser.readBytes());
    return partIndex === partCount ? this.verifyFile() : null;
  }

  getReceivedBytes(): Uint8Array {
    const { retainedBytes, sizeBytes } = this.request;
    const newBytes = concatBytes(...this.pieces).subarray(STREAM_HEADER_BYTES);
    return concatBytes(retainedBytes, newBytes).slice(0, sizeBytes);
  }

  private verifyFile(): Uint8Array {
    const { request } = this;
    const stream = concatBytes(...this.pieces);
    const parser = new PayloadParser(stream);
    const isHeaderValid =
      parser.readUint8() === 0 &&
      parser.readUint8() === request.uploadType &&
      equalBytes(parser.readBytes(request.md5.length), request.md5) &&
      parser.readUint32() === request.sizeBytes;
    if (!isHeaderValid) throw new Error('Stream header differs from the upload request');
    const newBytes = parser.readBytes(request.sizeBytes - request.retainedBytes.length);
    if (parser.readUint32() !== computeCrc32(stream.subarray(0, -CRC_BYTES)) >>> 0) {
      throw new Error('Stream CRC-32 mismatch');
    }
    parser.expectEnd();
    const file = concatBytes(request.retainedBytes, newBytes);
    if (!equalBytes(md5(file), request.md5)) throw new Error('File MD5 mismatch');
    return file;
  }
}
