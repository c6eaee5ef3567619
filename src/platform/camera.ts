import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Saves a photo to the gallery and resolves with a URI that an Image can load. */
  capturePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: () => void;
}

/** Fills its parent. */
export type CameraPreviewComponent = ComponentType<CameraPreviewProps>;
