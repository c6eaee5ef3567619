import type { BadgeAppearance } from '../../ui/icon-badge';
import type { PairingMode } from './pairing-modes';

export const MODE_APPEARANCES: Record<PairingMode, BadgeAppearance> = {
  shared: { icon: 'link-variant', tone: 'blue' },
  direct: { icon: 'key-outline', tone: 'primary' },
  relay: { icon: 'transit-connection-variant', tone: 'violet' },
};
