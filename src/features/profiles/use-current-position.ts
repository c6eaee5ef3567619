import { useEffect, useEffectEvent, useState } from 'react';

import type { Coordinates, Geolocation } from '../../platform/geolocation';
import type { PermissionsStore } from '../permissions/permissions-store';

interface CurrentPositionOptions {
  geolocation: Geolocation;
  permissionsStore: PermissionsStore;
  /** Sees the component's latest values, which can change while the position is being found. */
  onPosition: (position: Coordinates) => void;
}

/** `requestPosition` asks for the location permission if it is missing. */
export function useCurrentPosition(options: CurrentPositionOptions) {
  const { geolocation, permissionsStore } = options;
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [status, setStatus] = useState<'idle' | 'locating' | 'unavailable'>('idle');
  const reportPosition = useEffectEvent(options.onPosition);

  useEffect(() => {
    if (position) reportPosition(position);
  }, [position]);

  const requestPosition = async () => {
    if (!(await permissionsStore.requestPermission('location'))) return;
    setStatus('locating');
    const currentPosition = await geolocation.getCurrentPosition();
    setPosition(currentPosition && { ...currentPosition });
    setStatus(currentPosition ? 'idle' : 'unavailable');
  };

  return { position, status, requestPosition };
}
