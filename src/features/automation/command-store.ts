import { action, makeObservable, observableRef } from 'mobx';

import { getUtf8Length } from '../../band/text-truncation';
import { MINUTE_MS } from '../../scheduler/durations';
import type { AutomationStore } from './automation-store';
import { type CommandName, normalizeExtras, parseCommand } from './command';
import { type CommandTargets, executeCommand, type ExecutionStatus } from './execute-command';

const MAX_COMMAND_BYTE_COUNT = 4_096;
const MAX_COMMANDS_PER_MINUTE = 60;

interface CommandResult {
  status: ExecutionStatus | 'oversized' | 'wrongToken' | 'rateLimited' | 'invalidExtra';
  commandName?: CommandName;
  /** For `invalidExtra`. It comes from the schema, never from the sender. */
  extraName?: string;
}

/** Checks and runs the commands of automation apps. Any app on the phone can send one. */
export class CommandStore {
  /** Held in memory, so that a sender without the token cannot cause a storage write. */
  lastResult: (CommandResult & { receivedAtMs: number }) | null = null;
  private admissionTimesMs: number[] = [];

  constructor(
    private readonly automationStore: AutomationStore,
    private readonly targets: CommandTargets,
  ) {
    makeObservable(this, { lastResult: observableRef, handleCommand: action });
  }

  handleCommand(rawExtras: Record<string, string>): void {
    // A broadcast can still be in the native queue when the receiver is disabled.
    if (!this.automationStore.settings.get().areCommandsEnabled) return;
    const receivedAtMs = this.targets.platform.clock.getNowMs();
    this.lastResult = { ...this.processCommand(rawExtras, receivedAtMs), receivedAtMs };
  }

  private processCommand(rawExtras: Record<string, string>, nowMs: number): CommandResult {
    const byteCount = getUtf8Length(Object.entries(rawExtras).flat().join(''));
    if (byteCount > MAX_COMMAND_BYTE_COUNT) return { status: 'oversized' };
    const extras = normalizeExtras(rawExtras);
    // The token is checked first, so that another app cannot exhaust the owner's rate limit.
    if (!this.automationStore.isTokenValid(extras.token ?? '')) return { status: 'wrongToken' };
    if (!this.admitCommand(nowMs)) return { status: 'rateLimited' };

    const { data: command, error } = parseCommand(extras);
    if (error) return { status: 'invalidExtra', extraName: error.issues[0]?.path.join('.') };
    return { status: executeCommand(command, this.targets), commandName: command.command };
  }

  /** Counts a command against the rate limit. Returns false if the limit has been reached. */
  private admitCommand(nowMs: number): boolean {
    this.admissionTimesMs = this.admissionTimesMs.filter(
      (timeMs) => timeMs <= nowMs && nowMs - timeMs < MINUTE_MS,
    );
    if (this.admissionTimesMs.length >= MAX_COMMANDS_PER_MINUTE) return false;
    this.admissionTimesMs.push(nowMs);
    return true;
  }
}
