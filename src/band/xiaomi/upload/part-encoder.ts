import type { ReadableFile } from '../../../platform/files';
import { encodeUint16, encodeUint32, joinBytes } from '../../bytes';
import { updateCrc32 } from '../../upload/checksums';
import { UploadError } from '../../upload/upload-error';

const PART_HEADER_BYTES = 4;
const CRC_BYTES = 4;
const MAX_PART_COUNT = 0xffff;

export type UploadSource = Pick<ReadableFile, 'sizeBytes' | 'readBytes'>;

interface PartEncoderOptions {
  source: UploadSource;
  uploadType: number;
  md5: Uint8Array;
  /** The value of the size field in the stream's header. */
  declaredSizeBytes: number;
  resumeOffset: number;
  maxPartBytes: number;
}

/** Cuts the stream of header, file and CRC-32 into parts, with one part in memory at a time. */
export class PartEncoder {
  readonly partCount: number;
  /** The end of the file's bytes that the parts so far contain. */
  fileOffset: number;
  private readonly pieceBytes: number;
  private pendingBytes: Uint8Array;
  /** Null after it has been appended to the stream. */
  private crc: number | null;
  private partIndex = 0;

  constructor(private readonly options: PartEncoderOptions) {
    const { source, uploadType, md5, declaredSizeBytes, resumeOffset, maxPartBytes } = options;
    this.pendingBytes = joinBytes(0, uploadType, md5, encodeUint32(declaredSizeBytes));
    this.crc = updateCrc32(this.pendingBytes);
    this.fileOffset = resumeOffset;
    this.pieceBytes = maxPartBytes - PART_HEADER_BYTES;
    const streamBytes = this.pendingBytes.length + source.sizeBytes - resumeOffset + CRC_BYTES;
    this.partCount = Math.ceil(streamBytes / this.pieceBytes);
    if (this.partCount > MAX_PART_COUNT) {
      const message = `partCount must be at most ${MAX_PART_COUNT}, received ${this.partCount}`;
      throw new UploadError('unsupported-file', message);
    }
  }

  async readNextPart(): Promise<Uint8Array> {
    await this.fillPendingBytes();
    const piece = this.pendingBytes.subarray(0, this.pieceBytes);
    this.pendingBytes = this.pendingBytes.subarray(this.pieceBytes);
    this.partIndex += 1;
    return joinBytes(encodeUint16(this.partCount), encodeUint16(this.partIndex), piece);
  }

  private async fillPendingBytes(): Promise<void> {
    const { source } = this.options;
    const { crc: previousCrc, fileOffset } = this;
    const freeByteCount = this.pieceBytes - this.pendingBytes.length;
    if (previousCrc === null || freeByteCount <= 0) return;
    const byteCount = Math.min(freeByteCount, source.sizeBytes - fileOffset);
    const bytes = await source.readBytes(fileOffset, byteCount);
    if (bytes.length !== byteCount) {
      const message = `Short read: offset=${fileOffset}, expected=${byteCount}, actual=${bytes.length}`;
      throw new UploadError('verification-failed', message);
    }
    this.fileOffset += byteCount;
    this.pendingBytes = joinBytes(this.pendingBytes, bytes);
    this.crc = updateCrc32(bytes, previousCrc);
    if (this.fileOffset === source.sizeBytes) {
      this.pendingBytes = joinBytes(this.pendingBytes, encodeUint32(this.crc));
      this.crc = null;
    }
  }
}
