import type { Scenario } from './scenario';

/** The shutter is disabled until the camera is ready. */
const CAMERA_START_MS = 500;

function createShutterSteps(elapsedMs: number): Scenario['getSteps'] {
  return (t) => [
    { advanceMs: CAMERA_START_MS },
    { press: t('buttonActions.selfie.shutter') },
    { advanceMs: elapsedMs },
  ];
}

const route = '/selfie';

export const scenarios: Scenario[] = [
  { name: 'selfie-ready', route },
  { name: 'selfie-countdown', route, getSteps: createShutterSteps(1_000) },
  { name: 'selfie-saved', route, getSteps: createShutterSteps(3_000) },
  {
    name: 'selfie-not-saved',
    route,
    setUp: ({ platform }) => {
      platform.camera.isStorageFull = true;
    },
    getSteps: createShutterSteps(3_000),
  },
  {
    name: 'selfie-error',
    route,
    setUp: ({ platform }) => {
      platform.camera.isAvailable = false;
    },
  },
  {
    name: 'selfie-permission',
    route,
    setUp: ({ platform }) => platform.permissions.setGranted('camera', false),
  },
];
