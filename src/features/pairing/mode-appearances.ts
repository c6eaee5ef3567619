import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import type { PairingMode } from './pairing-modes';

export const MODE_APPEARANCES: Record<PairingMode, { icon: IconName; tone: Tone }> = {
  shared: { icon: 'link-variant', tone: 'blue' },
  direct: { icon: 'key-outline', tone: 'primary' },
  relay: { icon: 'transit-connection-variant', tone: 'violet' },
};
