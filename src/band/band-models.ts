export const BAND_MODEL_IDS = [
  'mi-band-2',
  'mi-band-hrx',
  'mi-band-3',
  'mi-band-4',
  'mi-band-5',
  'mi-band-6',
  'smart-band-7',
  'amazfit-band-7',
  'smart-band-8',
  'smart-band-8-active',
  'smart-band-9',
  'smart-band-9-active',
  'smart-band-10',
  'smart-band-11',
  'smart-band-11-active',
] as const;

export type BandModelId = (typeof BAND_MODEL_IDS)[number];

export const CAPABILITY_NAMES = [
  /** A chosen icon, at least from the band's built-in set. */
  'alertIcon',
  /** Any icon, sent as a bitmap. */
  'customIcon',
  /** A chosen icon on the ringing screen. */
  'callIcon',
  'vibrationPattern',
  'emoji',
  /** Emoji through an uploaded font. */
  'emojiFont',
  'cellularCalls',
  'callControl',
  'quickReply',
  'alertRemoval',
  'alarms',
  'smartWake',
  /** Ringing on the band's own alarm screen for an alarm of the phone. */
  'alarmScreen',
  'nativeReminders',
  'button',
  'musicKeys',
  'musicInfo',
  'findBand',
  'findPhone',
  'battery',
  'antiLoss',
  'firmwareUpload',
  'fontUpload',
  'watchfaceUpload',
] as const;

export type CapabilityName = (typeof CAPABILITY_NAMES)[number];

export type OfficialAppId = 'zepp-life' | 'zepp' | 'mi-fitness';

/** A capability that is not listed is unsupported. */
type ModelCapabilities = Partial<Record<CapabilityName, 'supported' | 'experimental'>>;

interface BandScreen {
  shape: 'capsule' | 'rectangle';
  widthPixels: number;
  heightPixels: number;
  isMonochrome: boolean;
}

export interface BandModel {
  id: BandModelId;
  /** A product name, the same in every language. */
  displayName: string;
  namePattern: RegExp;
  family: 'huami' | 'zepp-os' | 'xiaomi';
  transport: 'gatt' | 'rfcomm';
  screen: BandScreen;
  /** UTF-8 bytes for the title and body together, without the protocol's separators. */
  maxTextBytes: number;
  /** Whether it works without a key on a link that the official app has authenticated. */
  canShareLink: boolean;
  /** From this firmware version, a shared link lacks the encrypted commands. */
  encryptedFromFirmware?: string;
  officialAppIds: readonly OfficialAppId[];
  capabilities: ModelCapabilities;
}

const COMMON_CAPABILITIES: ModelCapabilities = {
  alertIcon: 'supported',
  vibrationPattern: 'supported',
  cellularCalls: 'supported',
  callControl: 'supported',
  alarms: 'supported',
  findBand: 'supported',
  battery: 'supported',
  antiLoss: 'supported',
};

const COLOR_BAND_CAPABILITIES: ModelCapabilities = {
  ...COMMON_CAPABILITIES,
  musicKeys: 'supported',
  musicInfo: 'supported',
  findPhone: 'supported',
  watchfaceUpload: 'supported',
};

const FIRMWARE_AND_FONT_CAPABILITIES: ModelCapabilities = {
  firmwareUpload: 'experimental',
  fontUpload: 'supported',
};

const HRX_CAPABILITIES: ModelCapabilities = {
  ...COMMON_CAPABILITIES,
  callControl: 'experimental',
  button: 'supported',
};

const MI_BAND_4_CAPABILITIES: ModelCapabilities = {
  ...COLOR_BAND_CAPABILITIES,
  ...FIRMWARE_AND_FONT_CAPABILITIES,
  emojiFont: 'supported',
};

const XIAOMI_CAPABILITIES: ModelCapabilities = {
  ...COLOR_BAND_CAPABILITIES,
  alertIcon: 'experimental',
  customIcon: 'experimental',
  vibrationPattern: 'experimental',
  emoji: 'supported',
  quickReply: 'experimental',
  alertRemoval: 'supported',
  smartWake: 'supported',
  alarmScreen: 'experimental',
};

