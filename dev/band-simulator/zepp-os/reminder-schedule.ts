import type { BandReminder } from '../../../src/band/band-adapter';
import type { CancelTimer } from '../../../src/platform/clock';
import type { BandHardware } from '../band-firmware';

/** Fires native reminders from the band's own timers. A reminder stays in its slot afterwards. */
export class ReminderSchedule {
  private readonly timersBySlot = new Map<number, CancelTimer>();

  constructor(private readonly hardware: BandHardware) {}

  /** The band discards a reminder that is in the past. */
  storeReminder(reminder: BandReminder): void {
    this.deleteReminder(reminder.slotIndex);
    if (reminder.scheduledAt < this.hardware.getNowMs()) return;
    this.hardware.state.reminders.set(reminder.slotIndex, reminder);
    this.startTimer(reminder);
  }

  /** Returns false if the slot was empty. */
  deleteReminder(slotIndex: number): boolean {
    this.cancelTimer(slotIndex);
    return this.hardware.state.reminders.delete(slotIndex);
  }

  /** Call after the time is set. A reminder that the new time has skipped never fires. */
  restartTimers(): void {
    for (const slotIndex of [...this.timersBySlot.keys()]) {
      this.cancelTimer(slotIndex);
      const reminder = this.hardware.state.reminders.get(slotIndex);
      if (reminder && reminder.scheduledAt >= this.hardware.getNowMs()) this.startTimer(reminder);
    }
  }

  private startTimer(reminder: BandReminder): void {
    const { hardware } = this;
    const { slotIndex, scheduledAt, title } = reminder;
    const cancelTimer = hardware.startTimer(scheduledAt - hardware.getNowMs(), () => {
      this.timersBySlot.delete(slotIndex);
      // A test or the control panel may have edited BandState since the timer started.
      if (hardware.state.reminders.get(slotIndex) !== reminder) return;
      hardware.state.showAlert({ kind: 'nativeReminder', title, iconId: 'bell' });
    });
    this.timersBySlot.set(slotIndex, cancelTimer);
  }

  private cancelTimer(slotIndex: number): void {
    this.timersBySlot.get(slotIndex)?.();
    this.timersBySlot.delete(slotIndex);
  }
}
