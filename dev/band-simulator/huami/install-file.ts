import type { UploadKind } from '../../../src/band/upload/upload-types';
import type { BandHardware } from '../band-firmware';

const KINDS_BY_TYPE_CODE: Partial<Record<number, UploadKind>> = {
  0x00: 'firmware',
  0x01: 'font',
  0x02: 'resource',
  0x08: 'watchface',
  0x82: 'resource',
};

const VERSION_PATTERN = /V%d\.%d\.%d\.%d\0{4}([\d.]{8})/;

/** Firmware changes the band's version to the one that the image contains. */
export function installFile(hardware: BandHardware, typeCode: number, bytes: Uint8Array): void {
  const kind = KINDS_BY_TYPE_CODE[typeCode];
  if (!kind) throw new Error(`Unknown file type: typeCode=${typeCode}`);
  hardware.state.installedFiles.push({ kind, bytes });
  if (kind !== 'firmware') return;
  const version = VERSION_PATTERN.exec(new TextDecoder().decode(bytes))?.[1];
  if (version) hardware.firmwareVersion = version;
}
