import { encodeFields, type Fields } from './protobuf';

/** Service and command numbers. A response repeats those of its request. */
const COMMAND_NUMBERS = {
  confirmBond: [1, 16],
  exchangeNonces: [1, 26],
  verifyProof: [1, 27],
  getBattery: [2, 1],
  getDeviceInfo: [2, 2],
  setTime: [2, 3],
  prepareFirmware: [2, 5],
  findPhone: [2, 17],
  findBand: [2, 18],
  getVibrationPatterns: [2, 46],
  assignVibrationPattern: [2, 47],
  createVibrationPattern: [2, 58],
  playVibration: [2, 59],
  deleteVibrationPatterns: [2, 61],
  getDeviceState: [2, 78],
  reportStateChange: [2, 79],
  getWatchfaces: [4, 0],
  activateWatchface: [4, 1],
  prepareWatchface: [4, 4],
  reportWatchfaceResult: [4, 5],
  postNotification: [7, 0],
  dismissNotifications: [7, 1],
  rejectCall: [7, 2],
  muteCall: [7, 5],
  getCannedReplies: [7, 9],
  setCannedReplies: [7, 12],
  requestReply: [7, 13],
  acknowledgeReply: [7, 14],
  offerIcon: [7, 15],
  queryIcon: [7, 16],
  getAlarms: [17, 0],
  createAlarm: [17, 1],
  editAlarm: [17, 2],
  deleteAlarms: [17, 4],
  signalPhoneAlarm: [17, 16],
  requestMusicInfo: [18, 0],
  setMusicInfo: [18, 1],
  pressMediaKey: [18, 2],
  requestUpload: [22, 0],
  cancelUpload: [22, 1],
} as const;

export type CommandName = keyof typeof COMMAND_NUMBERS;

const COMMAND_NAMES = new Map(
  Object.entries(COMMAND_NUMBERS).map(([name, numbers]) => [numbers.join(), name as CommandName]),
);

export function findCommandName(service: number, command: number): CommandName | undefined {
  return COMMAND_NAMES.get([service, command].join());
}

export function getPayloadFieldNumber(service: number): number {
  return service + 2;
}

export function encodeCommand(name: CommandName, payload?: Fields): Uint8Array {
  const [service, command] = COMMAND_NUMBERS[name];
  return encodeFields({ 1: service, 2: command, [getPayloadFieldNumber(service)]: payload });
}
