import { toLittleEndian } from '../build-payload';
import { PayloadParser } from '../payload-parser';
import { UPLOAD_STATUS } from './upload-profile';
import { UploadReceiver, type UploadReceiverOptions } from './upload-receiver';

const BLOCK_SIZE = 8_192;

const OPCODES = {
  query: 0xd0,
  header: 0xd2,
  start: 0xd3,
  progress: 0xd4,
  endOfData: 0xd5,
  commit: 0xd6,
  reboot: 0x05,
};

/** The band's side of the block procedure, on Mi Band 6 and Zepp OS. */
export class BlockUploadReceiver extends UploadReceiver {
  private readonly headerSuffixLength: number;
  private expectedCrc32 = 0;

  constructor(options: UploadReceiverOptions & { headerSuffixLength: number }) {
    super(options);
    this.headerSuffixLength = options.headerSuffixLength;
  }

  handleControl(bytes: Uint8Array): void {
    const parser = new PayloadParser(bytes);
    const opcode = parser.readUint8();
    switch (opcode) {
      case OPCODES.query:
        this.sendReply(opcode, UPLOAD_STATUS.success, 0x04, toLittleEndian(BLOCK_SIZE, 2));
        break;
      case OPCODES.header:
        this.sendReply(opcode, this.handleHeader(parser));
        break;
      case OPCODES.start:
        parser.expectBytes(0x01);
        this.startData();
        this.sendReply(opcode, UPLOAD_STATUS.success);
        break;
      case OPCODES.endOfData: {
        const isChecksumValid = this.hasCrc32(this.expectedCrc32);
        this.finishData(isChecksumValid);
        this.sendReply(opcode, isChecksumValid ? UPLOAD_STATUS.success : UPLOAD_STATUS.refused);
        break;
      }
      case OPCODES.commit:
        this.commitFile();
        this.sendReply(opcode, UPLOAD_STATUS.success);
        break;
      case OPCODES.reboot:
        this.rebootBand();
        break;
      default:
        throw new Error(`Unknown upload command: opcode=${opcode}`);
    }
    parser.expectEnd();
  }

  override handleData(bytes: Uint8Array): void {
    if ((this.receivedByteCount % BLOCK_SIZE) + bytes.length > BLOCK_SIZE) {
      throw new Error(`Packet crosses a block boundary: offset=${this.receivedByteCount}`);
    }
    super.handleData(bytes);
    const isFileComplete = this.receivedByteCount === this.fileBytes.length;
    if (isFileComplete || this.receivedByteCount % BLOCK_SIZE === 0) {
      this.sendReply(OPCODES.progress, toLittleEndian(this.receivedByteCount, 4));
    }
  }

  private handleHeader(parser: PayloadParser): number {
    const typeCode = parser.readUint8();
    const sizeBytes = parser.readUint32();
    this.expectedCrc32 = parser.readUint32();
    parser.expectBytes(...toLittleEndian(BLOCK_SIZE, 2));
    parser.readBytes(this.headerSuffixLength);
    return this.acceptHeader(typeCode, sizeBytes);
  }
}
