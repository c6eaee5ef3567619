import { buf as computeSignedCrc32 } from 'crc-32';
import { strToU8, zipSync } from 'fflate';

import { FakeSecureRandom } from '../../fake-platform/fake-secure-random';
import { buildPayload, toLittleEndian } from '../build-payload';

// These files have a valid structure and meaningless content. Never upload one to a real band.

const SAMPLE_TARGETS = {
  'smart-band-7': { firmwareName: 'Xiaomi Smart Band 7', sourceId: 262 },
  'amazfit-band-7': { firmwareName: 'Amazfit Band 7', sourceId: 254 },
};

type ZeppOsModelId = keyof typeof SAMPLE_TARGETS;

interface SampleOptions {
  version?: string;
  /** Incompressible bytes that set the file's size. The default spans three upload blocks. */
  fillerByteCount?: number;
}

const DEFAULT_FILLER_BYTES = 20_000;

export function buildZeppOsFirmware(
  modelId: ZeppOsModelId,
  { version = '2.1.0.1', fillerByteCount }: SampleOptions = {},
): Uint8Array {
  const { firmwareName } = SAMPLE_TARGETS[modelId];
  const filler = createFiller(fillerByteCount);
  return buildZip({
    'META/firmware.bin': buildPayload(new Uint8Array(10), version, filler, firmwareName),
    'META/fw_info': encodeJson({ fw_info: [{ name: 'firmware', version }] }),
  });
}

/** A UIHH container with a firmware ZIP and a change log. */
export function buildZeppOsFirmwareContainer(
  modelId: ZeppOsModelId,
  options: SampleOptions = {},
): Uint8Array {
  const body = buildPayload(
    buildContainerEntry(0x00, buildZeppOsFirmware(modelId, options)),
    buildContainerEntry(0x10, strToU8('Sample change log')),
  );
  const header = new Uint8Array(32);
  header.set(strToU8('UIHH'));
  header.set(toLittleEndian(computeSignedCrc32(body), 4), 12);
  header.set(toLittleEndian(body.length, 4), 22);
  return buildPayload(header, body);
}

/** With a null `modelId`, the watchface names no model. */
export function buildZeppOsWatchface(
  modelId: ZeppOsModelId | null,
  { version = '1.2.0', fillerByteCount }: SampleOptions = {},
): Uint8Array {
  const app = {
    appType: 'watchface',
    appId: 20_417,
    appName: 'Aurora',
    version: { name: version },
  };
  return buildZip({
    'app.json': encodeJson({ app, platforms: modelId ? listPlatforms(modelId) : [] }),
    'assets/background.png': createFiller(fillerByteCount),
  });
}

/** A `.zab` bundle with one `.zpk` package per model. */
export function buildZeppOsWatchfaceBundle(modelIds: readonly ZeppOsModelId[]): Uint8Array {
  const entries: Record<string, Uint8Array> = {};
  for (const modelId of modelIds) {
    entries[`${modelId}.zpk`] = buildZip({ 'device.zip': buildZeppOsWatchface(modelId) });
  }
  const zpks = modelIds.map((id) => ({ name: `${id}.zpk`, platforms: listPlatforms(id) }));
  return buildZip({ 'manifest.json': encodeJson({ zpks }), ...entries });
}

function listPlatforms(modelId: ZeppOsModelId) {
  return [{ deviceSource: SAMPLE_TARGETS[modelId].sourceId }];
}

function buildContainerEntry(entryType: number, data: Uint8Array): Uint8Array {
  const crc32 = toLittleEndian(computeSignedCrc32(data), 4);
  return buildPayload(0x01, entryType, toLittleEndian(data.length, 4), crc32, data);
}

function buildZip(entries: Record<string, Uint8Array>): Uint8Array {
  // A fixed local time makes the bytes the same in every run and time zone.
  return zipSync(entries, { mtime: '2024-01-01T12:00:00' });
}

function createFiller(byteCount = DEFAULT_FILLER_BYTES): Uint8Array {
  return new FakeSecureRandom(7).getRandomBytes(byteCount);
}

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value));
}
