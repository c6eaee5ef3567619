import type { CommandContext, CommandHandlers } from './command-context';
import { renderBandText } from './emoji-font';
import type { WireMessage } from './wire-message';

export const FIND_START = 0;
export const FIND_STOP = 1;

const PLAYER_STATES = { none: 0, playing: 1, paused: 2 };

export function getChargeState({ hardware }: CommandContext): number {
  return hardware.state.isCharging ? 1 : 2;
}

function sendBattery(_payload: WireMessage, context: CommandContext): void {
  const percentField = [1, context.hardware.state.batteryPercent] as const;
  context.sendMessage('2/1', [2, [[1, [percentField, [2, getChargeState(context)]]]]]);
}

function sendDeviceInfo(_payload: WireMessage, { hardware, sendMessage }: CommandContext): void {
  const serialNumberField = [1, '00000/SIMULATED'] as const;
  const modelNumberField = [4, 'M0000B1'] as const;
  sendMessage('2/2', [3, [serialNumberField, [2, hardware.firmwareVersion], modelNumberField]]);
}

function sendDeviceState(_payload: WireMessage, { hardware, sendMessage }: CommandContext): void {
  const chargingField = [1, Number(hardware.state.isCharging)] as const;
  sendMessage('2/78', [48, [chargingField, [2, hardware.state.batteryPercent]]]);
}

function setTime(payload: WireMessage, { hardware }: CommandContext): void {
  const settings = payload.readMessage(4);
  if (!settings.hasField(1) || !settings.hasField(2)) throw new Error('Date or time is absent');
  const zone = settings.readMessage(3);
  hardware.state.utcOffsetMinutes = (zone.readZigzag(1) + zone.readZigzag(2)) * 15;
}

function stopFindPhone(payload: WireMessage, { hardware }: CommandContext): void {
  if (payload.readNumber(5) !== FIND_STOP) throw new Error('Only the band can start findPhone');
  hardware.state.isFindPhoneActive = false;
}

/** The phone chooses the signal's length, so each completed signal counts as a pulse. */
function createFindBandHandler(): CommandHandlers[string] {
  let startedAtMs: number | null = null;
  return (payload, { hardware }) => {
    const { model, state } = hardware;
    if (!model.capabilities.findBand) throw new Error(`No findBand: modelId=${model.id}`);
    const isStart = payload.readNumber(5, FIND_STOP) === FIND_START;
    if (!isStart && state.isFindBandActive && startedAtMs !== null) {
      state.playedPulses.push({ startedAtMs, onMs: hardware.getNowMs() - startedAtMs });
    }
    state.isFindBandActive = isStart;
    startedAtMs = isStart ? hardware.getNowMs() : null;
  };
}

function setMusicInfo(payload: WireMessage, context: CommandContext): void {
  const { state } = context.hardware;
  const info = payload.readMessage(1);
  const playerState = info.readNumber(1, PLAYER_STATES.paused);
  context.volumePercent = info.readNumber(2, 100);
  state.volumePercent = context.volumePercent;
  state.music =
    playerState === PLAYER_STATES.none
      ? null
      : {
          track: renderBandText(info.readText(4)),
          artist: renderBandText(info.readText(5)),
          isPlaying: playerState === PLAYER_STATES.playing,
        };
}

export function createSystemHandlers(): CommandHandlers {
  return {
    '2/1': sendBattery,
    '2/2': sendDeviceInfo,
    '2/3': setTime,
    '2/17': stopFindPhone,
    '2/18': createFindBandHandler(),
    '2/78': sendDeviceState,
    '18/1': setMusicInfo,
  };
}
