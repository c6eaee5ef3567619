export interface ForegroundNotice {
  channelName: string;
  title: string;
  body: string;
  /** From 0 to 100, or null for no progress bar. */
  progressPercent: number | null;
}

export interface ForegroundService {
  /** Starts the service or updates its notification. Resolves false if Android refuses the start. */
  showNotice(notice: ForegroundNotice): Promise<boolean>;
  stopService(): Promise<void>;
}
