export interface ErrorLog {
  /**
   * Records a failure that no caller can handle. `operationName` is a constant. Implementations
   * omit the error's message, which a library may have filled with a URL or notification text.
   */
  logError(operationName: string, error: unknown): void;
}

/** Starts a task that nothing awaits, and logs its failure. */
export function runDetached(
  errorLog: ErrorLog,
  operationName: string,
  task: Promise<unknown>,
): void {
  task.catch((error: unknown) => errorLog.logError(operationName, error));
}
