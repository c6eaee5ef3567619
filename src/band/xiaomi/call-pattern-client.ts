import { SECOND_MS } from '../../scheduler/durations';
import type { BandAdapterContext } from '../band-adapter';
import { BandError, logBandError, toBandError } from '../band-error';
import { encodeUtf8 } from '../bytes';
import { updateCrc32 } from '../upload/checksums';
import type { VibrationPulse } from '../vibration-pattern';
import type { MessageOf } from './messages/decode-message';
import { encodeCommand } from './messages/envelope';
import {
  encodeAssignPattern,
  encodeCreatePattern,
  encodeDeletePatterns,
  toSegments,
} from './messages/vibration-messages';
import type { XiaomiConnection } from './xiaomi-connection';

const CATEGORY_CALL = 1;
const DEFAULT_PATTERN_ID = 0;
const RESULT_SUCCESS = 0;
const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;
const APP_PATTERN_PREFIX = 'SBN-';
const ORIGINAL_PATTERN_KEY = 'originalCallPatternId';

type PatternList = MessageOf<'vibrationPatterns'>;

/** Segments cannot be read back, so the name carries their checksum. */
function getPatternName(pulses: readonly VibrationPulse[]): string {
  const durations = pulses.flatMap(({ onMs, offMs }) => [onMs, offMs]).join();
  return APP_PATTERN_PREFIX + updateCrc32(encodeUtf8(durations)).toString(16);
}

function getAssignedId({ assignments }: PatternList): number {
  const assignment = assignments.find(({ category }) => category === CATEGORY_CALL);
  return assignment?.patternId ?? DEFAULT_PATTERN_ID;
}

/** Returns undefined for a built-in pattern, which the band does not list. */
function findAssignedName(list: PatternList | null): string | undefined {
  return list?.patterns.find(({ patternId }) => patternId === getAssignedId(list))?.name;
}

/** The lowest one, because ids that only increase would reach the built-in ones at 250. */
function findUnusedId({ assignments, patterns }: PatternList): number {
  const usedIds = new Set([...assignments, ...patterns].map(({ patternId }) => patternId));
  let patternId = DEFAULT_PATTERN_ID + 1;
  while (usedIds.has(patternId)) patternId += 1;
  return patternId;
}

/** Keeps one pattern of the app's on the band and assigns it to calls. It deletes no other. */
export class CallPatternClient {
  /** Null if the band stores no patterns or has not reported them, and during a change. */
  private list: PatternList | null = null;

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly context: Pick<BandAdapterContext, 'errorLog' | 'state'>,
  ) {
    connection.messages.subscribe((message) => {
      if (message.kind === 'vibrationPatterns') this.cacheList(message);
    });
  }

  /** Does nothing if the list is known. A refusal or silence means that the band has none. */
  async loadList(): Promise<void> {
    if (this.list) return;
    try {
      this.cacheList(await this.readList());
    } catch (error) {
      const { code } = toBandError(error);
      if (code !== 'unsupported-operation' && code !== 'timeout') throw error;
    }
  }

  /**
   * Resolves true if calls now ring with `pulses`, and never rejects. The change is queued on the
   * link before this method returns, so a call can follow it without waiting for the result.
   */
  async selectPattern(pulses: readonly VibrationPulse[]): Promise<boolean> {
    const { list } = this;
    const name = getPatternName(pulses);
    if (list && findAssignedName(list) !== name) {
      this.list = null;
      await this.logFailure(this.storePattern(list, name, pulses));
      await this.logFailure(this.deleteAppPatterns(name));
      await this.logFailure(this.loadList());
    }
    return findAssignedName(this.list) === name;
  }

  /** Assigns the pattern that calls had before the app's, and deletes the app's. */
  async restoreOriginalPattern(): Promise<void> {
    if (this.context.state.getValue(ORIGINAL_PATTERN_KEY) === undefined && !this.list) return;
    this.list = null;
    await this.deleteAppPatterns();
    await this.loadList();
  }

  private async storePattern(
    list: PatternList,
    name: string,
    pulses: readonly VibrationPulse[],
  ): Promise<void> {
    if (!findAssignedName(list)?.startsWith(APP_PATTERN_PREFIX)) {
      this.context.state.setValue(ORIGINAL_PATTERN_KEY, String(getAssignedId(list)));
    }
    const storedPattern = list.patterns.find((pattern) => pattern.name === name);
    if (storedPattern) return this.assignPattern(storedPattern.patternId);
    // The band assigns a new call pattern by itself.
    const identity = { patternId: findUnusedId(list), name, category: CATEGORY_CALL };
    return this.sendChange(encodeCreatePattern({ ...identity, segments: toSegments(pulses) }));
  }

  private async deleteAppPatterns(retainedName?: string): Promise<void> {
    const list = await this.readList();
    const patternIds = list.patterns
      .filter(({ name }) => name.startsWith(APP_PATTERN_PREFIX) && name !== retainedName)
      .map(({ patternId }) => patternId);
    if (patternIds.length === 0) return;
    if (patternIds.includes(getAssignedId(list))) {
      const originalId = this.context.state.getValue(ORIGINAL_PATTERN_KEY) ?? DEFAULT_PATTERN_ID;
      await this.logFailure(this.assignPattern(Number(originalId)));
    }
    await this.sendChange(encodeDeletePatterns(patternIds));
  }

  private assignPattern(patternId: number): Promise<void> {
    return this.sendChange(encodeAssignPattern({ category: CATEGORY_CALL, patternId }));
  }

  private async sendChange(command: Uint8Array): Promise<void> {
    const { connection } = this;
    const response = await connection.sendRequest(command, 'vibrationResult', RESPONSE_TIMEOUT_MS);
    if (response.result !== RESULT_SUCCESS) {
      throw new BandError('rejected', `Pattern change failed: result=${response.result}`);
    }
  }

  private readList(): Promise<PatternList> {
    const command = encodeCommand('getVibrationPatterns');
    return this.connection.sendRequest(command, 'vibrationPatterns', RESPONSE_TIMEOUT_MS);
  }

  private cacheList(list: PatternList): void {
    this.list = list.maxCount > 0 ? list : null;
  }

  private logFailure(task: Promise<void>): Promise<void> {
    const { errorLog } = this.context;
    return task.catch((error: unknown) => logBandError(errorLog, 'xiaomi:call-pattern', error));
  }
}
