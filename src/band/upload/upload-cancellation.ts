import { UploadError } from './upload-error';
import type { UploadControl } from './upload-types';

export function assertNotCancelled(control: UploadControl): void {
  if (control.isCancelled()) throw new UploadError('cancelled', 'Upload was cancelled');
}

/** The last cancellation check. The irreversible write must follow with no `await` in between. */
export function beginCommit(control: UploadControl): void {
  assertNotCancelled(control);
  control.onCommitStart();
}
