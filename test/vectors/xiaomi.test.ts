import { md5 } from '@noble/hashes/legacy.js';
import { hex } from '@scure/base';

import { createMemoryFile } from '../../dev/fake-platform/fake-files';
import { detectModel } from '../../src/band/band-models';
import { encodeUtf8 } from '../../src/band/bytes';
import { readFileHeader } from '../../src/band/xiaomi/files/file-header';
import { encodeProofMessage } from '../../src/band/xiaomi/handshake';
import { encodeIcon } from '../../src/band/xiaomi/icon-encoder';
import { encodePhoneNonce } from '../../src/band/xiaomi/messages/auth-messages';
import { decodeMessage } from '../../src/band/xiaomi/messages/decode-message';
import { substituteEmoji } from '../../src/band/xiaomi/messages/emoji';
import { encodeRequestUpload } from '../../src/band/xiaomi/messages/upload-messages';
import * as cipher from '../../src/band/xiaomi/session-cipher';
import { encodeV2Frame } from '../../src/band/xiaomi/transports/v2-frame';
import { PartEncoder } from '../../src/band/xiaomi/upload/part-encoder';
import { defineVectorTests } from './load-vectors';
import { encodeVectorCommand, UNUSED_KINDS } from './xiaomi-commands';
import { runConnectionSteps } from './xiaomi-connection';

function isUsed({ kind }) {
  return !UNUSED_KINDS.includes(kind);
}

function hasOnlyUnusedKinds({ operation, input, expected }) {
  if (operation === 'encodeCommands') return !input.commands.some(isUsed);
  return operation === 'decodeMessages' && !expected.events.some(isUsed);
}

function decodeSenderKey({ key, noncePrefix = '' }) {
  return { key: hex.decode(key), noncePrefix: hex.decode(noncePrefix) };
}

function detectXiaomiModelId(name) {
  const model = detectModel(name);
  if (model === 'unsupported-pro') return model;
  return model?.family === 'xiaomi' ? model.id : null;
}

function toModelId(vectorModel) {
  if (vectorModel === null) return null;
  if (vectorModel.endsWith('Pro')) return 'unsupported-pro';
  return vectorModel.replace('band', 'smart-band-').replace('Active', '-active');
}

const operations = {
  detectModels({ input, expected }) {
    expect(input.names.map(detectXiaomiModelId)).toEqual(expected.models.map(toModelId));
  },

  computeHandshake({ input, expected }) {
    const [authKey, phoneNonce, bandNonce] = [input.authKey, input.phoneNonce, input.bandNonce].map(
      (text) => hex.decode(text),
    );

    const keys = cipher.deriveSessionKeys(authKey, phoneNonce, bandNonce);

    expect({
      bandKey: hex.encode(keys.band.key),
      phoneKey: hex.encode(keys.phone.key),
      bandNoncePrefix: hex.encode(keys.band.noncePrefix),
      phoneNoncePrefix: hex.encode(keys.phone.noncePrefix),
      bandProof: hex.encode(keys.bandProof),
      phoneProof: hex.encode(keys.phoneProof),
      step1Message: hex.encode(encodePhoneNonce(phoneNonce)),
      step3Message: hex.encode(encodeProofMessage(keys, input.phoneInfo)),
    }).toEqual(expected);
  },

  encryptCcm({ input, expected }) {
    const plaintext = hex.decode(input.plaintext);

    const ciphertext = cipher.encryptCcm(decodeSenderKey(input), input.counter, plaintext);

    expect(hex.encode(ciphertext)).toBe(expected.ciphertext);
  },

  decryptCcm({ input, expected }) {
    const ciphertext = hex.decode(input.ciphertext);

    const plaintext = cipher.decryptCcm(decodeSenderKey(input), input.counter, ciphertext);

    const result = plaintext ? { plaintext: hex.encode(plaintext) } : { error: 'tagMismatch' };
    expect(result).toEqual(expected);
  },

  encryptCtr({ input, expected }) {
    const ciphertext = cipher.applyCtr(decodeSenderKey(input), hex.decode(input.plaintext));

    expect(hex.encode(ciphertext)).toBe(expected.ciphertext);
  },

  encodeV2Frames({ input, expected }) {
    const frames = input.frames.map(({ frameType, sequenceNumber, payload }) =>
      hex.encode(encodeV2Frame(frameType, sequenceNumber, hex.decode(payload))),
    );

    expect(frames).toEqual(expected.frames);
  },

  async runConnection({ input, expected }) {
    expect(await runConnectionSteps(input)).toEqual(expected.steps);
  },

  encodeCommands({ input: { commands }, expected }) {
    const messages = commands
      .filter(isUsed)
      .map((command) => hex.encode(encodeVectorCommand(command)));

    expect(messages).toEqual(expected.messages.filter((_, index) => isUsed(commands[index])));
  },

  decodeMessages({ input, expected: { events } }) {
    const usedMessages = input.messages.filter((_, index) => isUsed(events[index]));

    const messages = usedMessages.map((text) => decodeMessage(hex.decode(text)));

    expect(messages).toMatchObject(events.filter(isUsed));
  },

  substituteEmoji({ input, expected }) {
    expect(hex.encode(encodeUtf8(substituteEmoji(input.text)))).toBe(expected.utf8);
  },

  encodeIcon({ input, expected }) {
    const argbPixels = hex.decode(input.argbPixels);

    const bitmaps = input.pixelFormats.map((format) => hex.encode(encodeIcon(argbPixels, format)));

    expect(bitmaps).toEqual(expected.bitmaps);
  },

  async encodeUpload({ input, expected }) {
    const bytes = hex.decode(input.file);
    const upload = { ...input, md5: md5(bytes), sizeBytes: bytes.length };
    const source = createMemoryFile('upload.bin', bytes);
    const encoder = new PartEncoder({ ...upload, source, declaredSizeBytes: bytes.length });

    const parts = [];
    while (parts.length < encoder.partCount) parts.push(hex.encode(await encoder.readNextPart()));

    expect({ requestMessage: hex.encode(encodeRequestUpload(upload)), parts }).toEqual(expected);
  },

  async parseFileHeader({ input, expected }) {
    const file = createMemoryFile('header.bin', hex.decode(input.file));

    expect(await readFileHeader(file)).toMatchObject(expected);
  },
};

defineVectorTests('xiaomi', { operations, shouldSkipVector: hasOnlyUnusedKinds });
