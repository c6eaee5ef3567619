import 'expo-router/testing-library';

import { Dimensions } from 'react-native';

// React Native's mock reports a fontScale of 2, which would select the large text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Reanimated's own mock lacks these exports.
Object.assign(jest.requireMock('react-native-reanimated'), {
  LayoutAnimationConfig: ({ children }) => children,
  useAnimatedRef: () => jest.fn(),
  useReducedMotion: () => false,
  useComposedEventHandler: () => jest.fn(),
});

// The drawer library reads a deprecated React Native export when it is loaded.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager')) printWarning(message, ...details);
};
