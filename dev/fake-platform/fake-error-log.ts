import type { ErrorLog } from '../../src/platform/error-log';

export class FakeErrorLog implements ErrorLog {
  readonly entries: { operationName: string; error: unknown }[] = [];

  logError(operationName: string, error: unknown): void {
    this.entries.push({ operationName, error });
  }
}
