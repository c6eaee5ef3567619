import { BandError } from '../band-error';
import { ByteReader, joinBytes, parseBytes } from '../bytes';
import { retryOnceAfterTimeout } from '../response-waiter';
import { deriveSharedPoint, type KeyPair, POINT_BYTES } from './ecdh';
import { encryptAes } from './message-cipher';

export const HANDSHAKE_ENDPOINT = 0x0082;

const COMMAND_EXCHANGE_KEYS = 0x04;
const COMMAND_PROVE_KEYS = 0x05;
const REPLY_PREFIX = 0x10;
const STATUS_SUCCESS = 0x01;
const STATUS_WRONG_KEY = 0x25;
const NONCE_BYTES = 16;
const SESSION_KEY_OFFSET = 8;

// The meaning of these bytes is unknown. Every open-source client sends them.
const KEY_EXCHANGE_PARAMETERS = Uint8Array.of(0x02, 0x00, 0x02);

export interface SessionSecrets {
  sessionKey: Uint8Array;
  firstSequence: number;
}

export interface HandshakeReply {
  command: number;
  status: number;
  data: Uint8Array;
}

/** Sends `payload` and resolves with the reply to its command, which is its first byte. */
type SendCommand = (payload: Uint8Array) => Promise<HandshakeReply>;

export function decodeHandshakeReply(payload: Uint8Array): HandshakeReply | undefined {
  return parseBytes(payload, (reader) => {
    if (reader.readUint8() !== REPLY_PREFIX) return undefined;
    return {
      command: reader.readUint8(),
      status: reader.readUint8(),
      data: reader.readRemainingBytes(),
    };
  });
}

export async function runHandshake(
  authKey: Uint8Array,
  keyPair: KeyPair,
  sendCommand: SendCommand,
): Promise<SessionSecrets> {
  const { nonce, bandPublicKey } = await exchangeKeys(keyPair, sendCommand);
  const secrets = deriveSessionSecrets(authKey, keyPair, bandPublicKey);
  const proof = joinBytes(encryptAes(authKey, nonce), encryptAes(secrets.sessionKey, nonce));
  const reply = await sendCommand(joinBytes(COMMAND_PROVE_KEYS, proof));
  if (reply.status === STATUS_WRONG_KEY) throw new BandError('wrong-key', 'Band refused authKey');
  assertSuccess(reply);
  return secrets;
}

export function deriveSessionSecrets(
  authKey: Uint8Array,
  keyPair: KeyPair,
  bandPublicKey: Uint8Array,
): SessionSecrets {
  const sharedPoint = deriveSharedPoint(keyPair, bandPublicKey);
  const keyMaterial = new ByteReader(sharedPoint.subarray(SESSION_KEY_OFFSET));
  return {
    sessionKey: authKey.map((byte) => byte ^ keyMaterial.readUint8()),
    firstSequence: new ByteReader(sharedPoint).readUint32(),
  };
}

async function exchangeKeys(keyPair: KeyPair, sendCommand: SendCommand) {
  const payload = joinBytes(COMMAND_EXCHANGE_KEYS, KEY_EXCHANGE_PARAMETERS, keyPair.publicKey);
  const reply = await retryOnceAfterTimeout(() => sendCommand(payload));
  assertSuccess(reply);
  const challenge = parseBytes(reply.data, (reader) => ({
    nonce: reader.readBytes(NONCE_BYTES),
    bandPublicKey: reader.readBytes(POINT_BYTES),
  }));
  if (!challenge) {
    throw new BandError('protocol-error', `Challenge is truncated: length=${reply.data.length}`);
  }
  return challenge;
}

function assertSuccess({ command, status }: HandshakeReply): void {
  if (status === STATUS_SUCCESS) return;
  throw new BandError(
    'authentication-failed',
    `Handshake refused: command=${command}, status=${status}`,
  );
}
