import {
  CALL_NOTIFICATION_KEY,
  postCallNotification,
  SAMPLE_DIALER,
} from '../../dev/samples/sample-calls';
import { VIBRATION_PRESETS } from '../../src/band/vibration-pattern';
import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';
import { RECOVERY_TIMEOUT_MS } from './classify-delivery';
import { BURST_SIZE } from './notification-workload';

// The call's own link operations, and those of the icon block that is already being written.
const MAX_CALL_LATENCY_MS = 500;
const STOP_TIMEOUT_MS = SECOND_MS;
// Every request that was pending during a fault has timed out by then.
const LINK_SETTLING_MS = MINUTE_MS;

/** Makes cellular and internet calls, and checks when the band starts and stops ringing. */
export class CallWorkload {
  latestCall = null;

  constructor(phone, oracle, faultInjector) {
    this.phone = phone;
    this.oracle = oracle;
    this.faultInjector = faultInjector;
  }

  get isRinging() {
    return this.latestCall?.endedAtMs === null;
  }

  scheduleCalls(notificationWorkload) {
    const { phone, oracle } = this;
    const { callCount, burstCount } = phone.plan;
    this.setVoipVibration();
    phone.runAtRandomTimes(callCount, () => this.startRandomCall());
    phone.runAtRandomTimes(burstCount, () =>
      this.runWhenHealthy(() => {
        notificationWorkload.postBurst();
        const delayMs = phone.random.getInteger(1, BURST_SIZE);
        phone.runAfter(delayMs, () => this.startCall({ condition: 'in a burst' }));
      }),
    );
    phone.runAtRandomTimes(burstCount, () =>
      this.runWhenHealthy(() => {
        notificationWorkload.postMegabyteBody();
        this.startCall({ condition: 'after a 1 MB body' });
      }),
    );
    oracle.deliveries.subscribe(({ expectation, receipt }) => {
      if (expectation.category === 'Calls') this.checkRingStart(expectation, receipt);
    });
    phone.runEvery(MINUTE_MS, () => this.checkRingStop());
  }

  runWhenHealthy(callback) {
    if (!this.isRinging && this.phone.getFaultFreeMs() > RECOVERY_TIMEOUT_MS) callback();
    else this.phone.runAfter(MINUTE_MS, () => this.runWhenHealthy(callback));
  }

  startRandomCall() {
    const { phone, faultInjector } = this;
    const { random } = phone;
    if (random.getBoolean(0.15)) faultInjector.injectRandomFault();
    if (random.getBoolean(0.15)) phone.runAfter(SECOND_MS, () => faultInjector.injectRandomFault());
    this.startCall({ condition: 'otherwise', isCellular: random.getBoolean(0.5) });
  }

  /** With two vibrations in use, about half of the calls change the band's stored pattern. */
  setVoipVibration() {
    const { callSettings } = this.phone.services;
    const { voip } = callSettings.get();
    const style = { ...voip.style, vibration: VIBRATION_PRESETS.heartbeat };
    callSettings.update({ voip: { ...voip, style } });
  }

  startCall({ condition, isCellular = false }) {
    if (this.isRinging) return;
    const { phone, oracle } = this;
    const { contacts, notificationListener, permissions, telephony } = phone.platform;
    // In relay mode, the official app reports cellular calls by itself.
    const isAllowed = !(isCellular && phone.isRelay);
    const call = oracle.addExpectation({ category: 'Calls', isAllowed, condition });
    this.latestCall = call;
    phone.report.addCount('Calls: all');

    if (isCellular) {
      const phoneNumber = `+1202555${String(oracle.tokenCount % 10_000).padStart(4, '0')}`;
      contacts.addressBook = [{ displayName: call.token, phoneNumbers: [phoneNumber] }];
      telephony.setCallState('ringing', phoneNumber);
    }
    postCallNotification(phone.harness, { ...(isCellular && SAMPLE_DIALER), title: call.token });
    const canReadPhoneState = isCellular && phone.isAppRunning && permissions.isGranted('phone');
    call.isUnseen = !phone.isAppListening && !canReadPhoneState;
    const unsubscribe = phone.terminations.subscribe(() => (call.wasAppStopped = true));

    const maxDurationMs = phone.random.getBoolean(0.1) ? 200 : 40 * SECOND_MS;
    phone.runAfter(phone.random.getInteger(1, maxDurationMs), () => {
      unsubscribe();
      call.endedAtMs = phone.elapsedMs;
      this.linkAtCallEnd = phone.band.link;
      if (isCellular) telephony.setCallState('offhook');
      notificationListener.removeNotification(CALL_NOTIFICATION_KEY);
      if (isCellular) telephony.setCallState('idle');
      phone.runAfter(STOP_TIMEOUT_MS, () => this.checkRingStop());
    });
  }

  checkRingStart(call, { receivedAtMs }) {
    const { phone } = this;
    const { band, report } = phone;
    const latencyMs = receivedAtMs - call.createdAtMs;
    if (phone.getFaultFreeMs() > RECOVERY_TIMEOUT_MS) {
      report.checkLimit(
        `Maximum: call latency ${call.condition}, ms`,
        latencyMs,
        MAX_CALL_LATENCY_MS,
      );
    }
    if (call.endedAtMs === null) return;
    // An adapter cannot withdraw an alert that it has begun to write.
    const wasInFlight = !phone.isRelay && band.link === this.linkAtCallEnd;
    const timeoutMs =
      phone.getFaultFreeMs() > LINK_SETTLING_MS ? MAX_CALL_LATENCY_MS : 31 * SECOND_MS;
    if (wasInFlight && receivedAtMs - call.endedAtMs <= timeoutMs) {
      report.addCount('Exceptions: call ended while it was being written');
    } else {
      report.addViolation('Call started to ring after it had ended', call);
    }
  }

  checkRingStop() {
    const { phone, latestCall } = this;
    const { band, platform, report } = phone;
    if (!latestCall || this.isRinging) return;
    if (phone.elapsedMs - latestCall.endedAtMs < STOP_TIMEOUT_MS) return;
    if (phone.getFaultFreeMs() <= RECOVERY_TIMEOUT_MS) return;
    const isRelayRinging = platform.phoneNotifications.visibleNotifications.has('relay-call');
    if (!band.state.ringingCall && !isRelayRinging) return;
    report.addViolation('Call still rings after it has ended', latestCall);
    band.state.endCall();
  }
}
