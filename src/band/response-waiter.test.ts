import { createTestPlatform } from '../../test/create-test-context';
import { MINUTE_MS } from '../scheduler/durations';
import { waitForDelay } from '../scheduler/timers';
import { ResponseWaiter } from './response-waiter';

let clock;
let waiter;

function awaitResponse(sendRequest) {
  const options = { requestName: 'test', timeoutMs: 5_000, matchResponse: (message) => message };
  return clock.advanceUntilSettled(waiter.waitForResponse({ ...options, sendRequest }), MINUTE_MS);
}

beforeEach(() => {
  clock = createTestPlatform().clock;
  waiter = new ResponseWaiter(clock);
});

test('a write that takes longer than timeoutMs does not time the request out', async () => {
  clock.startExternalTimer(9_000, () => waiter.deliverMessage('response'));

  expect(await awaitResponse(() => waitForDelay(clock, 8_000))).toBe('response');
});

test('a response that overtakes the result of its write resolves the request', async () => {
  clock.startExternalTimer(100, () => waiter.deliverMessage('response'));

  expect(await awaitResponse(() => new Promise(() => {}))).toBe('response');
});

test('a request with no response rejects with timeout', async () => {
  await expect(awaitResponse(async () => {})).rejects.toMatchObject({ code: 'timeout' });
});

test('a failed write rejects the request with its error', async () => {
  const sendRequest = () => Promise.reject(new Error('Write failed'));

  await expect(awaitResponse(sendRequest)).rejects.toThrow('Write failed');
});
