import { bindAction } from '../../../dev/samples/sample-bindings';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';

const SELFIE = { type: 'selfie', facing: 'front', delaySeconds: 3 };
const BROADCAST = { type: 'broadcast', name: '', intentAction: 'a.B', packageId: '', extras: '' };

let context;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
});

async function runAction(action) {
  const result = await context.services.actionRunner.runAction(action);
  await context.advanceClock(5_000);
  return result;
}

function addManualProfile() {
  const { profileStore } = context.services;
  profileStore.saveProfile({
    ...profileStore.createDraft(),
    id: 'gym',
    name: 'Gym',
    isEnabled: false,
  });
}

function openCameraScreen() {
  context.platform.activityLauncher.isForeground = true;
  context.services.selfieStore.attachCamera(context.platform.camera);
}

test.each([
  { type: 'nextTrack', expected: 'next' },
  { type: 'previousTrack', expected: 'previous' },
  { type: 'playPause', expected: 'playPause' },
])('$type sends the media key $expected', async ({ type, expected }) => {
  await runAction({ type });

  expect(context.platform.mediaControl.sentKeys).toEqual([expected]);
});

test('a broadcast carries its package, and extras in either notation', async () => {
  const extras = ' state = on \r\n\r\nlink:https://a.example/?b=c';

  await runAction({ ...BROADCAST, packageId: 'com.example.app', extras });

  expect(context.platform.broadcasts.sentBroadcasts).toEqual([
    {
      action: 'a.B',
      packageId: 'com.example.app',
      dataUri: null,
      extras: { state: 'on', link: 'https://a.example/?b=c' },
    },
  ]);
});

test('a broadcast that Android refuses is reported as failed', async () => {
  context.platform.broadcasts.sendBroadcast = () => {
    throw new Error('SecurityException');
  };

  expect(await runAction(BROADCAST)).toMatchObject({ failureCause: 'unavailable' });
});

test('a Tasker task sends the intent of the external-access API', async () => {
  await runAction({ type: 'taskerTask', taskName: 'Good night' });

  expect(context.platform.broadcasts.sentBroadcasts).toEqual([
    {
      action: 'net.dinglisch.android.tasker.ACTION_TASK',
      packageId: 'net.dinglisch.android.taskerm',
      dataUri: expect.stringMatching(/^id:.+/),
      extras: { version_number: '1.1', task_name: 'Good night' },
    },
  ]);
});

test('a Tasker task fails without the permission to run tasks', async () => {
  context.platform.permissions.setGranted('tasker', false);

  const result = await runAction({ type: 'taskerTask', taskName: 'Good night' });

  expect(result).toMatchObject({ failureCause: 'permission' });
});

test.each([
  { isAssociated: true, hasOverlay: false, expected: 1 },
  { isAssociated: false, hasOverlay: true, expected: 1 },
  { isAssociated: false, hasOverlay: false, expected: 0 },
])(
  'the assistant starts $expected times with isAssociated=$isAssociated, hasOverlay=$hasOverlay',
  async ({ isAssociated, hasOverlay, expected }) => {
    context.platform.activityLauncher.isAssociated = isAssociated;
    context.platform.permissions.setGranted('overlay', hasOverlay);

    await runAction({ type: 'voiceAssistant' });

    expect(context.platform.activityLauncher.voiceAssistantStartCount).toBe(expected);
  },
);

test('the band says so when the phone has no assistant', async () => {
  context.platform.activityLauncher.hasVoiceAssistant = false;

  await runAction({ type: 'voiceAssistant' });

  expect(listBandAlerts(context)).toEqual(['Failed: No voice assistant is set up']);
});

test('a selfie opens nothing on a locked phone, and the band says why', async () => {
  await runAction(SELFIE);

  expect(context.platform.activityLauncher.openedRoutePaths).toEqual([]);
  expect(listBandAlerts(context)).toEqual(['Failed: The phone was locked']);
});

