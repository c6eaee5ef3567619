import {
  CALL_NOTIFICATION_KEY,
  postCallNotification,
  postMissedCall,
  SAMPLE_DIALER,
} from '../../../dev/samples/sample-calls';
import { collectDecisions, listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { findBlockingStep } from '../../rules/alert-decision';
import { MINUTE_MS } from '../../scheduler/durations';

const MUM_NUMBER = '+12025550143';

let context;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
});

async function setCallState(state, phoneNumber = MUM_NUMBER) {
  context.platform.telephony.setCallState(state, phoneNumber);
  await context.advanceClock(1_000);
}

async function postCall(fields = {}) {
  postCallNotification(context, fields);
  await context.advanceClock(1_000);
}

async function performBandInput(type) {
  context.band.performInput({ type });
  await context.advanceClock(1_000);
}

/** Ends every call while no process listens, then starts a new one. */
async function endCallsDuringDowntime() {
  await context.platform.process.terminate();
  context.platform.telephony.setCallState('idle');
  context.platform.notificationListener.removeNotification(CALL_NOTIFICATION_KEY);
  await context.restartProcess();
  await context.advanceClock(5_000);
}

const reportPhoneState = () => setCallState('ringing');
const postDialerCall = () => postCall({ ...SAMPLE_DIALER, title: 'Mum' });

describe('ringing', () => {
  test.each([
    { phoneNumber: MUM_NUMBER, expected: 'Mum' },
    { phoneNumber: '+12025550199', expected: '+12025550199' },
    { phoneNumber: '', expected: 'Private number' },
    { phoneNumber: null, expected: 'Unknown caller' },
  ])('the number "$phoneNumber" rings as $expected', async ({ phoneNumber, expected }) => {
    await setCallState('ringing', phoneNumber);

    expect(listBandAlerts(context)).toEqual([`call: ${expected}`]);
  });

  test.each(['offhook', 'idle'])('the band stops ringing at the state %s', async (state) => {
    await setCallState('ringing');

    await setCallState(state);

    expect(listBandAlerts(context)).toEqual(['call: Mum', 'callEnded']);
  });

  test.each([
    ['phone state', [reportPhoneState, postDialerCall]],
    ["dialer's notification", [postDialerCall, reportPhoneState]],
    ["chat app's notification", [() => postCall({ title: 'Mum' }), reportPhoneState]],
  ])('a call that the %s reports first rings once', async (_, reportSteps) => {
    for (const reportCall of reportSteps) await reportCall();

    await setCallState('offhook');

    expect(listBandAlerts(context)).toEqual(['call: Mum', 'callEnded']);
  });

  test('a second call rings when the first has ended', async () => {
    await postCall();
    await context.advanceClock(5_000);
    await setCallState('ringing');

    await postCall({ callType: 2 });

    expect(listBandAlerts(context)).toEqual(['call: Maya', 'callEnded', 'call: Mum']);
  });

  test('the band rings when the delay has passed', async () => {
    context.services.callSettings.update({ delaySeconds: 12 });
    const startMs = context.nowMs;

    await setCallState('ringing');
    await context.advanceClock(20_000);

    expect(context.band.state.ringingCall.receivedAtMs - startMs).toBe(12_000);
  });

  test('a call that is answered within the delay sends nothing', async () => {
    context.services.callSettings.update({ delaySeconds: 5 });

    await setCallState('ringing');
    await setCallState('offhook');
    await context.advanceClock(MINUTE_MS);

    expect(listBandAlerts(context)).toEqual([]);
  });

  test.each([
    ['cellular', reportPhoneState],
    ['internet', postCall],
  ])('a %s call that ended while the process was dead stops ringing', async (_, startCall) => {
    await startCall();

    await endCallsDuringDowntime();

    expect(listBandAlerts(context).at(-1)).toBe('callEnded');
  });

  test('a call that ended while the band was out of range does not ring', async () => {
    context.band.setInRange(false);
    await setCallState('ringing');
    await setCallState('idle');

    context.band.setInRange(true);
    await context.advanceClock(MINUTE_MS);

    expect(listBandAlerts(context)).toEqual([]);
  });

  test('relay mode leaves a cellular call to the official app', async () => {
    context = await createPairedContext({ mode: 'relay' });
    const events = collectDecisions(context);

    await setCallState('ringing');

    expect(events.map(({ decision }) => findBlockingStep(decision).code)).toEqual(['relayCall']);
  });
});

