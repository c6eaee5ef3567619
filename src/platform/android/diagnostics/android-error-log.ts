import type { ErrorLog } from '../../error-log';
import { filterIdentifier } from './filter-identifier';

/** Writes to logcat. A stack is omitted too, since it begins with the error's message. */
export class AndroidErrorLog implements ErrorLog {
  constructor(private readonly logger: { warn(line: string): void }) {}

  logError(operationName: string, error: unknown): void {
    const { name, code } = (error ?? {}) as { name?: unknown; code?: unknown };
    const errorName = filterIdentifier(name) ?? 'unknown';
    const errorCode = filterIdentifier(code) ?? 'none';
    this.logger.warn(
      `Operation failed: operationName=${operationName}, name=${errorName}, code=${errorCode}`,
    );
  }
}
