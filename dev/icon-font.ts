import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';

/** The Android build links this font natively; a browser must load it. */
export function loadIconFont(): Promise<void> {
  return loadAsync({ MaterialDesignIcons: iconFont });
}
