import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/scheduler/durations';
import { BandStateWorkload } from './band-state-workload';
import { CallWorkload } from './call-workload';
import { DeliveryOracle } from './delivery-oracle';
import { FaultInjector } from './fault-injector';
import { NotificationWorkload } from './notification-workload';
import { ReminderWorkload } from './reminder-workload';
import { ResourceMonitor } from './resource-monitor';
import { SoakPhone } from './soak-phone';

// It ends between two full minutes, when no alarm pulse can be holding a wake lock.
const IDLE_PHASE_MS = DAY_MS + HOUR_MS + 40 * SECOND_MS;

/** Runs `plan` against one band, then one more day without faults. Returns the report. */
export async function soakTarget(target, plan, seed) {
  const phone = new SoakPhone(target, plan, seed);
  const { clock, report } = phone;
  const endWallClockMs = phone.wallClockMs + phone.durationMs + IDLE_PHASE_MS;
  const oracle = new DeliveryOracle(phone);
  await phone.installApp();
  await clock.advanceTime(5 * SECOND_MS);

  const resourceMonitor = new ResourceMonitor(phone);
  const faultInjector = new FaultInjector(phone, oracle);
  const notificationWorkload = new NotificationWorkload(phone, oracle);
  notificationWorkload.scheduleNotifications();
  new CallWorkload(phone, oracle, faultInjector).scheduleCalls(notificationWorkload);
  new ReminderWorkload(phone, oracle, faultInjector).scheduleReminders();
  new BandStateWorkload(phone).scheduleEdits();
  faultInjector.scheduleFaults();

  // The last one-time reminder can bring a clock change up to two hours after the workload ends.
  await clock.advanceTime(phone.durationMs + 6 * HOUR_MS);
  await clock.advanceTime(endWallClockMs - phone.wallClockMs);
  oracle.settleExpectations(Infinity);
  resourceMonitor.checkIdleState();
  checkPlanFulfilled(plan, report);
  return report;
}

function checkPlanFulfilled(plan, report) {
  const minCounts = {
    'Notifications: all': plan.notificationCount,
    'Faults: link drops': plan.linkDropCount,
    'Faults: process kills': plan.killCount,
  };
  for (const [name, minCount] of Object.entries(minCounts)) {
    const count = report.getFigure(name);
    if (count < minCount) report.addViolation('Run is smaller than its plan', { name, count });
  }
}
