import { buildHttpAction } from '../../../dev/samples/sample-bindings';
import { createPairedContext } from '../../../test/create-test-context';
import { HttpTestServer } from '../../../test/http-test-server';

let server;
let context;

beforeEach(async () => {
  server = new HttpTestServer();
  await server.startListening();
  context = await createPairedContext({ modelId: 'smart-band-7' });
});

afterEach(() => server.stopListening());

function startRequest(fields = {}) {
  const action = buildHttpAction({ url: `${server.origin}/open?key=secret`, ...fields });
  return context.services.actionRunner.runAction(action);
}

async function runRequest(fields = {}) {
  await startRequest(fields);
  await context.advanceClock(5_000);
}

/** Resolves when the server holds the request, which it never answers. */
async function startPendingRequest() {
  const arrival = new Promise((resolve) => (server.sendResponse = resolve));
  const result = startRequest();
  await arrival;
  return { result };
}

const listBandTitles = () => context.band.state.receivedAlerts.map(({ title }) => title);
const getHistoryEntry = () => context.services.historyStore.listItems()[0]?.entry;

test.each([200, 202, 204])('the band shows the real status %i', async (status) => {
  server.sendResponse = (response) => response.writeHead(status).end();

  await runRequest();

  expect(listBandTitles()).toEqual([`OK ${status}`]);
});

test('status 500 shows Failed, and History keeps the status', async () => {
  server.sendResponse = (response) => response.writeHead(500).end();

  await runRequest();

  expect(listBandTitles()).toEqual(['Failed']);
  expect(getHistoryEntry()).toMatchObject({ failureCause: 'http-status', httpStatus: 500 });
});

test('a refused connection shows Failed, and History keeps the cause', async () => {
  await server.stopListening();

  await runRequest();

  expect(listBandTitles()).toEqual(['Failed']);
  expect(getHistoryEntry()).toMatchObject({ failureCause: 'network' });
});

test('a request with no response fails with a timeout after 10 s', async () => {
  const { result } = await startPendingRequest();

  await context.advanceClock(9_999);
  expect(getHistoryEntry()).toBeUndefined();
  await context.advanceClock(1);
  await result;
  await context.advanceClock(5_000);

  expect(listBandTitles()).toEqual(['Failed']);
  expect(getHistoryEntry()).toMatchObject({ failureCause: 'timeout' });
});

test('a wake lock is held only while the request is pending', async () => {
  const { heldWakeLocks } = context.platform.backgroundRuntime;
  const { result } = await startPendingRequest();
  expect([...heldWakeLocks]).toEqual([{ tag: 'button-action' }]);

  await context.advanceClock(20_000);
  await result;

  expect(heldWakeLocks.size).toBe(0);
});

test('a request is not retried after the server closes the connection', async () => {
  server.sendResponse = (response) => response.destroy();

  await runRequest();
  await context.advanceClock(60_000);

  expect(server.requests).toHaveLength(1);
});

test('a redirect is not followed', async () => {
  server.sendResponse = (response) => response.writeHead(302, { Location: '/other' }).end();

  await runRequest();

  expect(server.requests.map(({ url }) => url)).toEqual(['/open?key=secret']);
});

test.each([' {"door": "open"}\r\n', '{not json', '{title} $HOME ü 🙂'])(
  'the body %j is sent exactly as typed',
  async (body) => {
    await runRequest({ method: 'PUT', body });

    expect(server.requests).toMatchObject([
      { method: 'PUT', body, headers: { 'content-type': 'application/json' } },
    ]);
  },
);

test('a GET request has no body', async () => {
  await runRequest({ body: 'left over from POST' });

  expect(server.requests).toMatchObject([{ method: 'GET', body: '' }]);
});

test('pasted headers are sent without their blank lines and surrounding spaces', async () => {
  await runRequest({ headers: '\r\n  Authorization : Bearer a:b \r\n\r\nX-Room:garage\n' });

  expect(server.requests[0].headers).toMatchObject({
    authorization: 'Bearer a:b',
    'x-room': 'garage',
  });
});

test('a typed content type replaces that of the body format', async () => {
  await runRequest({ method: 'POST', body: '<open/>', headers: 'content-type: text/xml' });

  expect(server.requests[0].headers['content-type']).toBe('text/xml');
});

test('credentials in the URL become basic authentication', async () => {
  await runRequest({ url: server.origin.replace('//', '//admin:p%40ss@') });

  expect(server.requests[0].headers.authorization).toBe('Basic YWRtaW46cEBzcw==');
});

test.each(['webhook', 'speakerRoutine'])('%s requests its URL with its method', async (type) => {
  await runRequest({ type, webhookMethod: 'POST' });

  expect(server.requests).toMatchObject([{ method: 'POST', url: '/open?key=secret', body: '' }]);
});

test('a failure puts no part of the URL in History or the error log', async () => {
  await server.stopListening();

  await runRequest({ name: '' });

  expect(JSON.stringify(getHistoryEntry())).not.toMatch(/127\.0\.0\.1|secret/);
  expect(context.platform.errorLog.entries).toEqual([]);
});
