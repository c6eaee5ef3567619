import { reaction } from 'mobx';

import { AntiLossMonitor } from '../features/tools/anti-loss-monitor';
import { BandBatteryMonitor } from '../features/tools/band-battery-monitor';
import { CountdownStore } from '../features/tools/countdown-store';
import { FindBandStore } from '../features/tools/find-band-store';
import { FindPhoneStore } from '../features/tools/find-phone-store';
import { PhoneBatteryMonitor } from '../features/tools/phone-battery-monitor';
import { TimerStore } from '../features/tools/timer-store';
import { TOOL_SETTINGS } from '../features/tools/tool-settings';
import type { CoreServices } from './core-services';
import type { ScheduleServices } from './schedule-services';
import type { UploadServices } from './upload-services';

export type ToolServices = ReturnType<typeof createToolServices>;

export function createToolServices(services: CoreServices & ScheduleServices & UploadServices) {
  const { database, reconciler, uploadStore } = services;
  const toolSettings = database.openValue(TOOL_SETTINGS);
  const options = { ...services, toolSettings };
  const phoneBatteryMonitor = new PhoneBatteryMonitor(options);
  const bandBatteryMonitor = new BandBatteryMonitor(options);
  const antiLossMonitor = new AntiLossMonitor(options);
  const timerStore = new TimerStore(options);
  const countdownStore = new CountdownStore(options);
  const findPhoneStore = new FindPhoneStore(options);
  const findBandStore = new FindBandStore(options);

  // An upload reserves the link, which would delay the stop command until the upload ends.
  reaction(
    () => uploadStore.attempt,
    (attempt) => {
      if (attempt) findBandStore.stopFindBand();
    },
  );
  reconciler.addStep('phone-battery', () => phoneBatteryMonitor.checkBattery());
  reconciler.addStep('band-battery', () => bandBatteryMonitor.pollBattery());
  reconciler.addStep('anti-loss', () => antiLossMonitor.reconcileMonitor());
  reconciler.addStep('timer', () => timerStore.reconcileTimer());
  services.timeAdjustments.subscribe((offsetMs) => {
    timerStore.shiftTimer(offsetMs);
    countdownStore.shiftCountdown(offsetMs);
  });

  return {
    toolSettings,
    timerStore,
    countdownStore,
    findPhoneStore,
    findBandStore,
    lowBandBatteryEvents: bandBatteryMonitor.lowBatteryEvents,
  };
}
