import type { UploadKind } from '../../band/upload/upload-types';
import type { Formatters } from '../../i18n/formatters';
import type { Translate } from '../../i18n/localization';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { UploadStore } from './upload-store';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export interface TextContext {
  t: Translate;
  formatters: Formatters;
}

/** `Watchface, version 1.2`. */
export function describeFile(kind: UploadKind, version: string | null, t: Translate): string {
  const kindName = t(`uploads.kind.${kind}.name`);
  return version === null ? kindName : t('uploads.kindAndVersion', { kind: kindName, version });
}

/** `412 KB` or `1.5 MB`. */
export function describeSize(sizeBytes: number, { t, formatters }: TextContext): string {
  if (sizeBytes < MEGABYTE) {
    return t('uploads.size.kilobytes', { value: Math.ceil(sizeBytes / KILOBYTE) });
  }
  const value = formatters.formatNumber(sizeBytes / MEGABYTE, 1);
  return t('uploads.size.megabytes', { value });
}

/** The state of an `uploading` job. `percent` is null in a phase with no measurable progress. */
export function describeProgress(
  { job, attempt }: Pick<UploadStore, 'job' | 'attempt'>,
  context: TextContext,
): { percent: number | null; status: string } {
  const { t } = context;
  if (!attempt) return { percent: null, status: t('uploads.progress.restarting') };
  if (job?.isCommitted) return { percent: 100, status: t('uploads.progress.finishing') };
  const { percent, remainingMs } = attempt.progress;
  if (attempt.isCancelled) return { percent, status: t('uploads.progress.cancelling') };
  return { percent, status: describeTimeLeft(remainingMs, context) };
}

function describeTimeLeft(remainingMs: number | null, context: TextContext): string {
  const { t, formatters } = context;
  if (remainingMs === null) return t('uploads.progress.starting');
  const duration =
    remainingMs < MINUTE_MS
      ? formatters.formatDuration(Math.max(remainingMs, SECOND_MS))
      : formatters.formatMinutes(remainingMs);
  return t('uploads.progress.timeLeft', { duration });
}
