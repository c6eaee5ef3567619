import axios, { AxiosError, AxiosHeaders, type AxiosRequestConfig, isAxiosError } from 'axios';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { SECOND_MS } from '../../scheduler/durations';
import { type ActionResult, createFailure } from './action-result';
import type { WebAction } from './button-action';
import { HEADER_LINE_PATTERN, parseEntries } from './name-value-lines';
import { parseRequestTarget } from './request-target';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const CONTENT_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  text: 'text/plain; charset=utf-8',
};

/** Sends one request. Its error is never logged or rethrown, because it holds the URL. */
export async function sendWebRequest(
  action: WebAction,
  { clock, httpAdapter }: Pick<PlatformAdapters, 'clock' | 'httpAdapter'>,
): Promise<ActionResult> {
  // An adapter's own timeout may not cover a DNS lookup or a response that arrives slowly.
  const abortController = new AbortController();
  const cancelTimer = clock.startTimer(REQUEST_TIMEOUT_MS, () => abortController.abort());
  try {
    const { status } = await axios.request({
      ...parseRequestTarget(action.url),
      ...buildContent(action),
      adapter: httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      signal: abortController.signal,
      transitional: { clarifyTimeoutError: true },
      // The default transform trims a JSON body, and quotes it if it does not parse.
      transformRequest: [],
      responseType: 'text',
      validateStatus: null,
      maxRedirects: 0,
      proxy: false,
      withCredentials: false,
    });
    const isSuccessful = status >= 200 && status < 300;
    return { failureCause: isSuccessful ? null : 'http-status', httpStatus: status };
  } catch (error) {
    const isAdapterTimeout = isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
    return createFailure(
      isAdapterTimeout || abortController.signal.aborted ? 'timeout' : 'network',
    );
  } finally {
    cancelTimer();
  }
}

function buildContent(action: WebAction): AxiosRequestConfig {
  if (action.type !== 'http') return { method: action.webhookMethod };
  const { method, body, bodyFormat } = action;
  const headerEntries = parseEntries(action.headers, HEADER_LINE_PATTERN);
  const headers = new AxiosHeaders(Object.fromEntries(headerEntries));
  if (method === 'GET' || body === '') return { method, headers };
  if (!headers.hasContentType()) headers.setContentType(CONTENT_TYPES[bodyFormat]);
  return { method, headers, data: body };
}
