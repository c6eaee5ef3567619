import { PayloadParser } from '../payload-parser';
import { UPLOAD_STATUS } from '../upload/upload-profile';
import { UploadReceiver, type UploadReceiverOptions } from '../upload/upload-receiver';
import { computeCrc16 } from './crc16';
import { getGeneration } from './generation';

const OPCODES = { sync: 0x00, header: 0x01, start: 0x03, commit: 0x04, reboot: 0x05 };

/** The band's side of an upload on Mi Band 2 and 3 (CRC-16), and on Mi Band 4 and 5 (CRC-32). */
export class StreamUploadReceiver extends UploadReceiver {
  private readonly usesCrc16: boolean;
  private expectedCrc32 = 0;

  constructor(options: UploadReceiverOptions) {
    super(options);
    this.usesCrc16 = getGeneration(options.hardware.model.id) <= 3;
  }

  /** The CRC-32 models answer the start command at once, and the others after the last packet. */
  handleControl(bytes: Uint8Array): void {
    const parser = new PayloadParser(bytes);
    const opcode = parser.readUint8();
    switch (opcode) {
      case OPCODES.header:
        this.sendReply(opcode, this.handleHeader(parser));
        break;
      case OPCODES.start:
        this.startData();
        if (this.usesCrc16) break;
        parser.expectBytes(0x01);
        this.sendReply(opcode, UPLOAD_STATUS.success);
        break;
      case OPCODES.sync:
        if (this.usesCrc16 && this.receivedByteCount === this.fileBytes.length) {
          this.sendReply(OPCODES.start, UPLOAD_STATUS.success);
        }
        break;
      case OPCODES.commit:
        this.sendReply(opcode, this.handleCommit(parser));
        break;
      case OPCODES.reboot:
        this.rebootBand();
        break;
      default:
        throw new Error(`Unknown upload command: opcode=${opcode}`);
    }
    parser.expectEnd();
  }

  private handleHeader(parser: PayloadParser): number {
    if (this.usesCrc16) {
      const sizeBytes = parser.readUint16() + parser.readUint8() * 0x10000;
      const [typeCode = 0x00] = parser.readBytes();
      return this.acceptHeader(typeCode, sizeBytes);
    }
    const status = this.acceptHeader(parser.readUint8(), parser.readUint32());
    this.expectedCrc32 = parser.readUint32();
    return status;
  }

  private handleCommit(parser: PayloadParser): number {
    const isChecksumValid = this.usesCrc16
      ? computeCrc16(this.fileBytes) === parser.readUint16()
      : this.hasCrc32(this.expectedCrc32);
    this.finishData(isChecksumValid);
    if (!isChecksumValid) return UPLOAD_STATUS.refused;
    this.commitFile();
    return UPLOAD_STATUS.success;
  }
}
