import type { BandModelId } from '../../../src/band/band-models';
import type { VibrationPulse } from '../../../src/band/vibration-pattern';
import type { CommandContext, CommandHandlers } from './command-context';
import type { WireField, WireMessage } from './wire-message';

const CATEGORY_CALL = 1;
const DEFAULT_PATTERN_ID = 0;
const FIRST_BUILT_IN_ID = 250;
const MAX_PATTERN_COUNT = 50;
const RESULTS = { success: 0, listFull: 1, unknownId: 2 };

function parsePulses(segments: WireMessage[]): VibrationPulse[] {
  const pulses: VibrationPulse[] = [];
  for (const segment of segments) {
    const isOn = segment.readNumber(1, 1) === 1;
    const durationMs = segment.readNumber(2);
    const lastPulse = pulses.at(-1);
    if (!isOn && segment.hasField(3)) throw new Error('An off-segment must have no strength');
    if (isOn) pulses.push({ onMs: durationMs, offMs: 0 });
    else if (lastPulse) lastPulse.offMs += durationMs;
  }
  return pulses;
}

function playVibration(payload: WireMessage, { hardware }: CommandContext): void {
  hardware.state.playPulses(parsePulses(payload.readMessage(41).readMessages(1)));
}

function sendPatternList({ hardware, sendMessage }: CommandContext, maxCount: number): void {
  const { callPatternId, callPatterns } = hardware.state;
  const categoryField = [1, CATEGORY_CALL] as const;
  const assignmentField: WireField = [1, [categoryField, [2, callPatternId]]];
  const patternFields = Array.from(callPatterns, ([patternId, { name }]): WireField => {
    const idField = [1, patternId] as const;
    return [3, [idField, [2, name], [4, CATEGORY_CALL]]];
  });
  sendMessage('2/46', [38, [assignmentField, [2, maxCount], ...patternFields]]);
}

function createPattern(payload: WireMessage, { hardware, sendMessage }: CommandContext): void {
  const { state } = hardware;
  const fields = payload.readMessage(40);
  const patternId = fields.readNumber(1, FIRST_BUILT_IN_ID - 1);
  if (fields.readNumber(4) !== CATEGORY_CALL) throw new Error('Only call patterns are simulated');
  if (patternId === DEFAULT_PATTERN_ID || state.callPatterns.has(patternId)) {
    throw new Error(`patternId is in use: ${patternId}`);
  }
  const isFull = state.callPatterns.size >= MAX_PATTERN_COUNT;
  if (!isFull) {
    const pulses = parsePulses(fields.readMessages(3));
    state.callPatterns.set(patternId, { name: fields.readText(2), pulses });
    state.callPatternId = patternId;
  }
  state.writeCounts.pattern += 1;
  sendMessage('2/58', [43, [[1, isFull ? RESULTS.listFull : RESULTS.success]]]);
}

function assignPattern(payload: WireMessage, { hardware, sendMessage }: CommandContext): void {
  const { state } = hardware;
  const fields = payload.readMessage(39);
  const patternId = fields.readNumber(2, 255);
  if (fields.readNumber(1) !== CATEGORY_CALL) throw new Error('Only call patterns are simulated');
  const isBuiltIn = patternId === DEFAULT_PATTERN_ID || patternId >= FIRST_BUILT_IN_ID;
  const isKnown = isBuiltIn || state.callPatterns.has(patternId);
  if (isKnown) state.callPatternId = patternId;
  state.writeCounts.pattern += 1;
  sendMessage('2/47', [43, [[1, isKnown ? RESULTS.success : RESULTS.unknownId]]]);
}

function deletePatterns(payload: WireMessage, { hardware, sendMessage }: CommandContext): void {
  const { state } = hardware;
  for (const patternId of payload.readMessage(42).readNumbers(1)) {
    state.callPatterns.delete(patternId);
    if (state.callPatternId === patternId) state.callPatternId = DEFAULT_PATTERN_ID;
  }
  state.writeCounts.pattern += 1;
  sendMessage('2/61', [43, [[1, RESULTS.success]]]);
}

/** Only Smart Band 10 and 11 are known to store patterns. The rest cover each kind of refusal. */
function createPatternHandlers(modelId: BandModelId): CommandHandlers {
  switch (modelId) {
    case 'smart-band-10':
    case 'smart-band-11':
      return {
        '2/46': (_payload, context) => sendPatternList(context, MAX_PATTERN_COUNT),
        '2/47': assignPattern,
        '2/58': createPattern,
        '2/61': deletePatterns,
      };
    case 'smart-band-9':
      return { '2/46': (_payload, context) => sendPatternList(context, 0) };
    case 'smart-band-8-active':
      return { '2/46': () => undefined };
    default:
      return { '2/46': (_payload, context) => context.sendUnsupportedStatus('2/46') };
  }
}

export function createVibrationHandlers(modelId: BandModelId): CommandHandlers {
  return { ...createPatternHandlers(modelId), '2/59': playVibration };
}
