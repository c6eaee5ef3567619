import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import type { InstalledApps } from '../platform/installed-apps';
import type { IconName } from './icon';
import { BADGE_SIZE, IconBadge } from './icon-badge';
import { RADII } from './theme';

interface AppIconProps {
  installedApps: Pick<InstalledApps, 'getAppIconUri'>;
  packageId: string;
  size?: number;
  /** Shown while the icon loads, and for an app that has none. */
  fallbackIcon?: IconName;
}

/** An app's launcher icon. */
export function AppIcon(props: AppIconProps) {
  const { installedApps, packageId, size = BADGE_SIZE, fallbackIcon = 'apps' } = props;
  const [icon, setIcon] = useState<{ packageId: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    const storeUri = (uri: string | null) => {
      if (isCurrent) setIcon({ packageId, uri });
    };
    installedApps.getAppIconUri(packageId).then(storeUri, () => storeUri(null));
    return () => {
      isCurrent = false;
    };
  }, [installedApps, packageId]);

  // A recycled list row still holds the icon of its previous app.
  if (icon?.packageId !== packageId || icon.uri === null) {
    return <IconBadge icon={fallbackIcon} tone="neutral" size={size} />;
  }
  return (
    <Image
      aria-hidden
      source={{ uri: icon.uri }}
      fadeDuration={0}
      onError={() => setIcon({ packageId, uri: null })}
      style={{ width: size, height: size, borderRadius: (RADII.badge * size) / BADGE_SIZE }}
    />
  );
}
