import { ALARM_DECODERS } from './alarm-messages';
import { AUTH_DECODERS } from './auth-messages';
import { type CommandName, findCommandName, getPayloadFieldNumber } from './envelope';
import { MUSIC_DECODERS } from './music-messages';
import { NOTIFICATION_DECODERS } from './notification-messages';
import { FieldReader } from './protobuf';
import { SYSTEM_DECODERS } from './system-messages';
import { UPLOAD_DECODERS } from './upload-messages';
import { VIBRATION_DECODERS } from './vibration-messages';

const STATUS_FIELD_NUMBER = 100;

const DECODERS = {
  ...ALARM_DECODERS,
  ...AUTH_DECODERS,
  ...MUSIC_DECODERS,
  ...NOTIFICATION_DECODERS,
  ...SYSTEM_DECODERS,
  ...UPLOAD_DECODERS,
  ...VIBRATION_DECODERS,
};

export type Message =
  | NonNullable<ReturnType<(typeof DECODERS)[keyof typeof DECODERS]>>
  | { kind: 'status'; service: number; command: number; status: number }
  | { kind: 'unknown'; service: number; command: number };

export type MessageOf<Kind extends Message['kind']> = Extract<Message, { kind: Kind }>;

type PayloadDecoder = (payload: FieldReader) => Message | null;

const DECODERS_BY_COMMAND: Partial<Record<CommandName, PayloadDecoder>> = DECODERS;

/** Returns null if `bytes` is malformed. */
export function decodeMessage(bytes: Uint8Array): Message | null {
  try {
    return decodeEnvelope(new FieldReader(bytes));
  } catch {
    // BinaryReader has no error class of its own for malformed input.
    return null;
  }
}

function decodeEnvelope(envelope: FieldReader): Message | null {
  const service = envelope.getNumber(1);
  const command = envelope.getNumber(2);
  if (envelope.hasField(STATUS_FIELD_NUMBER)) {
    return { kind: 'status', service, command, status: envelope.getNumber(STATUS_FIELD_NUMBER) };
  }
  const commandName = findCommandName(service, command);
  const decodePayload = commandName && DECODERS_BY_COMMAND[commandName];
  if (!decodePayload) return { kind: 'unknown', service, command };
  return decodePayload(envelope.getMessage(getPayloadFieldNumber(service)));
}