function createCapsuleScreen(widthPixels: number, heightPixels: number): BandScreen {
  return { shape: 'capsule', widthPixels, heightPixels, isMonochrome: false };
}

const HUAMI_DEFAULTS = {
  family: 'huami',
  transport: 'gatt',
  maxTextBytes: 220,
  canShareLink: true,
  officialAppIds: ['zepp-life', 'mi-fitness'],
} as const;

const MI_BAND_2_DEFAULTS = {
  ...HUAMI_DEFAULTS,
  screen: { ...createCapsuleScreen(40, 72), isMonochrome: true },
  maxTextBytes: 18,
  officialAppIds: ['zepp-life'],
} as const;

const ZEPP_OS_DEFAULTS = {
  family: 'zepp-os',
  transport: 'gatt',
  maxTextBytes: 506,
  canShareLink: false,
  capabilities: {
    ...COLOR_BAND_CAPABILITIES,
    customIcon: 'supported',
    emoji: 'supported',
    quickReply: 'supported',
    alertRemoval: 'supported',
    smartWake: 'supported',
    nativeReminders: 'supported',
    firmwareUpload: 'experimental',
  },
} as const;

const XIAOMI_DEFAULTS = {
  family: 'xiaomi',
  transport: 'gatt',
  // Holds the longest title and body in any script.
  maxTextBytes: 864,
  canShareLink: false,
  officialAppIds: ['mi-fitness'],
  capabilities: XIAOMI_CAPABILITIES,
} as const;

const XIAOMI_RFCOMM_DEFAULTS = {
  ...XIAOMI_DEFAULTS,
  transport: 'rfcomm',
  capabilities: { ...XIAOMI_CAPABILITIES, firmwareUpload: 'experimental' },
} as const;

const XIAOMI_ACTIVE_DEFAULTS = {
  ...XIAOMI_DEFAULTS,
  screen: { ...createCapsuleScreen(172, 320), shape: 'rectangle' },
  capabilities: { ...XIAOMI_CAPABILITIES, watchfaceUpload: 'experimental' },
} as const;

