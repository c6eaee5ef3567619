import { ALERT_ICON_IDS } from '../../alert-icons';
import type { AlertIcon } from '../../render-alert-icon';

// The band caches one image per appId. Increment the version when the symbols' artwork changes.
const SYMBOL_APP_ID_PREFIX = 'smartband.icon.v1.';

const PACKAGE_ID_PATTERN = /^[\w.]{1,255}$/;

/** The result identifies the image, so an icon request can be served without stored state. */
export function encodeIconAppId({ iconId, packageId }: AlertIcon): string {
  const usesAppIcon = iconId === 'app' && packageId !== null && PACKAGE_ID_PATTERN.test(packageId);
  return usesAppIcon ? packageId : SYMBOL_APP_ID_PREFIX + iconId;
}

export function decodeIconAppId(appId: string): AlertIcon {
  const iconId = ALERT_ICON_IDS.find((candidate) => appId === SYMBOL_APP_ID_PREFIX + candidate);
  if (iconId) return { iconId, packageId: null };
  return { iconId: 'app', packageId: PACKAGE_ID_PATTERN.test(appId) ? appId : null };
}
