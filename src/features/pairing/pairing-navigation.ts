import { useRouter } from 'expo-router';

import type { PairingMode } from './pairing-modes';
import type { PairingStore } from './pairing-store';

/** Returns a function that opens Home and removes the setup screens from the back stack. */
export function useFinishSetup(): () => void {
  const router = useRouter();
  return () => {
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
  };
}

/** Returns a function that starts an attempt with the selected band and shows its progress. */
export function useStartPairing(pairingStore: PairingStore): (mode: PairingMode) => void {
  const router = useRouter();
  return (mode) => {
    void pairingStore.pairCandidate(mode);
    router.navigate('/pair/connect');
  };
}
