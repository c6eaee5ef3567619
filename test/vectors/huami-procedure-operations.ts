import { hex } from '@scure/base';

import { createMemoryFile } from '../../dev/fake-platform/fake-files';
import { ClassicHandshake } from '../../src/band/huami/classic-handshake';
import { detectFileType } from '../../src/band/huami/file-signatures';
import { findKnownFile } from '../../src/band/huami/known-files';
import { uploadHuamiFile } from '../../src/band/huami/upload-huami-file';
import { computeFileCrc16, computeFileCrc32 } from '../../src/band/upload/checksums';
import { UploadChannel } from '../../src/band/upload/upload-channel';
import { UploadError } from '../../src/band/upload/upload-error';
import { runScriptedSession } from './huami-scripted-band';
import type { VectorOperations } from './load-vectors';

const UPLOAD_CONTROL = { isCancelled: () => false, onProgress() {}, onCommitStart() {} };

/** The app tries the 2021 transport after any refusal, so status 7 has no error code of its own. */
function describeHandshakeResult(error) {
  if (!error) return 'authenticated';
  if (error.code !== 'authentication-failed') return error.code;
  return error.message.endsWith('status=7') ? 'transport-2021-required' : 'failed';
}

function describeUploadResult(error) {
  if (!error) return 'completed';
  return error instanceof UploadError ? 'failed' : error;
}

async function describeFile(file, modelId) {
  const fileType = await detectFileType(file, modelId);
  if (!fileType) return { kind: 'incompatible' };
  const crc16 = await computeFileCrc16(file);
  return {
    kind: fileType.typeCode === 0x82 ? 'compressed-resource' : fileType.kind,
    typeCode: fileType.typeCode,
    crc16,
    crc32: await computeFileCrc32(file),
    version: fileType.version ?? findKnownFile(fileType.kind, crc16)?.version ?? null,
  };
}

export const PROCEDURE_OPERATIONS: VectorOperations = {
  async authenticate(vector) {
    const { steps, error } = await runScriptedSession(vector, ({ link, profile, clock }) => {
      const handshake = new ClassicHandshake(link, profile, clock);
      handshake.subscribe();
      return handshake.authenticate(hex.decode(vector.input.keyHex));
    });

    expect({ steps, result: describeHandshakeResult(error) }).toEqual(vector.expected);
  },

  async inspectFile({ model, input, expected }) {
    const file = createMemoryFile('vector.bin', hex.decode(input.fileHex));

    expect(await describeFile(file, model)).toEqual(expected);
  },

  async uploadFile(vector) {
    const file = createMemoryFile('vector.bin', hex.decode(vector.input.fileHex));
    const payload = { file, ...(await detectFileType(file, vector.model)) };

    const { steps, error } = await runScriptedSession(vector, (session) => {
      const channel = new UploadChannel(session.link.gattLink, session.clock);
      return uploadHuamiFile(session, channel, payload, UPLOAD_CONTROL);
    });

    expect({ steps, result: describeUploadResult(error) }).toEqual(vector.expected);
  },
};
