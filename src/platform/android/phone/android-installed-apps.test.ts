import { AndroidInstalledApps } from './android-installed-apps';

function createContext() {
  const nativeModule = { saveAppIcon: jest.fn(async () => 'file:///icon.png'), openApp: jest.fn() };
  const intentLauncher = { startActivityAsync: jest.fn() };
  const installedApps = new AndroidInstalledApps(nativeModule, intentLauncher, {});
  return { installedApps, nativeModule, intentLauncher };
}

test('concurrent requests for one icon write its file once', async () => {
  const { installedApps, nativeModule } = createContext();

  await Promise.all([
    installedApps.getAppIconUri('com.example'),
    installedApps.getAppIconUri('com.example'),
  ]);

  expect(nativeModule.saveAppIcon).toHaveBeenCalledTimes(1);
});

test('openApp opens App info for an app that cannot be launched', async () => {
  const { installedApps, nativeModule, intentLauncher } = createContext();
  nativeModule.openApp.mockResolvedValue(false);

  await installedApps.openApp('com.example');

  expect(intentLauncher.startActivityAsync).toHaveBeenCalledWith(
    'android.settings.APPLICATION_DETAILS_SETTINGS',
    { data: 'package:com.example' },
  );
});
