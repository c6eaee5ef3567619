import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../ui/status-pill';
import type { Tone } from '../../ui/theme';
import type { ConnectionStatus } from './connection-status';

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  unpaired: 'neutral',
  connected: 'primary',
  relay: 'primary',
  connecting: 'blue',
  authenticating: 'blue',
  disconnected: 'neutral',
  outOfRange: 'amber',
  bluetoothOff: 'amber',
  needsAttention: 'red',
};

export function ConnectionPill({ status }: { status: ConnectionStatus }) {
  const { t } = useTranslation();
  return <StatusPill hasDot label={t(`home.status.${status}`)} tone={STATUS_TONES[status]} />;
}
