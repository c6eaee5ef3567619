import { ExpectedDisconnection } from '../features/uploads/expected-disconnection';
import { UploadStore } from '../features/uploads/upload-store';
import type { CoreServices } from './core-services';

export type UploadServices = ReturnType<typeof createUploadServices>;

export function createUploadServices({ scheduler, platform, bandConnection }: CoreServices) {
  const disconnection = new ExpectedDisconnection(scheduler, platform.clock, bandConnection);
  return { uploadStore: new UploadStore(disconnection) };
}
