import type { Clock } from '../platform/clock';
import { awaitWithTimeout } from '../scheduler/timers';
import { BandError, toBandError } from './band-error';

interface PendingRequest<Message> {
  /** Returns true if the message answered the request. */
  offerMessage(message: Message): boolean;
  reject(error: unknown): void;
}

export interface ResponseOptions<Message, Response> {
  /** Names the request in the timeout error. */
  requestName: string;
  /** Counts from the end of `sendRequest`, which may queue or retransmit and has its own timeout. */
  timeoutMs: number;
  /** Returns undefined for a message that is not the response. */
  matchResponse: (message: Message) => Response | undefined;
  /** Runs after the request is registered, because a response can overtake the write's result. */
  sendRequest?: () => Promise<void>;
}

/** Matches messages from a band to the requests that wait for them. */
export class ResponseWaiter<Message> {
  private readonly pendingRequests = new Set<PendingRequest<Message>>();
  private closeError: BandError | null = null;

  constructor(private readonly clock: Pick<Clock, 'startTimer'>) {}

  async waitForResponse<Response>(options: ResponseOptions<Message, Response>): Promise<Response> {
    if (this.closeError) throw this.closeError;
    const { requestName, timeoutMs, matchResponse, sendRequest } = options;
    let request: PendingRequest<Message> | undefined;
    const response = new Promise<Response>((resolve, reject) => {
      const offerMessage = (message: Message) => {
        const matchedResponse = matchResponse(message);
        if (matchedResponse !== undefined) resolve(matchedResponse);
        return matchedResponse !== undefined;
      };
      request = { offerMessage, reject };
      this.pendingRequests.add(request);
    });
    try {
      if (sendRequest) await Promise.race([response, sendRequest()]);
      return await awaitWithTimeout(
        this.clock,
        response,
        timeoutMs,
        () =>
          new BandError('timeout', `No response: request=${requestName}, timeoutMs=${timeoutMs}`),
      );
    } finally {
      if (request) this.pendingRequests.delete(request);
    }
  }

  /** Resolves the oldest request that `message` answers. Returns false if it was unrequested. */
  deliverMessage(message: Message): boolean {
    for (const request of this.pendingRequests) {
      if (request.offerMessage(message)) return this.pendingRequests.delete(request);
    }
    return false;
  }

  /** Rejects every pending and future request with `disconnected`. */
  close(): void {
    this.closeError = new BandError('disconnected', 'Link closed before the response arrived');
    for (const request of this.pendingRequests) request.reject(this.closeError);
  }
}

/**
 * For the first request on a link: Android does not signal when a subscription takes effect, so
 * the response can be lost.
 */
export async function retryOnceAfterTimeout<Response>(
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  try {
    return await sendRequest();
  } catch (error) {
    if (toBandError(error).code !== 'timeout') throw error;
    return sendRequest();
  }
}
