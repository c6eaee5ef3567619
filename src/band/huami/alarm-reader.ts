import { Mutex } from 'async-mutex';

import type { BandAlarmSlot } from '../band-adapter';
import { toBandError } from '../band-error';
import { ResponseWaiter } from '../response-waiter';
import { ALARM_LIST_QUERY, SLOT_STATE_QUERY } from './alarm-encoder';
import { type AlarmReply, AlarmReplyDecoder } from './alarm-reply-decoder';
import type { HuamiSession } from './huami-session';

const REPLY_TIMEOUT_MS = 3_000;

/** Reads the band's alarms: with their times if it reports them, and otherwise their states. */
export class AlarmReader {
  private readonly decoder = new AlarmReplyDecoder();
  private readonly mutex = new Mutex();
  private readonly responseWaiter: ResponseWaiter<AlarmReply>;

  constructor(private readonly session: HuamiSession) {
    this.responseWaiter = new ResponseWaiter(session.clock);
  }

  handleConfigurationReply(frame: Uint8Array): void {
    const reply = this.decoder.decodeFrame(frame);
    if (reply) this.responseWaiter.deliverMessage(reply);
  }

  readSlots(): Promise<BandAlarmSlot[]> {
    return this.mutex.runExclusive(() => this.querySlots());
  }

  dispose(): void {
    this.responseWaiter.close();
  }

  private async querySlots(): Promise<BandAlarmSlot[]> {
    const { link, profile } = this.session;
    const receivedReplies: AlarmReply[] = [];
    try {
      return await this.responseWaiter.waitForResponse({
        requestName: 'alarms',
        timeoutMs: REPLY_TIMEOUT_MS,
        matchResponse: (reply) => {
          receivedReplies.push(reply);
          return reply.hasTimes || !profile.canReportAlarmTimes ? reply.slots : undefined;
        },
        sendRequest: async () => {
          await link.writeConfiguration(SLOT_STATE_QUERY);
          if (profile.canReportAlarmTimes) await link.writeConfiguration(ALARM_LIST_QUERY);
        },
      });
    } catch (error) {
      // Some firmware never answers the second query.
      const slotStateReply = receivedReplies.at(-1);
      if (!slotStateReply || toBandError(error).code !== 'timeout') throw error;
      return slotStateReply.slots;
    }
  }
}
