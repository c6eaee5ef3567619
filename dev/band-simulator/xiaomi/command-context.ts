import type { BandHardware } from '../band-firmware';
import type { WireField, WireMessage } from './wire-message';

/** What the band keeps between links. */
export interface BandMemory {
  /** The package ids whose icon has been uploaded. */
  readonly cachedIconIds: Set<string>;
  /** Each quick reply as the phone sent it, by the text that the screen shows. */
  encodedReplies: Map<string, string>;
  readonly watchfaceIds: Set<string>;
  activeWatchfaceId: string | null;
  /** The leading bytes of an interrupted upload. */
  partialUpload: { md5: Uint8Array; bytes: Uint8Array } | null;
}

export interface CommandContext {
  readonly hardware: BandHardware;
  readonly memory: BandMemory;
  /** The position of the music screen's volume slider. */
  volumePercent: number;
  /** `commandId` is `service/command`. */
  readonly sendMessage: (commandId: string, ...payload: WireField[]) => void;
  readonly sendUnsupportedStatus: (commandId: string) => void;
}

/** By `service/command`. A handler throws on a payload that a band would not accept. */
export type CommandHandlers = Record<
  string,
  (payload: WireMessage, context: CommandContext) => void
>;
