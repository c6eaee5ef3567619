import type * as Camera from 'expo-camera';
import type { Asset } from 'expo-media-library';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewComponent, CameraPreviewProps } from '../../camera';

export function createCameraPreview(
  CameraView: typeof Camera.CameraView,
  galleryAssets: Pick<typeof Asset, 'create'>,
): CameraPreviewComponent {
  return function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
    const cameraRef = useRef<Camera.CameraView>(null);

    useImperativeHandle(ref, () => ({
      async capturePhoto() {
        if (!cameraRef.current) throw new Error('capturePhoto requires a mounted CameraView');
        const { uri } = await cameraRef.current.takePictureAsync();
        // Adding an app's own photo to MediaStore needs no permission to read the gallery.
        await galleryAssets.create(uri);
        return uri;
      },
    }));

    return (
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing={facing}
        onCameraReady={onReady}
        onMountError={onError}
      />
    );
  };
}
