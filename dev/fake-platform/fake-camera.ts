import { type ReactNode, useEffect, useImperativeHandle } from 'react';

import type { CameraPreviewComponent, CameraPreviewProps } from '../../src/platform/camera';

export class FakeCamera {
  savedPhotoCount = 0;
  isAvailable = true;
  isStorageFull = false;
  /** What the preview shows. */
  previewElement: ReactNode = null;
  photoUri = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';

  async capturePhoto(): Promise<string> {
    if (this.isStorageFull) throw new Error('Photo was not saved: isStorageFull=true');
    this.savedPhotoCount += 1;
    return this.photoUri;
  }
}

export function createFakeCameraPreview(camera: FakeCamera): CameraPreviewComponent {
  return function FakeCameraPreview({ ref, onReady, onError }: CameraPreviewProps) {
    useImperativeHandle(ref, () => camera);
    useEffect(() => (camera.isAvailable ? onReady() : onError()), [onReady, onError]);
    return camera.previewElement;
  };
}
