import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';

import { createCameraPreview } from './create-camera-preview';

function FakeCameraView({ ref }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: 'file:///photo.jpg' }),
  }));
  return null;
}

function capturePhoto(galleryAssets) {
  const CameraPreview = createCameraPreview(FakeCameraView, galleryAssets);
  const cameraRef = createRef();
  render(<CameraPreview ref={cameraRef} facing="front" />);
  return cameraRef.current.capturePhoto();
}

test('capturePhoto saves the photo to the gallery', async () => {
  const create = jest.fn();

  await capturePhoto({ create });

  expect(create).toHaveBeenCalledWith('file:///photo.jpg');
});

test('capturePhoto rejects when the gallery refuses the photo', async () => {
  const create = jest.fn().mockRejectedValue(new Error('Storage is full'));

  await expect(capturePhoto({ create })).rejects.toThrow('Storage is full');
});
