import { equalBytes } from '@noble/ciphers/utils.js';
import { hex } from '@scure/base';

import { compareFirmwareVersions } from '../../../src/band/firmware-version';
import type { BandTransport } from './band-transport';
import type { CommandContext, CommandHandlers } from './command-context';
import { UploadReceiver } from './upload-receiver';
import type { WireField, WireMessage } from './wire-message';

const TYPE_CODES = { watchface: 16, firmware: 32, icon: 50 };
const STATUSES = { ready: 0, present: 2, batteryLow: 4, notNewer: 5, unsupported: 6 };
const MIN_FIRMWARE_BATTERY_PERCENT = 20;
const WATCHFACE_INSTALLED_FIELD: WireField = [2, 2];
const ICON = { pixelFormat: 7, bytesPerPixel: 3, edgePixels: 44 };

/** What the band has agreed to receive next. */
interface PreparedUpload {
  uploadType: number;
  isRequestValid: (request: UploadReceiver['request']) => boolean;
  installFile: (bytes: Uint8Array) => void;
}

/** Watchface, firmware and icon uploads on one link. */
export class UploadCommands {
  readonly handlers: CommandHandlers = {
    '2/5': (payload) => this.prepareFirmware(payload.readMessage(16)),
    '4/0': () => this.sendWatchfaceList(),
    '4/1': (payload) => this.activateWatchface(payload.readText(2)),
    '4/4': (payload) => this.prepareWatchface(payload.readMessage(6)),
    '7/15': (payload) => this.prepareIcon(payload.readMessage(14).readText(1)),
    '22/0': (payload) => this.startUpload(payload.readMessage(1)),
    '22/1': () => this.discardUpload(),
  };
  private prepared: PreparedUpload | null = null;
  private receiver: UploadReceiver | null = null;

  constructor(
    private readonly context: CommandContext,
    private readonly transport: Pick<BandTransport, 'chunkSize' | 'maxPartBytes'>,
  ) {}

  handlePart(part: Uint8Array): void {
    const { prepared, receiver } = this;
    if (!prepared || !receiver) throw new Error('Upload part has no upload request');
    const file = receiver.addPart(part);
    if (!file) return;
    this.discardUpload();
    prepared.installFile(file);
  }

  /** Keeps the bytes of an unfinished upload, so that the next link can resume it. */
  retainPartialUpload(): void {
    const { receiver, context } = this;
    if (!receiver) return;
    context.memory.partialUpload = {
      md5: receiver.request.md5,
      bytes: receiver.getReceivedBytes(),
    };
  }

  private prepareUpload(status: number, prepared: PreparedUpload): void {
    if (this.receiver) throw new Error('Another upload is in progress');
    this.prepared = status === STATUSES.ready ? prepared : null;
  }

  private prepareIcon(packageId: string): void {
    const { memory, sendMessage } = this.context;
    const status = memory.cachedIconIds.has(packageId) ? STATUSES.present : STATUSES.ready;
    this.prepareUpload(status, {
      uploadType: TYPE_CODES.icon,
      isRequestValid: ({ sizeBytes }) => sizeBytes === ICON.edgePixels ** 2 * ICON.bytesPerPixel,
      installFile: () => memory.cachedIconIds.add(packageId),
    });
    const statusField = [1, status] as const;
    sendMessage('7/15', [15, [statusField, [2, ICON.pixelFormat], [3, ICON.edgePixels]]]);
  }

  private prepareWatchface(watchface: WireMessage): void {
    const { hardware, memory, sendMessage } = this.context;
    const watchfaceId = watchface.readText(1);
    const status = memory.watchfaceIds.has(watchfaceId) ? STATUSES.present : STATUSES.ready;
    this.prepareUpload(status, {
      uploadType: TYPE_CODES.watchface,
      isRequestValid: ({ sizeBytes }) => sizeBytes === watchface.readNumber(2),
      installFile(bytes) {
        memory.watchfaceIds.add(watchfaceId);
        hardware.state.installedFiles.push({ kind: 'watchface', bytes });
        sendMessage('4/5', [7, [[1, watchfaceId], WATCHFACE_INSTALLED_FIELD]]);
      },
    });
    sendMessage('4/4', [5, status]);
  }

  private prepareFirmware(firmware: WireMessage): void {
    const { hardware, sendMessage } = this.context;
    if (firmware.readNumber(1) !== 0) throw new Error('The force flag must not be set');
    const version = firmware.readText(3);
    const status = this.getFirmwareStatus(version);
    this.prepareUpload(status, {
      uploadType: TYPE_CODES.firmware,
      isRequestValid: ({ md5 }) => hex.encode(md5) === firmware.readText(4),
      installFile(bytes) {
        hardware.state.installedFiles.push({ kind: 'firmware', bytes });
        hardware.firmwareVersion = version;
        hardware.reboot();
      },
    });
    sendMessage('2/5', [17, [[1, status]]]);
  }

  private getFirmwareStatus(version: string): number {
    const { model, state, firmwareVersion } = this.context.hardware;
    if (!model.capabilities.firmwareUpload) return STATUSES.unsupported;
    if (state.batteryPercent < MIN_FIRMWARE_BATTERY_PERCENT) return STATUSES.batteryLow;
    const isNewer = compareFirmwareVersions(version, firmwareVersion) > 0;
    return isNewer ? STATUSES.ready : STATUSES.notNewer;
  }

  private startUpload(fields: WireMessage): void {
    const { memory, sendMessage } = this.context;
    const { chunkSize, maxPartBytes } = this.transport;
    const { partialUpload } = memory;
    const md5 = fields.readBytes(2);
    const canResume = partialUpload !== null && equalBytes(partialUpload.md5, md5);
    const retainedBytes = canResume ? partialUpload.bytes : new Uint8Array();
    const [uploadType, sizeBytes] = [fields.readNumber(1), fields.readNumber(3)];
    const request = { uploadType, md5, sizeBytes, retainedBytes, maxPartBytes };
    if (this.prepared?.uploadType !== uploadType || !this.prepared.isRequestValid(request)) {
      throw new Error(`Upload request differs from its preparation: uploadType=${uploadType}`);
    }
    memory.partialUpload = null;
    this.receiver = new UploadReceiver(request);
    const chunkSizeFields: WireField[] = chunkSize === null ? [] : [[5, chunkSize]];
    const offsetField = [4, retainedBytes.length] as const;
    sendMessage('22/0', [2, [[1, md5], [2, STATUSES.ready], offsetField, ...chunkSizeFields]]);
  }

  private discardUpload(): void {
    this.prepared = null;
    this.receiver = null;
  }

  private sendWatchfaceList(): void {
    const { memory, sendMessage } = this.context;
    const entries = Array.from(memory.watchfaceIds, (watchfaceId): WireField => {
      const activeField = [3, Number(watchfaceId === memory.activeWatchfaceId)] as const;
      return [1, [[1, watchfaceId], activeField]];
    });
    sendMessage('4/0', [1, entries]);
  }

  private activateWatchface(watchfaceId: string): void {
    const { memory, sendMessage } = this.context;
    if (!memory.watchfaceIds.has(watchfaceId))
      throw new Error(`Unknown watchfaceId: ${watchfaceId}`);
    memory.activeWatchfaceId = watchfaceId;
    sendMessage('4/1', [4, 1]);
  }
}
