import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';

/** The Android build links this font natively; a browser must load it. */
export async function loadIconFont(): Promise<void> {
  await loadAsync({ MaterialDesignIcons: iconFont });
  // The sample app icons are drawn on a canvas, which does not wait for a font.
  await document.fonts.load('1em MaterialDesignIcons');
}
