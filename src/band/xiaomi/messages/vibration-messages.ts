import type { VibrationPulse } from '../../vibration-pattern';
import { encodeCommand } from './envelope';
import type { FieldReader, Fields } from './protobuf';

const FULL_STRENGTH_PERCENT = 100;

interface VibrationSegment {
  isOn: boolean;
  durationMs: number;
  /** A percentage, for on-segments only. */
  strength?: number;
}

interface PatternAssignment {
  category: number;
  patternId: number;
}

interface PatternDefinition extends PatternAssignment {
  name: string;
  segments: readonly VibrationSegment[];
}

export function toSegments(pulses: readonly VibrationPulse[]): VibrationSegment[] {
  return pulses
    .flatMap(({ onMs, offMs }): VibrationSegment[] => [
      { isOn: true, durationMs: onMs, strength: FULL_STRENGTH_PERCENT },
      { isOn: false, durationMs: offMs },
    ])
    .filter((segment) => segment.durationMs > 0);
}

function toSegmentFields({ isOn, durationMs, strength }: VibrationSegment): Fields {
  return { 1: isOn, 2: durationMs, 3: strength };
}

export function encodePlayVibration(segments: readonly VibrationSegment[]): Uint8Array {
  return encodeCommand('playVibration', { 41: { 1: segments.map(toSegmentFields) } });
}

export function encodeCreatePattern(pattern: PatternDefinition): Uint8Array {
  const { patternId, name, segments, category } = pattern;
  return encodeCommand('createVibrationPattern', {
    40: { 1: patternId, 2: name, 3: segments.map(toSegmentFields), 4: category },
  });
}

export function encodeAssignPattern({ category, patternId }: PatternAssignment): Uint8Array {
  return encodeCommand('assignVibrationPattern', { 39: { 1: category, 2: patternId } });
}

export function encodeDeletePatterns(patternIds: readonly number[]): Uint8Array {
  return encodeCommand('deleteVibrationPatterns', { 42: { 1: patternIds } });
}

function decodeAssignment(fields: FieldReader): PatternAssignment {
  return { category: fields.getNumber(1), patternId: fields.getNumber(2) };
}

function decodePattern(fields: FieldReader): Omit<PatternDefinition, 'segments'> {
  return {
    patternId: fields.getNumber(1),
    name: fields.getString(2),
    category: fields.getNumber(4),
  };
}

function decodeResult(payload: FieldReader) {
  return { kind: 'vibrationResult', result: payload.getMessage(43).getNumber(1) } as const;
}

export const VIBRATION_DECODERS = {
  getVibrationPatterns(payload: FieldReader) {
    const fields = payload.getMessage(38);
    // A list without assignments is a partial echo of a change.
    if (!fields.hasField(1)) return null;
    return {
      kind: 'vibrationPatterns',
      assignments: fields.listMessages(1).map(decodeAssignment),
      maxCount: fields.getNumber(2),
      patterns: fields.listMessages(3).map(decodePattern),
    } as const;
  },
  assignVibrationPattern: decodeResult,
  createVibrationPattern: decodeResult,
  deleteVibrationPatterns: decodeResult,
};
