import type { AlertIconId } from '../../src/band/alert-icons';
import type { BandAlarm, BandReminder } from '../../src/band/band-adapter';
import type { UploadKind } from '../../src/band/upload/upload-types';
import type { VibrationPulse } from '../../src/band/vibration-pattern';
import type { Clock } from '../../src/platform/clock';

export interface ReceivedAlert {
  kind: 'notification' | 'call' | 'callEnded' | 'nativeReminder';
  title: string;
  body: string;
  /** The icon on the band's screen; `app` for a generic icon or the source app's own. */
  iconId: AlertIconId;
  /** Null in a protocol that has no ids. */
  notificationId: number | null;
  canReply: boolean;
  receivedAtMs: number;
}

export interface PlayedPulse {
  startedAtMs: number;
  onMs: number;
}

export interface InstalledFile {
  kind: UploadKind;
  bytes: Uint8Array;
}

type AlertFields = Partial<Omit<ReceivedAlert, 'receivedAtMs'>>;

/** What a band holds and shows, independent of its protocol. It outlives each link. */
export class BandState {
  /** Everything that the band was asked to show, oldest first. */
  readonly receivedAlerts: ReceivedAlert[] = [];
  /** Each pulse that the phone chose. A band's built-in vibration is not listed. */
  readonly playedPulses: PlayedPulse[] = [];
  /** Everything that a real band would have refused, such as a wrong write type. */
  readonly protocolViolations: string[] = [];
  /** A file is added only by its protocol's commit step. */
  readonly installedFiles: InstalledFile[] = [];
  /** How many commands have stored or deleted each kind of record, changed or not. */
  readonly writeCounts = { alarm: 0, reminder: 0, reply: 0, pattern: 0, setting: 0 };
  /** The band's notification list, oldest first. */
  listedAlerts: ReceivedAlert[] = [];
  ringingCall: ReceivedAlert | null = null;
  /** The phone's alarm that the band's own alarm screen shows. */
  ringingPhoneAlarm: { alarmId: number; label: string } | null = null;
  /** By slot index. A protocol with band-assigned ids uses id - 1 as the index. */
  readonly alarms = new Map<number, BandAlarm>();
  readonly reminders = new Map<number, BandReminder>();
  /** By pattern id, in a protocol that stores named patterns. Built-in ones are not listed. */
  readonly callPatterns = new Map<number, { name: string; pulses: VibrationPulse[] }>();
  callPatternId = 0;
  quickReplies: string[] = [];
  music: { track: string; artist: string; isPlaying: boolean } | null = null;
  volumePercent: number | null = null;
  isMusicScreenOpen = false;
  /** The offset that the phone last sent with the time. */
  utcOffsetMinutes: number | null = null;
  isFindBandActive = false;
  isFindPhoneActive = false;
  batteryPercent = 82;
  isCharging = false;
  rebootCount = 0;

  constructor(private readonly clock: Pick<Clock, 'getNowMs'>) {}

  showAlert(fields: AlertFields): void {
    const MAX_LISTED_ALERTS = 10;
    this.listedAlerts = [...this.listedAlerts, this.recordAlert(fields)].slice(-MAX_LISTED_ALERTS);
  }

  removeAlert(notificationId: number): void {
    this.listedAlerts = this.listedAlerts.filter(
      (alert) => alert.notificationId !== notificationId,
    );
  }

  startCall(callerName: string): void {
    this.ringingCall = this.recordAlert({ kind: 'call', title: callerName, iconId: 'phone' });
  }

  endCall(): void {
    if (this.ringingCall) this.recordAlert({ kind: 'callEnded' });
    this.ringingCall = null;
  }

  playPulses(pulses: readonly VibrationPulse[]): void {
    let startedAtMs = this.clock.getNowMs();
    for (const { onMs, offMs } of pulses) {
      this.playedPulses.push({ startedAtMs, onMs });
      startedAtMs += onMs + offMs;
    }
  }

  private recordAlert(fields: AlertFields): ReceivedAlert {
    const alert: ReceivedAlert = {
      kind: 'notification',
      title: '',
      body: '',
      iconId: 'app',
      notificationId: null,
      canReply: false,
      receivedAtMs: this.clock.getNowMs(),
      ...fields,
    };
    this.receivedAlerts.push(alert);
    return alert;
  }
}
