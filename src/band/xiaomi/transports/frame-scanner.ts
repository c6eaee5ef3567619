import { joinBytes } from '../../bytes';

export type FrameParseResult<Frame> =
  { frame: Frame; byteCount: number } | 'incomplete' | 'invalid';

/** Finds frames in a byte stream. It buffers at most one frame, whose length field has 16 bits. */
export class FrameScanner<Frame> {
  private pendingBytes: Uint8Array = new Uint8Array();

  constructor(
    private readonly preamble: Uint8Array,
    /** Receives bytes that start with `preamble`, or with a prefix of it. */
    private readonly parseFrame: (bytes: Uint8Array) => FrameParseResult<Frame>,
  ) {}

  /**
   * Returns the frames that `bytes` completes. The scan continues past an incomplete frame, and a
   * valid frame after it discards it, so a truncated frame or corrupt length cannot stall the stream.
   */
  scanBytes(bytes: Uint8Array): Frame[] {
    const buffer = joinBytes(this.pendingBytes, bytes);
    const frames: Frame[] = [];
    let incompleteOffset: number | null = null;
    let offset = 0;
    while (offset < buffer.length) {
      const result = this.hasPreamble(buffer, offset)
        ? this.parseFrame(buffer.subarray(offset))
        : 'invalid';
      if (typeof result === 'object') {
        frames.push(result.frame);
        incompleteOffset = null;
        offset += result.byteCount;
      } else {
        if (result === 'incomplete') incompleteOffset ??= offset;
        offset += 1;
      }
    }
    this.pendingBytes = buffer.slice(incompleteOffset ?? buffer.length);
    return frames;
  }

  private hasPreamble(buffer: Uint8Array, offset: number): boolean {
    return this.preamble.every((byte, index) => (buffer[offset + index] ?? byte) === byte);
  }
}
