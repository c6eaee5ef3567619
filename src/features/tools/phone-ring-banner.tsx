import { observer } from 'mobx-react-lite';

import { RingingBanner } from '../../ui/ringing-banner';
import type { PhoneRingStore } from './phone-ring-store';

/** Renders nothing for a wake-up or a nap, which have their own banner. */
export const PhoneRingBanner = observer(function PhoneRingBanner(props: {
  phoneRingStore: PhoneRingStore;
}) {
  const { phoneRingStore } = props;
  const ring = phoneRingStore.activeRing;
  if (!ring || ring.reason === 'wakeUp' || ring.reason === 'nap') return null;
  const dismissRing = () => phoneRingStore.dismissRing(ring.reason);

  return (
    <RingingBanner
      icon="cellphone-sound"
      title={ring.title}
      message={ring.body}
      onStop={dismissRing}
    />
  );
});
