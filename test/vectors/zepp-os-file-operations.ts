import { hex } from '@scure/base';

import { createMemoryFile, FakeFiles } from '../../dev/fake-platform/fake-files';
import { BAND_MODELS } from '../../src/band/band-models';
import { splitBytes } from '../../src/band/bytes';
import { encodeRgb565 } from '../../src/band/pixel-encoding';
import { computeFileCrc32 } from '../../src/band/upload/checksums';
import { createIconFile } from '../../src/band/zepp-os/codecs/icon-file';
import { inspectZeppOsFile } from '../../src/band/zepp-os/inspect-zepp-os-file';
import type { VectorOperations } from './load-vectors';
import { createScriptedBand } from './zepp-os-scripted-band';

const UPLOAD_RESULTS = { 'band-battery-low': 'battery-low' };

function toPixelBytes(pixelsRgb565) {
  return Uint8Array.from(pixelsRgb565.flatMap((pixel) => [pixel & 0xff, pixel >> 8]));
}

function toOpaqueArgb(pixel) {
  return [0xff, (pixel >> 11) << 3, ((pixel >> 5) & 0x3f) << 2, (pixel & 0x1f) << 3];
}

async function describeInspection(inspection) {
  if (!inspection.isRecognized) return { accepted: false };
  const { payload, modelCheck, displayName } = inspection;
  return {
    accepted: payload.kind === 'firmware' ? modelCheck === 'match' : modelCheck !== 'mismatch',
    kind: payload.kind,
    uploadType: payload.typeCode,
    uploadSize: payload.file.sizeBytes,
    uploadCrc32: await computeFileCrc32(payload.file),
    version: payload.version,
    name: displayName,
    watchfaceId: Number(payload.watchfaceId),
  };
}

export const FILE_OPERATIONS: VectorOperations = {
  convertPixels({ input, expected }) {
    const rgbaPixels = splitBytes(hex.decode(input.rgba), 4);
    const argb = rgbaPixels.flatMap(([red, green, blue, alpha]) => [alpha, red, green, blue]);

    expect(encodeRgb565(Uint8Array.from(argb))).toEqual(toPixelBytes(expected.pixelsRgb565));
  },

  encodeIcon({ input, expected }) {
    const request = { ...input, appId: 'org.example', format: 8 };

    const { bytes } = createIconFile(request, toPixelBytes(input.pixelsRgb565));

    expect(hex.encode(bytes)).toBe(expected.file);
  },

  async runIconTransfer({ input, expected }) {
    const renderIcon = async () => Uint8Array.from(input.pixelsRgb565.flatMap(toOpaqueArgb));
    const band = createScriptedBand({ renderIcon });
    await band.loadServiceList();
    const capabilities = band.services.icons.loadCapabilities();
    await Promise.all([capabilities, band.sendMessage(0x0d, input.capabilities)]);
    band.takePhoneMessages();

    await band.sendMessage(0x1e, input.iconRequest);
    for (const reply of input.bandReplies) await band.sendMessage(0x0d, reply);

    expect(band.takePhoneMessages()).toEqual(expected.messages);
  },

  async inspectFile({ model, input, expected }) {
    const file = createMemoryFile('vector', hex.decode(input.file));
    const context = { model: BAND_MODELS[model], sourceId: null, temporaryFiles: new FakeFiles() };

    const inspection = await inspectZeppOsFile(file, context);

    expect(await describeInspection(inspection)).toMatchObject(expected);
  },

  async runUpload({ input, expected }) {
    const band = createScriptedBand();
    const file = createMemoryFile('vector', hex.decode(input.file));
    const control = { isCancelled: () => false, onProgress: jest.fn(), onCommitStart: jest.fn() };

    const outcome = band.services.uploads
      .uploadFile({ file, typeCode: input.uploadType, watchfaceId: null }, control, input.mtu)
      .then(() => 'done')
      .catch((error) => UPLOAD_RESULTS[error.code] ?? error.code);
    for (const reply of input.bandReplies) await band.sendNotification('1531', reply);

    expect({ result: await band.awaitTask(outcome), transcript: band.transcript }).toEqual(
      expected,
    );
  },
};
