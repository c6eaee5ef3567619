// Data frame: type, flags, 00, handle, frame index, then in a first frame the u32 plaintext length
// and the u16 endpoint, then part of the body.

export const FRAME_TYPE_DATA = 0x03;
export const FRAME_TYPE_ACK = 0x04;

export const FLAG_FIRST = 0x01;
export const FLAG_LAST = 0x02;
export const FLAG_ACK_REQUESTED = 0x04;
export const FLAG_ENCRYPTED = 0x08;

export const FRAME_HEADER_BYTES = 5;
export const MAX_FRAME_COUNT = 256;
