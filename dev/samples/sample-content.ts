import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { createElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { IconName } from '../../src/ui/icon';
import { SIMULATED_AUTH_KEY_HEX } from '../band-simulator/simulated-models';
import type { FakePlatform } from '../fake-platform/create-fake-platform';
import { SAMPLE_APP_DEFINITIONS } from './sample-apps';
import { SAMPLE_PHOTO_URI } from './sample-photo';

const ICON_SIZE = 120;

function drawLauncherIcon(icon: IconName, color: string): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: ICON_SIZE,
    height: ICON_SIZE,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Canvas has no 2d context');
  context.fillStyle = color;
  context.fillRect(0, 0, ICON_SIZE, ICON_SIZE);
  context.fillStyle = '#FFFFFF';
  context.font = `${ICON_SIZE * 0.56}px MaterialDesignIcons`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(String.fromCodePoint(glyphMap[icon]), ICON_SIZE / 2, ICON_SIZE / 2);
  return canvas.toDataURL();
}

/** Gives the simulated phone app icons, a camera picture, and the band's key on its clipboard. */
export function addSampleContent(platform: FakePlatform): void {
  platform.clipboard.text = SIMULATED_AUTH_KEY_HEX;
  platform.camera.photoUri = SAMPLE_PHOTO_URI;
  platform.camera.previewElement = createElement(Image, {
    source: { uri: SAMPLE_PHOTO_URI },
    style: StyleSheet.absoluteFill,
  });
  for (const { app, icon, color } of Object.values(SAMPLE_APP_DEFINITIONS)) {
    platform.installedApps.packageIds.add(app.packageId);
    platform.installedApps.iconUris.set(app.packageId, drawLauncherIcon(icon, color));
  }
}
