import type { ForegroundNotice, ForegroundService } from '../../src/platform/foreground-service';

export class FakeForegroundService implements ForegroundService {
  /** Null while the service is stopped. */
  notice: ForegroundNotice | null = null;

  async showNotice(notice: ForegroundNotice): Promise<boolean> {
    this.notice = notice;
    return true;
  }

  async stopService(): Promise<void> {
    this.notice = null;
  }
}
