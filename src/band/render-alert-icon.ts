import type { IconRenderer } from '../platform/icon-renderer';
import { ALERT_ICONS } from './alert-icons';
import type { OutboundAlert } from './outbound-alert';
import { ARGB_BYTES_PER_PIXEL } from './pixel-encoding';

export type AlertIcon = Pick<OutboundAlert, 'iconId' | 'packageId'>;

/** Returns A, R, G, B bytes per pixel. There is always an image, since a band may wait for it. */
export async function renderAlertIcon(
  iconRenderer: IconRenderer,
  { iconId, packageId }: AlertIcon,
  { width, height }: { width: number; height: number },
): Promise<Uint8Array> {
  if (iconId === 'app' && packageId !== null) {
    const appPixels = await iconRenderer.renderIcon({ kind: 'app', packageId }, width, height);
    if (appPixels) return appPixels;
  }
  const { symbolName, color } = ALERT_ICONS[iconId];
  const source = { kind: 'symbol', symbolName, color } as const;
  const symbolPixels = await iconRenderer.renderIcon(source, width, height);
  return symbolPixels ?? new Uint8Array(width * height * ARGB_BYTES_PER_PIXEL);
}