describe('do not disturb', () => {
  beforeEach(() => context.platform.notificationListener.setDoNotDisturb(true));

  test('a muted call rings once its notification shows that the phone lets it through', async () => {
    await setCallState('ringing');

    await postCall({ ...SAMPLE_DIALER, title: 'Mum', interruptionFilter: 2 });

    expect(listBandAlerts(context)).toEqual(['call: Mum']);
  });

  test.each([
    { numbers: [MUM_NUMBER, '(202) 555-0143'], gapMs: 170_000, expected: ['call: Mum'] },
    { numbers: [MUM_NUMBER, MUM_NUMBER], gapMs: 190_000, expected: [] },
    { numbers: ['+12025550199', MUM_NUMBER], gapMs: 10_000, expected: [] },
    { numbers: ['', ''], gapMs: 10_000, expected: [] },
  ])('calls from $numbers, $gapMs ms apart, give $expected', async (row) => {
    context.services.callSettings.update({ allowRepeatCallers: true });
    await setCallState('ringing', row.numbers[0]);
    await setCallState('idle');
    await context.advanceClock(row.gapMs);

    await setCallState('ringing', row.numbers[1]);

    expect(listBandAlerts(context)).toEqual(row.expected);
  });
});

describe('missed calls', () => {
  test('a missed call alerts once although the dialer posts it again', async () => {
    await setCallState('ringing');
    await setCallState('idle');
    const when = context.nowMs;

    for (let postCount = 0; postCount < 2; postCount += 1) {
      postMissedCall(context, { when });
      await context.advanceClock(MINUTE_MS);
    }

    expect(listBandAlerts(context)).toEqual(['call: Mum', 'callEnded', 'Missed call: Mum']);
  });

  test('without notification access, the phone state reports the missed call', async () => {
    context.platform.permissions.setGranted('notificationAccess', false);

    await setCallState('ringing');
    await setCallState('idle');

    expect(listBandAlerts(context)).toEqual(['call: Mum', 'callEnded', 'Mum: Missed call']);
  });
});

describe('controls on the band', () => {
  test('rejecting ends a cellular call', async () => {
    await setCallState('ringing');

    await performBandInput('rejectCall');

    expect(context.platform.telephony.rejectedCallCount).toBe(1);
  });

  test("rejecting sends an internet call's decline intent", async () => {
    await postCall();

    await performBandInput('rejectCall');

    expect(context.platform.notificationListener.declinedCallKeys).toEqual([CALL_NOTIFICATION_KEY]);
  });

  test('the band shows a rejection that is not possible', async () => {
    await postCall({ hasDeclineIntent: false });

    await performBandInput('rejectCall');

    expect(listBandAlerts(context)).toContain("Couldn't reject the call: Use your phone instead.");
  });

  test('silencing sets the ringer to silent', async () => {
    await setCallState('ringing');

    await performBandInput('silenceCall');

    expect(context.platform.telephony.ringerMode).toBe('silent');
  });

  test.each([
    ['when the call ends', () => setCallState('idle')],
    ['after a kill', endCallsDuringDowntime],
  ])('the ringer mode is restored %s', async (_, endCall) => {
    context.platform.telephony.ringerMode = 'vibrate';
    await setCallState('ringing');
    await performBandInput('silenceCall');

    await endCall();

    expect(context.platform.telephony.ringerMode).toBe('vibrate');
  });
});

describe('a lost call ending', () => {
  test('is sent when the band returns after the queue has expired it', async () => {
    await setCallState('ringing');
    context.band.setInRange(false);
    await setCallState('idle');
    await context.advanceClock(20 * MINUTE_MS);

    context.band.setInRange(true);
    await context.advanceClock(MINUTE_MS);

    expect(listBandAlerts(context)).toEqual(['call: Mum', 'callEnded']);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'is sent after a kill at write %i and a clock set back',
    async (writeCount) => {
      const { clock, keyValueStorage, notificationListener } = context.platform;
      keyValueStorage.remainingWritesBeforeKill = writeCount;
      await postCall();
      clock.setSystemTime(context.nowMs - MINUTE_MS);
      await context.restartProcess();

      notificationListener.removeNotification(CALL_NOTIFICATION_KEY);
      await context.advanceClock(1_000);

      expect(context.band.state.ringingCall).toBeNull();
    },
  );

  test('is sent after the record of the call was damaged', async () => {
    await setCallState('ringing');
    const calls = context.platform.keyValueStorage.stores.get('active-calls');
    for (const key of calls.keys()) calls.set(key, '{');

    await endCallsDuringDowntime();

    expect(listBandAlerts(context)).toEqual(['call: Mum', 'callEnded']);
  });
});
