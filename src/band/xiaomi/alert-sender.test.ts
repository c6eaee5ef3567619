import { connectXiaomiSession, TRANSPORT_NAMES } from '../../../test/xiaomi-test-session';

let session;

function listPulses() {
  const { playedPulses } = session.band.state;
  return playedPulses.map(({ startedAtMs, onMs }) => [
    startedAtMs - playedPulses[0].startedAtMs,
    onMs,
  ]);
}

beforeEach(async () => {
  session = await connectXiaomiSession();
});

afterEach(() => {
  expect(session.band.state.protocolViolations).toEqual([]);
  expect(session.platform.errorLog.entries).toEqual([]);
});

test('an alert shows its chosen icon', async () => {
  await session.sendAlert({ iconId: 'heart' });

  expect(session.band.state.receivedAlerts).toMatchObject([{ iconId: 'heart' }]);
});

test('an alert shows emoji from inside and outside the font of the band', async () => {
  await session.sendAlert({ body: '😍🙏😩🎶😤👇😚💥🚀🦄' });

  expect(session.band.state.receivedAlerts).toMatchObject([{ body: '😍🙏😩🎶😤👇😚💥🚀🦄' }]);
});

test('removeAlert removes only the alert with that id', async () => {
  await session.sendAlert({ notificationId: 1 });
  await session.sendAlert({ notificationId: 2 });

  await session.adapter.removeAlert({
    notificationId: 1,
    iconId: 'app',
    packageId: 'org.example.chat',
  });

  expect(session.band.state.listedAlerts).toMatchObject([{ notificationId: 2 }]);
});

test('an alert plays its vibration pattern', async () => {
  await session.sendAlert({ vibration: [120, 100, 450] });

  expect(listPulses()).toEqual([
    [0, 120],
    [220, 450],
  ]);
});

describe.each(['smart-band-10', 'smart-band-9-active'])('wakePulse on %s', (modelId) => {
  beforeEach(async () => {
    session = await connectXiaomiSession(undefined, { modelId });
    await session.sendAlert({ kind: 'wakePulse', vibration: [300, 200, 500] });
  });

  test('plays the pattern', () => {
    expect(listPulses()).toEqual([
      [0, 300],
      [500, 500],
    ]);
  });

  test('leaves nothing on the screen', () => {
    expect(session.band.state).toMatchObject({ receivedAlerts: [], isFindBandActive: false });
  });
});

test('a wakePulse does not stop a find-band signal that the owner started', async () => {
  await session.adapter.startFindBand();

  await session.sendAlert({ kind: 'wakePulse' });

  expect(session.band.state.isFindBandActive).toBe(true);
});

test('an icon query with a truncated package id gets the icon of that app', async () => {
  const packageId = 'org.example.application.with.a.long.name';

  await session.sendAlert({ packageId });

  expect(session.platform.iconRenderer.renderedSources).toEqual([{ kind: 'app', packageId }]);
});

describe.each(TRANSPORT_NAMES)('%s', (transportName) => {
  beforeEach(async () => {
    session = await connectXiaomiSession(transportName);
  });

  test('an icon is uploaded once', async () => {
    await session.sendAlert({ iconId: 'heart' });

    await session.sendAlert({ iconId: 'heart' });

    expect(session.platform.iconRenderer.renderedSources).toMatchObject([{ symbolName: 'heart' }]);
  });

  test('a call rings while an icon is being rendered', async () => {
    session.platform.iconRenderer.renderIcon = () => new Promise(() => {});
    await session.sendAlert();

    await session.sendAlert({ kind: 'call', title: 'Mum' });

    expect(session.band.state.ringingCall).toMatchObject({ title: 'Mum' });
  });

  test('a call rings at once while icon parts are unacknowledged', async () => {
    const MIN_PART_WRITE_BYTES = 200;
    session.band.operations.subscribe(({ bytes }) => {
      if (bytes.length >= MIN_PART_WRITE_BYTES) session.band.faults.transformFrame = () => [];
    });
    await session.sendAlert();
    const calledAtMs = session.clock.getNowMs();
    session.band.faults.transformFrame = null;

    await session.sendAlert({ kind: 'call' });

    expect(session.band.state.ringingCall).toMatchObject({ receivedAtMs: calledAtMs });
  });
});
