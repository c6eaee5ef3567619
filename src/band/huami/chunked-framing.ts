import { joinBytes, splitBytes } from '../bytes';
import { getWriteSize } from '../gatt-profile';

export const CHUNKED_CHANNELS = { alert: 0, vibration: 2, music: 3 };

export const FRAME_POSITIONS = { first: 0x00, middle: 0x40, last: 0x80, only: 0xc0 };

const FRAME_HEADER_BYTES = 3;

/** Frame layout: 00, position | channel, frame index, then a part of `payload`. */
export function encodeChunkedFrames(
  channel: number,
  payload: Uint8Array,
  mtu: number,
): Uint8Array[] {
  const parts = splitBytes(payload, getWriteSize(mtu) - FRAME_HEADER_BYTES);
  return parts.map((part, frameIndex) =>
    joinBytes(0x00, getFramePosition(frameIndex, parts.length) | channel, frameIndex, part),
  );
}

function getFramePosition(frameIndex: number, frameCount: number): number {
  if (frameCount === 1) return FRAME_POSITIONS.only;
  if (frameIndex === 0) return FRAME_POSITIONS.first;
  return frameIndex === frameCount - 1 ? FRAME_POSITIONS.last : FRAME_POSITIONS.middle;
}
