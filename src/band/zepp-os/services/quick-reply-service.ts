import { Mutex } from 'async-mutex';

import { truncateToBytes } from '../../text-truncation';
import {
  CANNED_LIST_REQUEST,
  CANNED_REPLY_CODEC,
  encodeReplyReplacement,
  SMS_NOT_PERMITTED_RESPONSE,
} from '../codecs/canned-reply-codec';
import type { ServiceChannel } from '../service-channel';

const MAX_REPLY_COUNT = 16;
const MAX_REPLY_BYTES = 255;

export class QuickReplyService {
  private readonly mutex = new Mutex();

  constructor(private readonly channel: ServiceChannel) {
    // The band asks before it offers to reject a call by SMS, which this app cannot send.
    channel.subscribe(CANNED_REPLY_CODEC, ({ type }) => {
      if (type !== 'sms-permission-query') return;
      channel.sendResponse(CANNED_REPLY_CODEC, SMS_NOT_PERMITTED_RESPONSE);
    });
  }

  setQuickReplies(replies: readonly string[]): Promise<void> {
    const texts = replies
      .slice(0, MAX_REPLY_COUNT)
      .map((text) => truncateToBytes(text, MAX_REPLY_BYTES));
    return this.mutex.runExclusive(() => this.replaceReplies(texts));
  }

  private async replaceReplies(texts: readonly string[]): Promise<void> {
    const { replies: storedReplies } = await this.channel.sendRequest(
      CANNED_REPLY_CODEC,
      CANNED_LIST_REQUEST,
      'canned-list',
    );
    const isUnchanged =
      storedReplies.length === texts.length &&
      storedReplies.every(({ text }, index) => text === texts[index]);
    if (isUnchanged) return;
    const storedIds = storedReplies.map(({ id }) => id);
    for (const command of encodeReplyReplacement(storedIds, texts)) {
      await this.channel.sendCommand(CANNED_REPLY_CODEC, command);
    }
  }
}