test('a selfie without the camera permission fails', async () => {
  context.platform.phoneStatus.setInUse(true);
  context.platform.permissions.setGranted('camera', false);

  expect(await runAction(SELFIE)).toMatchObject({ failureCause: 'permission' });
});

test('a selfie request expires if the camera screen does not open', async () => {
  context.platform.phoneStatus.setInUse(true);
  await runAction(SELFIE);
  await context.advanceClock(10_000);

  openCameraScreen();
  await context.advanceClock(10_000);

  expect(context.platform.camera.savedPhotoCount).toBe(0);
});

test('no photo is taken if the app leaves the foreground during the countdown', async () => {
  openCameraScreen();
  context.services.selfieStore.startCountdown();

  context.platform.activityLauncher.isForeground = false;
  await context.advanceClock(10_000);

  expect(context.platform.camera.savedPhotoCount).toBe(0);
});

test('a selfie binding requires the camera and overlay permissions', () => {
  bindAction(context, 'musicNext', SELFIE);

  expect(context.services.actionPermissionsStore.requiredPermissions).toEqual([
    'camera',
    'overlay',
  ]);
});

test('a companion association removes overlay from the required permissions', async () => {
  const { actionPermissionsStore } = context.services;
  bindAction(context, 'musicNext', SELFIE);

  await actionPermissionsStore.requestAssociation(context.band.address);

  expect(actionPermissionsStore.requiredPermissions).toEqual(['camera']);
});

test('findPhone starts the ring', async () => {
  await runAction({ type: 'findPhone' });

  expect(context.services.findPhoneStore.isActive).toBe(true);
});

test('a second findPhone stops the ring', async () => {
  await runAction({ type: 'findPhone' });

  await runAction({ type: 'findPhone' });

  expect(context.services.findPhoneStore.isActive).toBe(false);
});

test('switchProfile selects its profile', async () => {
  addManualProfile();

  await runAction({ type: 'switchProfile', profileId: 'gym' });

  expect(context.services.profileStore.activeProfile.name).toBe('Gym');
});

test('a second switchProfile returns to automatic selection', async () => {
  addManualProfile();
  await runAction({ type: 'switchProfile', profileId: 'gym' });

  await runAction({ type: 'switchProfile', profileId: 'gym' });

  expect(context.services.profileStore.manualOverride).toBeNull();
});

test('switchProfile fails for a deleted profile', async () => {
  await runAction({ type: 'switchProfile', profileId: 'gym' });

  expect(listBandAlerts(context)).toEqual(['Failed: Profile was deleted']);
});

test('pauseAlerts starts a pause of its length', async () => {
  const startMs = context.nowMs;

  await runAction({ type: 'pauseAlerts', pauseMinutes: 30 });

  expect(context.services.pauseStore.pausedUntilMs).toBe(startMs + 1_800_000);
});

test('a second pauseAlerts ends the pause', async () => {
  await runAction({ type: 'pauseAlerts', pauseMinutes: 30 });

  await runAction({ type: 'pauseAlerts', pauseMinutes: 30 });

  expect(context.services.pauseStore.isPaused).toBe(false);
});

test('startCountdown starts a countdown of its length', async () => {
  const startMs = context.nowMs;

  await runAction({ type: 'startCountdown', countdownMinutes: 4 });

  expect(context.services.countdownStore.endsAtMs).toBe(startMs + 240_000);
});

test('resendAlert repeats the last message, not a later action result', async () => {
  postSampleMessage(context);
  await context.advanceClock(5_000);
  const [message] = listBandAlerts(context);
  await runAction({ type: 'startCountdown', countdownMinutes: 4 });

  await runAction({ type: 'resendAlert' });

  expect(listBandAlerts(context)).toEqual([message, 'Countdown: 4 min: ', message]);
});

test('resendAlert fails before any alert was delivered', async () => {
  await runAction({ type: 'resendAlert' });

  expect(listBandAlerts(context)).toEqual(['Failed: No recent alert']);
});