export const BAND_MODELS: { [Id in BandModelId]: BandModel & { id: Id } } = {
  'mi-band-2': {
    ...MI_BAND_2_DEFAULTS,
    id: 'mi-band-2',
    displayName: 'Mi Band 2',
    namePattern: /^Mi Band 2$/i,
    capabilities: { ...HRX_CAPABILITIES, ...FIRMWARE_AND_FONT_CAPABILITIES },
  },
  'mi-band-hrx': {
    ...MI_BAND_2_DEFAULTS,
    id: 'mi-band-hrx',
    displayName: 'Mi Band HRX',
    namePattern: /^Mi Band (HRX|2i)$/i,
    capabilities: HRX_CAPABILITIES,
  },
  'mi-band-3': {
    ...HUAMI_DEFAULTS,
    id: 'mi-band-3',
    displayName: 'Mi Band 3',
    namePattern: /^(Mi|Xiaomi) Band 3$/i,
    screen: { ...createCapsuleScreen(80, 128), isMonochrome: true },
    maxTextBytes: 224,
    officialAppIds: ['zepp-life'],
    capabilities: {
      ...COMMON_CAPABILITIES,
      ...FIRMWARE_AND_FONT_CAPABILITIES,
      vibrationPattern: 'experimental',
      findPhone: 'supported',
    },
  },
  'mi-band-4': {
    ...HUAMI_DEFAULTS,
    id: 'mi-band-4',
    displayName: 'Mi Band 4',
    namePattern: /^Mi Smart Band 4$/i,
    screen: createCapsuleScreen(120, 240),
    capabilities: MI_BAND_4_CAPABILITIES,
  },
  'mi-band-5': {
    ...HUAMI_DEFAULTS,
    id: 'mi-band-5',
    displayName: 'Mi Band 5',
    namePattern: /^Mi Smart Band 5$/i,
    screen: createCapsuleScreen(126, 294),
    capabilities: MI_BAND_4_CAPABILITIES,
  },
  'mi-band-6': {
    ...HUAMI_DEFAULTS,
    id: 'mi-band-6',
    displayName: 'Mi Band 6',
    namePattern: /^Mi Smart Band 6$/i,
    screen: createCapsuleScreen(152, 486),
    encryptedFromFirmware: '1.0.4.38',
    capabilities: {
      ...COLOR_BAND_CAPABILITIES,
      emoji: 'supported',
      firmwareUpload: 'experimental',
    },
  },
  'smart-band-7': {
    ...ZEPP_OS_DEFAULTS,
    id: 'smart-band-7',
    displayName: 'Smart Band 7',
    namePattern: /^Xiaomi Smart Band 7([ -]+[0-9A-Z]{4})?$/,
    screen: createCapsuleScreen(192, 490),
    officialAppIds: ['zepp-life', 'mi-fitness'],
  },
  'amazfit-band-7': {
    ...ZEPP_OS_DEFAULTS,
    id: 'amazfit-band-7',
    displayName: 'Amazfit Band 7',
    namePattern: /^Amazfit Band 7([ -]+[0-9A-Z]{4})?$/,
    screen: { ...createCapsuleScreen(194, 368), shape: 'rectangle' },
    officialAppIds: ['zepp'],
  },
  'smart-band-8': {
    ...XIAOMI_DEFAULTS,
    id: 'smart-band-8',
    displayName: 'Smart Band 8',
    namePattern: /^Xiaomi Smart Band 8( NFC)? [0-9A-Z]{4}$/,
    screen: createCapsuleScreen(192, 490),
  },
  'smart-band-8-active': {
    ...XIAOMI_ACTIVE_DEFAULTS,
    id: 'smart-band-8-active',
    displayName: 'Smart Band 8 Active',
    namePattern: /^Xiaomi (Smart )?Band 8 Active( NFC)? [0-9A-Z]{4}$/,
  },
  'smart-band-9': {
    ...XIAOMI_RFCOMM_DEFAULTS,
    id: 'smart-band-9',
    displayName: 'Smart Band 9',
    namePattern: /^Xiaomi Smart Band 9( NFC)? [0-9A-Z]{4}$/,
    screen: createCapsuleScreen(192, 490),
  },
  'smart-band-9-active': {
    ...XIAOMI_ACTIVE_DEFAULTS,
    id: 'smart-band-9-active',
    displayName: 'Smart Band 9 Active',
    namePattern: /^Xiaomi (Smart )?Band 9 Active( NFC)? [0-9A-Z]{4}$/,
    capabilities: { ...XIAOMI_ACTIVE_DEFAULTS.capabilities, findBand: undefined },
  },
  'smart-band-10': {
    ...XIAOMI_RFCOMM_DEFAULTS,
    id: 'smart-band-10',
    displayName: 'Smart Band 10',
    namePattern: /^Xiaomi Smart Band 10( NFC)? [0-9A-Z]{4}$/,
    screen: createCapsuleScreen(212, 520),
  },
  'smart-band-11': {
    ...XIAOMI_RFCOMM_DEFAULTS,
    id: 'smart-band-11',
    displayName: 'Smart Band 11',
    namePattern: /^Xiaomi Smart Band 11( NFC)? [0-9A-Z]{4}$/,
    screen: createCapsuleScreen(212, 520),
  },
  'smart-band-11-active': {
    ...XIAOMI_ACTIVE_DEFAULTS,
    id: 'smart-band-11-active',
    displayName: 'Smart Band 11 Active',
    namePattern: /^Xiaomi (Smart )?Band 11 Active( NFC)? [0-9A-Z]{4}$/,
  },
};

const PRO_NAME_PATTERN = /\bBand \d+ Pro/i;

/** Returns null for a device that is not a band. Pro models use other protocols and are refused. */
export function detectModel(deviceName: string): BandModel | 'unsupported-pro' | null {
  if (PRO_NAME_PATTERN.test(deviceName)) return 'unsupported-pro';
  return Object.values(BAND_MODELS).find((model) => model.namePattern.test(deviceName)) ?? null;
}
