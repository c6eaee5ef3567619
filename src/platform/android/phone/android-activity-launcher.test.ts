import { AndroidActivityLauncher } from './android-activity-launcher';

function createContext() {
  const launcherModule = { openOwnUri: jest.fn(), startAction: jest.fn(() => true) };
  const phoneStatus = { isLocked: () => true };
  const launcher = new AndroidActivityLauncher({
    launcherModule,
    phoneStatus,
    scheme: 'smartband',
  });
  return { launcher, launcherModule };
}

test("openRoute opens the route through the app's scheme", () => {
  const { launcher, launcherModule } = createContext();

  launcher.openRoute('/selfie');

  expect(launcherModule.openOwnUri).toHaveBeenCalledWith('smartband:///selfie');
});

test('the assistant starts in secure mode on a locked phone', () => {
  const { launcher, launcherModule } = createContext();

  launcher.startVoiceAssistant();

  expect(launcherModule.startAction.mock.calls).toEqual([
    [
      'android.speech.action.VOICE_SEARCH_HANDS_FREE',
      { 'android.speech.extras.EXTRA_SECURE': true },
    ],
  ]);
});

test('the voice command action is used on a phone without hands-free search', () => {
  const { launcher, launcherModule } = createContext();
  launcherModule.startAction.mockReturnValueOnce(false);

  launcher.startVoiceAssistant();

  expect(launcherModule.startAction.mock.lastCall[0]).toBe('android.intent.action.VOICE_COMMAND');
});
