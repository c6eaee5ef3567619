import { buildPayload } from '../build-payload';
import { PayloadParser } from '../payload-parser';

const POSITION_MASK = 0xc0;
const FIRST_POSITIONS = [0x00, 0xc0];
const LAST_POSITIONS = [0x80, 0xc0];

/** Joins the frames written to the chunked characteristic. */
export class ChunkedReceiver {
  private message: { channel: number; parts: Uint8Array[] } | null = null;

  /** Returns the message that `frame` completes, or null. A first frame discards a partial one. */
  handleFrame(frame: Uint8Array): { channel: number; payload: Uint8Array } | null {
    const parser = new PayloadParser(frame);
    parser.expectBytes(0x00);
    const flags = parser.readUint8();
    const frameIndex = parser.readUint8();
    const position = flags & POSITION_MASK;
    const channel = flags & ~POSITION_MASK;
    if (FIRST_POSITIONS.includes(position)) this.message = { channel, parts: [] };
    if (this.message?.channel !== channel || this.message.parts.length !== frameIndex) {
      throw new Error(`Frame is out of order: channel=${channel}, frameIndex=${frameIndex}`);
    }
    const { parts } = this.message;
    parts.push(parser.readBytes());
    if (!LAST_POSITIONS.includes(position)) return null;
    this.message = null;
    return { channel, payload: buildPayload(...parts) };
  }
}
