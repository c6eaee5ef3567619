import { hex } from '@scure/base';

import {
  wrapChunkedCommand,
  wrapConfigurationCommand,
} from '../../src/band/huami-2021/classic-route';
import { deriveSharedPoint, generateKeyPair } from '../../src/band/huami-2021/ecdh';
import { FrameDecoder } from '../../src/band/huami-2021/frame-decoder';
import { FrameEncoder } from '../../src/band/huami-2021/frame-encoder';
import { deriveSessionSecrets } from '../../src/band/huami-2021/handshake';
import type { VectorOperations } from './load-vectors';
import { createScriptedBand } from './zepp-os-scripted-band';

const FIRST_ENCRYPTED_MESSAGE = { endpoint: 0x1e, payload: Uint8Array.of(1), isEncrypted: true };

function createKeyPair(privateKeyHex) {
  return generateKeyPair({ getRandomBytes: () => hex.decode(privateKeyHex) });
}

function describeSharedPoint({ privateKey, peerPublicKey }) {
  try {
    const sharedPoint = deriveSharedPoint(createKeyPair(privateKey), hex.decode(peerPublicKey));
    return { sharedPoint: hex.encode(sharedPoint) };
  } catch (error) {
    if (error.code !== 'protocol-error') throw error;
    return { error: 'invalid-public-key' };
  }
}

/** The order of acks relative to data frames is free. */
function groupWrites(transcript) {
  const writes = transcript.filter(({ action }) => action === 'write');
  return ['0016', '0017'].map((uuid) => writes.filter((write) => write.characteristic === uuid));
}

export const TRANSPORT_OPERATIONS: VectorOperations = {
  derivePublicKey({ input, expected }) {
    expect(hex.encode(createKeyPair(input.privateKey).publicKey)).toBe(expected.publicKey);
  },

  deriveSharedPoint({ input, expected }) {
    expect(describeSharedPoint(input)).toEqual(expected);
  },

  async runHandshake({ input, expected }) {
    const band = createScriptedBand();
    const authKey = hex.decode(input.authKey);
    const keyPair = createKeyPair(input.privateKey);

    const outcome = band.transport
      .authenticate(authKey, keyPair)
      .then(() => band.transport.sendMessage(FIRST_ENCRYPTED_MESSAGE))
      .then(() => 'authenticated')
      .catch((error) => error.code);
    for (const { action, characteristic, value } of expected.transcript) {
      if (action === 'notify') await band.sendNotification(characteristic, value);
    }

    const { publicKey: bandPublicKey } = createKeyPair(input.bandPrivateKey);
    const { sessionKey, firstSequence } = deriveSessionSecrets(authKey, keyPair, bandPublicKey);
    expect({
      result: await band.awaitTask(outcome),
      sessionKey: hex.encode(sessionKey),
      firstSequence,
      transcript: groupWrites(band.transcript),
    }).toEqual({ ...expected, transcript: groupWrites(expected.transcript) });
  },

  encodeFrames({ input, expected }) {
    const { mtu, firstHandle, sessionKey, firstSequence, messages } = input;
    const encoder = new FrameEncoder(firstHandle);
    if (sessionKey) encoder.startEncryption({ sessionKey: hex.decode(sessionKey), firstSequence });

    const frames = messages.flatMap(({ endpoint, payload, encrypted: isEncrypted }) =>
      encoder.encodeMessage({ endpoint, payload: hex.decode(payload), isEncrypted }, mtu),
    );

    expect(frames.map(hex.encode)).toEqual(expected.frames);
  },

  decodeFrames({ input, expected }) {
    const decoder = new FrameDecoder();
    decoder.sessionKey = input.sessionKey ? hex.decode(input.sessionKey) : null;

    const results = input.frames.map((frame) => decoder.decodeFrame(hex.decode(frame)));

    expect({
      messages: results
        .flatMap(({ message }) => message ?? [])
        .map(({ endpoint, payload }) => ({ endpoint, payload: hex.encode(payload) })),
      acks: results.filter(({ ack }) => ack).map(({ ack }) => hex.encode(ack)),
    }).toMatchObject(expected);
  },

  wrapClassicCommand({ input, expected }) {
    const command = hex.decode(input.command);

    const { endpoint, payload, isEncrypted } =
      input.chunkType === undefined
        ? wrapConfigurationCommand(command)
        : wrapChunkedCommand(input.chunkType, command);

    expect({ endpoint, payload: hex.encode(payload), encrypted: isEncrypted }).toEqual(expected);
  },
};
