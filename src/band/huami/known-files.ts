import type { BandModelId } from '../band-models';
import type { UploadKind } from '../upload/upload-types';

export interface KnownFile {
  modelId: BandModelId;
  version: string;
  /** Set if the model has hardware variants that need different builds. */
  matchHardware?: (hardwareVersion: string) => boolean;
}

interface KnownFileGroup extends Omit<KnownFile, 'version'> {
  kind: UploadKind;
  versionsByCrc16: Partial<Record<number, string>>;
}

// These files carry no checksum of their own. The Gadgetbridge project collected the values.
const KNOWN_FILE_GROUPS: readonly KnownFileGroup[] = [
  {
    modelId: 'mi-band-2',
    kind: 'firmware',
    matchHardware: (hardwareVersion) => hardwareVersion.startsWith('0.1.3.'),
    versionsByCrc16: {
      0xa3ab: '1.0.0.39',
      0xc02d: '1.0.0.53',
      0x7ec2: '1.0.1.28',
      0xca3a: '1.0.1.34',
      0x0f59: '1.0.1.39',
      0xb904: '1.0.1.54',
      0xaee8: '1.0.1.59',
      0x6ab6: '1.0.1.67',
      0xd5ae: '1.0.1.69',
      0x7bd2: '1.0.1.81',
    },
  },
  {
    modelId: 'mi-band-2',
    kind: 'firmware',
    matchHardware: (hardwareVersion) => hardwareVersion.startsWith('0.9.3.'),
    versionsByCrc16: { 0xd0e2: '1.0.1.81' },
  },
  {
    modelId: 'mi-band-2',
    kind: 'firmware',
    matchHardware: (hardwareVersion) => hardwareVersion === '0.16.2.2',
    versionsByCrc16: { 0xb3e0: '1.0.1.81' },
  },
  {
    modelId: 'mi-band-2',
    kind: 'firmware',
    // The build for India: no source names the hardware that it needs.
    matchHardware: () => false,
    versionsByCrc16: { 0x4dda: '1.0.1.81' },
  },
  {
    modelId: 'mi-band-3',
    kind: 'firmware',
    matchHardware: (hardwareVersion) => !isMiBand3Nfc(hardwareVersion),
    versionsByCrc16: {
      0xda2c: '1.2.0.8',
      0x3a33: '1.3.0.4',
      0x50ab: '1.3.0.8',
      0xed6d: '1.4.0.12',
      0x755d: '1.5.0.2',
      0x956e: '1.5.0.7',
      0xb789: '1.5.0.11',
      0x7a62: '1.6.0.16',
      0x2ab2: '1.8.0.0',
      0xe998: '2.0.0.4',
      0x2727: '2.2.0.12',
      0x9d98: '2.2.0.14',
      0x1173: '2.2.0.42',
      0xf0d9: '2.3.0.2',
      0xf50f: '2.3.0.6',
      0x9ff5: '2.3.0.28',
      0xe74d: '2.4.0.12',
      0x2a3a: '2.4.0.20',
      0x475f: '2.4.0.32',
    },
  },
  {
    modelId: 'mi-band-3',
    kind: 'firmware',
    matchHardware: isMiBand3Nfc,
    versionsByCrc16: { 0xb684: '1.7.0.4' },
  },
  {
    modelId: 'mi-band-4',
    kind: 'firmware',
    versionsByCrc16: {
      0x2309: '1.0.5.22',
      0xa9ad: '1.0.5.66',
      0x7b90: '1.0.6.00',
      0x1ac8: '1.0.7.14',
      0xc3e1: '1.0.7.60',
      0x582a: '1.0.9.58',
    },
  },
  {
    modelId: 'mi-band-4',
    kind: 'resource',
    versionsByCrc16: {
      0x6b14: '1.0.5.22',
      0x155a: '1.0.5.66',
      0x4e4f: '1.0.6.00',
      0xf5c2: '1.0.7.14',
      0x4397: '1.0.7.60',
      0xe242: '1.0.9.58',
    },
  },
  {
    modelId: 'mi-band-5',
    kind: 'firmware',
    versionsByCrc16: {
      0x7186: '1.0.0.76',
      0x66be: '1.0.1.16',
      0x682a: '1.0.1.32',
      0xd547: '1.0.2.08',
      0x5c14: '1.0.2.24',
    },
  },
  {
    modelId: 'mi-band-5',
    kind: 'resource',
    versionsByCrc16: {
      0x1f49: '1.0.0.76',
      0xb7c0: '1.0.1.16',
      0xbfc6: '1.0.1.32',
      0x484a: '1.0.2.08',
      0x596f: '1.0.2.24',
    },
  },
  {
    modelId: 'mi-band-6',
    kind: 'firmware',
    versionsByCrc16: { 0xb957: '1.0.1.36', 0xa1a4: '1.0.4.38', 0x2011: '1.0.6.16' },
  },
  {
    modelId: 'mi-band-6',
    kind: 'resource',
    versionsByCrc16: {
      0xd613: '1.0.1.36',
      0x3904: '1.0.4.38',
      0xf7a5: '1.0.6.10',
      0x4bbf: '1.0.6.16',
    },
  },
];

function isMiBand3Nfc(hardwareVersion: string): boolean {
  return hardwareVersion.startsWith('0.20.');
}

/** Searches the files of all models. Where releases share a CRC, `version` is the newest one. */
export function findKnownFile(kind: UploadKind, crc16: number): KnownFile | null {
  for (const group of KNOWN_FILE_GROUPS) {
    const version = group.kind === kind ? group.versionsByCrc16[crc16] : undefined;
    if (version) return { modelId: group.modelId, version, matchHardware: group.matchHardware };
  }
  return null;
}
