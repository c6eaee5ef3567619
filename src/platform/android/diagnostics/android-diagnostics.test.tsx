import { AndroidDiagnostics } from './android-diagnostics';

const API_KEY = '0123456789abcdef0123456789abcdef';
const ENDPOINTS = { notify: 'https://notify.invalid', sessions: 'https://sessions.invalid' };
const FAILURE = {
  category: 'pairing',
  errorCode: 'wrong-key',
  model: 'Smart Band 8',
  firmwareVersion: '2.1.0',
};
const SECRETS = {
  address: 'C8:0F:10:11:22:33',
  authKey: 'a1b2c3d4e5f60718293a4b5c6d7e8f90',
  contact: 'maya@example.com',
  text: 'Your code is 481516',
  url: 'https://hooks.example/token-123',
};

// Longer than all of Bugsnag's retries together.
const finishDeliveries = () => jest.advanceTimersByTimeAsync(600_000);

/** Runs the real @bugsnag/expo, with its plugins and delivery queue, down to `fetch`. */
function createContext(apiKey = API_KEY) {
  jest.resetModules();
  // Loading Expo installs its own fetch, so the replacement comes afterwards.
  jest.requireActual('expo');
  const { bugsnagLibrary } = jest.requireActual('./bugsnag-library');
  const startClient = (config) => bugsnagLibrary.startClient({ ...config, endpoints: ENDPOINTS });
  const fetch = jest.fn(async () => ({ ok: true, text: async () => '' }));
  Object.defineProperty(globalThis, 'fetch', { value: fetch, configurable: true });
  ErrorUtils.setGlobalHandler(() => {});
  const { RNCNetInfo } = jest.requireActual('react-native').NativeModules;
  RNCNetInfo.getCurrentState = async () => ({ isConnected: true, isInternetReachable: true });
  const readEvents = () => fetch.mock.calls.flatMap(([, { body }]) => JSON.parse(body).events);
  return {
    diagnostics: new AndroidDiagnostics({ ...bugsnagLibrary, startClient }, apiKey),
    fetch,
    readEvents,
  };
}

async function createEnabledContext() {
  const context = createContext();
  context.diagnostics.setBandMetadata({ model: 'Mi Band 5', firmwareVersion: '1.0.2.76' });
  context.diagnostics.setEnabled(true);
  await finishDeliveries();
  return context;
}

/** Has the stack format of Hermes, and the secrets wherever a library could leave them. */
function buildErrorWithSecrets() {
  const lines = Object.values(SECRETS).map((secret) => `    at ${secret} (${secret}:1:2)`);
  const error = new TypeError(lines.join('\n'), { cause: SECRETS });
  error.stack = `${error}\n    at sendAlert (address at index.android.bundle:1:4242)`;
  return Object.assign(error, SECRETS);
}

const raiseFatalError = (error) => ErrorUtils.getGlobalHandler()(error, true);

beforeEach(() => jest.useFakeTimers());

test('nothing is sent by default', async () => {
  const { diagnostics, fetch } = createContext();

  diagnostics.reportFailure(FAILURE);
  diagnostics.reportRenderError(new Error('render failed'));
  raiseFatalError(new Error('crash'));
  await finishDeliveries();

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  { apiKey: API_KEY, isEnabled: false },
  { apiKey: null, isEnabled: true },
])(
  'Bugsnag is not started with apiKey $apiKey and isEnabled $isEnabled',
  ({ apiKey, isEnabled }) => {
    createContext(apiKey).diagnostics.setEnabled(isEnabled);

    expect(jest.requireActual('@bugsnag/expo').isStarted()).toBe(false);
  },
);

test('enabling diagnostics sends no session', async () => {
  const { fetch } = await createEnabledContext();

  expect(fetch).not.toHaveBeenCalled();
});

test("a failure report has its code and the band's model and firmware", async () => {
  const { diagnostics, readEvents } = await createEnabledContext();

  diagnostics.reportFailure(FAILURE);
  await finishDeliveries();

  expect(readEvents()).toMatchObject([
    {
      exceptions: [{ errorClass: 'pairing-wrong-key' }],
      metaData: { band: { model: 'Smart Band 8', firmwareVersion: '2.1.0' } },
    },
  ]);
});

describe('a crash report', () => {
  async function reportCrash(error = buildErrorWithSecrets()) {
    const { readEvents } = await createEnabledContext();
    raiseFatalError(error);
    await finishDeliveries();
    return readEvents()[0];
  }

  test.each([
    { description: 'an Error', error: buildErrorWithSecrets() },
    { description: 'a thrown object', error: SECRETS },
    { description: 'a thrown string', error: Object.values(SECRETS).join(' ') },
  ])('holds none of the secrets planted in $description', async ({ error }) => {
    const payload = JSON.stringify(await reportCrash(error));

    expect(Object.values(SECRETS).filter((secret) => payload.includes(secret))).toEqual([]);
  });

  test('identifies the band model and firmware, but no device, user or activity', async () => {
    const { device, user, session, breadcrumbs, metaData } = await reportCrash();

    expect({ device, user, session, breadcrumbs, metaData }).toEqual({
      device: {},
      user: {},
      session: undefined,
      breadcrumbs: [],
      metaData: { band: { model: 'Mi Band 5', firmwareVersion: '1.0.2.76' } },
    });
  });

  test('keeps the error class and the position in the bundle', async () => {
    const { exceptions } = await reportCrash();

    expect(exceptions[0]).toMatchObject({
      errorClass: 'TypeError',
      stacktrace: [{ file: 'index.android.bundle', method: 'sendAlert', columnNumber: 4242 }],
    });
  });
});

test('a crash after switching off is not sent', async () => {
  const { diagnostics, fetch } = await createEnabledContext();

  diagnostics.setEnabled(false);
  raiseFatalError(new Error('crash'));
  await finishDeliveries();

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  { isEnabled: true, expectedRequestCount: 2 },
  { isEnabled: false, expectedRequestCount: 1 },
])(
  'a queued report is retried only if isEnabled: $isEnabled',
  async ({ isEnabled, expectedRequestCount }) => {
    const { diagnostics, fetch } = await createEnabledContext();
    fetch.mockRejectedValueOnce(new Error('offline'));
    diagnostics.reportFailure(FAILURE);
    await new Promise(jest.requireActual('node:timers').setImmediate);

    diagnostics.setEnabled(isEnabled);
    await finishDeliveries();

    expect(fetch).toHaveBeenCalledTimes(expectedRequestCount);
  },
);

test('a request that fails after switching off is not retried', async () => {
  const { diagnostics, fetch } = await createEnabledContext();
  fetch.mockRejectedValueOnce(new Error('offline'));

  diagnostics.reportFailure(FAILURE);
  diagnostics.setEnabled(false);
  await finishDeliveries();

  expect(fetch).toHaveBeenCalledTimes(1);
});
