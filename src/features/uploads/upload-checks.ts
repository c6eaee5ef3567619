import { BAND_MODELS, type BandModelId } from '../../band/band-models';
import { type BandSetup, resolveCapability } from '../../band/capabilities';
import { hasResourceFile } from '../../band/huami/file-signatures';
import {
  type FileInspection,
  type RecognizedFile,
  UPLOAD_CAPABILITIES,
  UPLOAD_KINDS,
  type UploadKind,
} from '../../band/upload/upload-types';

export const MIN_BATTERY_PERCENT = 30;

export const REFUSAL_CODES = [
  'empty',
  'unknown-format',
  'truncated',
  'checksum-failed',
  'too-large',
  'expands-too-large',
  'integrity-unknown',
  'model-mismatch',
  'model-unknown',
  'firmware-required',
  'unsupported-kind',
  'relay-mode',
  'key-required',
  'not-connected',
  'battery-low',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

type CheckOutcome =
  | { result: 'passed'; code: 'intact' | 'model-match' | 'battery-sufficient' }
  | { result: 'warning'; code: 'no-checksum' | 'model-uncertain' | 'battery-unknown' }
  | { result: 'failed'; code: RefusalCode };

export type UploadCheck = CheckOutcome & {
  subject: 'file' | 'model' | 'installedFirmware' | 'band' | 'battery';
};

interface BandStatus extends BandSetup {
  isConnected: boolean;
  batteryPercent: number | null;
}

const UNSUPPORTED_CODES = {
  model: 'unsupported-kind',
  relay: 'relay-mode',
  keyRequired: 'key-required',
} as const;

/** The kinds of file that a model accepts on a direct connection with its auth key. */
export function listUploadKinds(modelId: BandModelId): UploadKind[] {
  const { capabilities } = BAND_MODELS[modelId];
  return UPLOAD_KINDS.filter((kind) => capabilities[UPLOAD_CAPABILITIES[kind]]).filter(
    (kind) => kind !== 'resource' || hasResourceFile(modelId),
  );
}

/** The checks whose result cannot change for an inspected file. */
export function checkFile(inspection: FileInspection): UploadCheck[] {
  if (!inspection.isRecognized) {
    return [{ subject: 'file', result: 'failed', code: inspection.cause }];
  }
  const checks: UploadCheck[] = [
    { subject: 'file', ...checkIntegrity(inspection) },
    { subject: 'model', ...checkModel(inspection) },
  ];
  if (inspection.requiredFirmwareVersion !== null) {
    checks.push({ subject: 'installedFirmware', result: 'failed', code: 'firmware-required' });
  }
  return checks;
}

/** The battery counts only on a band that can receive this kind of file now. */
export function checkBand(band: BandStatus, kind: UploadKind): UploadCheck {
  const capability = resolveCapability(band, UPLOAD_CAPABILITIES[kind]);
  if (capability.level === 'unsupported') {
    return { subject: 'band', result: 'failed', code: UNSUPPORTED_CODES[capability.reason] };
  }
  if (!band.isConnected) return { subject: 'band', result: 'failed', code: 'not-connected' };
  return { subject: 'battery', ...checkBattery(band.batteryPercent) };
}

/** A file for another model is named as such, whatever else is wrong with it. */
export function findRefusal(checks: readonly UploadCheck[]): RefusalCode | null {
  const codes = checks.flatMap((check) => (check.result === 'failed' ? check.code : []));
  return codes.includes('model-mismatch') ? 'model-mismatch' : (codes[0] ?? null);
}

export function isConfirmationRequired(file: RecognizedFile): boolean {
  const { kind } = file.payload;
  if (kind === 'firmware' || file.modelCheck !== 'match') return true;
  return kind !== 'watchface' && file.integrityCheck !== 'verified';
}

function checkIntegrity({ integrityCheck, payload }: RecognizedFile): CheckOutcome {
  if (integrityCheck === 'verified') return { result: 'passed', code: 'intact' };
  if (integrityCheck === 'failed') return { result: 'failed', code: 'checksum-failed' };
  return payload.kind === 'firmware'
    ? { result: 'failed', code: 'integrity-unknown' }
    : { result: 'warning', code: 'no-checksum' };
}

function checkModel({ modelCheck, payload }: RecognizedFile): CheckOutcome {
  if (modelCheck === 'match') return { result: 'passed', code: 'model-match' };
  if (modelCheck === 'mismatch') return { result: 'failed', code: 'model-mismatch' };
  return payload.kind === 'firmware'
    ? { result: 'failed', code: 'model-unknown' }
    : { result: 'warning', code: 'model-uncertain' };
}

function checkBattery(batteryPercent: number | null): CheckOutcome {
  if (batteryPercent === null) return { result: 'warning', code: 'battery-unknown' };
  return batteryPercent >= MIN_BATTERY_PERCENT
    ? { result: 'passed', code: 'battery-sufficient' }
    : { result: 'failed', code: 'battery-low' };
}
