import { connectXiaomiSession, XiaomiTestSession } from '../../../test/xiaomi-test-session';
import { MINUTE_MS } from '../../scheduler/durations';

const OWNER_PATTERN = { name: 'Waltz', pulses: [{ onMs: 111, offMs: 100 }] };

let session;
let state;

async function startCall(vibration) {
  await session.sendAlert({ kind: 'call', vibration });
  await session.clock.advanceTime(MINUTE_MS);
}

async function completeCall(vibration) {
  await startCall(vibration);
  await session.sendAlert({ kind: 'callEnded' });
  await session.clock.advanceTime(MINUTE_MS);
}

function listPulseDurations() {
  return session.band.state.playedPulses.map(({ onMs }) => onMs);
}

async function reconnectBand() {
  session.band.dropLink();
  await session.connect();
}

beforeEach(async () => {
  session = new XiaomiTestSession();
  state = session.band.state;
  state.callPatterns.set(1, OWNER_PATTERN);
  state.callPatternId = 1;
  await session.connect();
});

afterEach(() => {
  expect(session.band.state.protocolViolations).toEqual([]);
});

test('a call rings with its pattern alone', async () => {
  await startCall([120, 100, 450]);

  expect(listPulseDurations()).toEqual([120, 450]);
});

test('consecutive calls each ring with their own pattern', async () => {
  await completeCall([300]);

  await startCall([900]);

  expect(listPulseDurations()).toEqual([300, 900]);
});

test('an unchanged pattern is not written again after a reconnection', async () => {
  await completeCall([300]);
  await reconnectBand();

  await startCall([300]);

  expect(state.writeCounts.pattern).toBe(1);
});

test("300 pattern changes leave the owner's pattern and one of the app's", async () => {
  for (let onMs = 1; onMs <= 300; onMs += 1) await completeCall([onMs]);

  expect([...state.callPatterns.values()]).toEqual([
    OWNER_PATTERN,
    { name: expect.stringMatching(/^SBN-/), pulses: [{ onMs: 300, offMs: 600 }] },
  ]);
});

test('a stored pattern is assigned again after the official app selected another', async () => {
  await completeCall([300]);
  state.callPatternId = 250;
  await reconnectBand();

  await startCall([300]);

  expect(listPulseDurations()).toEqual([300, 300]);
});

test('a call does not wait for the result of its pattern change', async () => {
  const calledAtMs = session.clock.getNowMs();
  session.band.faults.transformFrame = () => [];

  await session.sendAlert({ kind: 'call' }).catch(() => undefined);

  expect(state.ringingCall).toMatchObject({ receivedAtMs: calledAtMs });
});

describe.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'after a link loss at write %i of a change',
  (writeIndex) => {
    beforeEach(async () => {
      await completeCall([300]);
      session.runAtOperation(writeIndex, () => session.band.dropLink());
      await startCall([900]).catch(() => undefined);
      await reconnectBand();
    });

    test('the next call rings with its own pattern alone', async () => {
      state.playedPulses.length = 0;

      await startCall([300]);

      expect(listPulseDurations()).toEqual([300]);
    });

    test("restoreSettings leaves only the owner's pattern, assigned", async () => {
      await session.awaitTask(session.adapter.restoreSettings());

      expect(state).toMatchObject({
        callPatternId: 1,
        callPatterns: new Map([[1, OWNER_PATTERN]]),
      });
    });
  },
);

describe('with a full pattern list', () => {
  beforeEach(async () => {
    for (let patternId = 1; patternId <= 50; patternId += 1) {
      state.callPatterns.set(patternId, OWNER_PATTERN);
    }
    await reconnectBand();
  });

  test("a call plays its pattern after the band's own", async () => {
    await startCall([300]);

    expect(listPulseDurations()).toEqual([111, 300]);
  });

  test('a call that has ended plays no further vibration', async () => {
    session.band.faults.operationDelayMs = 50;
    await session.sendAlert({ kind: 'call', vibration: [300] });

    await session.sendAlert({ kind: 'callEnded' });
    await session.clock.advanceTime(MINUTE_MS);

    expect(listPulseDurations()).toEqual([111]);
  });
});

describe('restoreSettings', () => {
  beforeEach(async () => {
    await completeCall([300]);
    await completeCall([900]);
    await reconnectBand();
    await session.awaitTask(session.adapter.restoreSettings());
  });

  test("assigns the owner's pattern again", () => {
    expect(state.callPatternId).toBe(1);
  });

  test("deletes the app's pattern", () => {
    expect([...state.callPatterns.values()]).toEqual([OWNER_PATTERN]);
  });
});

describe.each([
  { modelId: 'smart-band-8', response: 'status 1' },
  { modelId: 'smart-band-9', response: 'maxCount 0' },
  { modelId: 'smart-band-8-active', response: 'nothing' },
])('a band that answers the pattern request with $response', ({ modelId }) => {
  beforeEach(async () => {
    session = await connectXiaomiSession(undefined, { modelId });
    await completeCall([120, 100, 450]);
  });

  test('plays the pattern of a call as a preview', () => {
    expect(listPulseDurations()).toEqual([120, 450]);
  });

  test('causes no logged error', () => {
    expect(session.platform.errorLog.entries).toEqual([]);
  });

  test('receives nothing from restoreSettings', async () => {
    session.operations.length = 0;

    await session.awaitTask(session.adapter.restoreSettings());

    expect(session.operations).toEqual([]);
  });
});
