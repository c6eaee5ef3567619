import type { BandModelId } from '../band-models';

/** The ways in which the classic Huami models differ on the wire. */
export interface HuamiProfile {
  challengeCommand: readonly number[];
  proofPrefix: readonly number[];
  alertFormat: 'icon-then-text' | 'short-header' | 'long-header';
  /** `pulse-command` is timed by the band, and `alert-level` by the phone. */
  pulseMethod: 'pulse-command' | 'alert-level';
  hasStoredPatterns: boolean;
  hasMissedCallCategory: boolean;
  findBandMethod: 'alert-level' | 'call';
  canRaiseMtu: boolean;
  canReportAlarmTimes: boolean;
  uploadProcedure: 'crc16-stream' | 'crc32-stream' | 'blocks';
}

const MI_BAND_2: HuamiProfile = {
  challengeCommand: [0x02, 0x08],
  proofPrefix: [0x03, 0x08],
  alertFormat: 'icon-then-text',
  pulseMethod: 'pulse-command',
  hasStoredPatterns: false,
  hasMissedCallCategory: false,
  findBandMethod: 'alert-level',
  canRaiseMtu: false,
  canReportAlarmTimes: false,
  uploadProcedure: 'crc16-stream',
};

const MI_BAND_3: HuamiProfile = {
  ...MI_BAND_2,
  challengeCommand: [0x02, 0x00],
  proofPrefix: [0x03, 0x00],
  alertFormat: 'short-header',
  pulseMethod: 'alert-level',
};

const MI_BAND_5: HuamiProfile = {
  challengeCommand: [0x82, 0x00, 0x02, 0x01, 0x00],
  proofPrefix: [0x83, 0x00],
  alertFormat: 'long-header',
  pulseMethod: 'pulse-command',
  hasStoredPatterns: true,
  hasMissedCallCategory: false,
  findBandMethod: 'alert-level',
  canRaiseMtu: true,
  canReportAlarmTimes: true,
  uploadProcedure: 'crc32-stream',
};

const HUAMI_PROFILES: Partial<Record<BandModelId, HuamiProfile>> = {
  'mi-band-2': MI_BAND_2,
  'mi-band-hrx': MI_BAND_2,
  'mi-band-3': MI_BAND_3,
  'mi-band-4': { ...MI_BAND_5, hasMissedCallCategory: true },
  'mi-band-5': MI_BAND_5,
  'mi-band-6': { ...MI_BAND_5, findBandMethod: 'call', uploadProcedure: 'blocks' },
};

export function getHuamiProfile(modelId: BandModelId): HuamiProfile {
  const profile = HUAMI_PROFILES[modelId];
  if (!profile) throw new RangeError(`Model does not use the Huami protocol: modelId=${modelId}`);
  return profile;
}
