import { createContext, use } from 'react';

import type { Haptics } from '../platform/haptics';

export const HapticsContext = createContext<Haptics | null>(null);

export function useHaptics(): Haptics {
  const haptics = use(HapticsContext);
  if (!haptics) throw new Error('useHaptics requires a HapticsContext provider');
  return haptics;
}
