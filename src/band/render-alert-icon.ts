import type { IconRenderer } from '../platform/icon-renderer';
import { ALERT_ICONS } from './alert-icons';
import type { OutboundAlert } from './outbound-alert';

const BYTES_PER_PIXEL = 4;

/** Returns A, R, G, B bytes per pixel. There is always an image, since a band may wait for it. */
export async function renderAlertIcon(
  iconRenderer: IconRenderer,
  { iconId, packageId }: Pick<OutboundAlert, 'iconId' | 'packageId'>,
  { width, height }: { width: number; height: number },
): Promise<Uint8Array> {
  if (iconId === 'app' && packageId !== null) {
    const appPixels = await iconRenderer.renderIcon({ kind: 'app', packageId }, width, height);
    if (appPixels) return appPixels;
  }
  const { symbolName, color } = ALERT_ICONS[iconId];
  const source = { kind: 'symbol', symbolName, color } as const;
  const symbolPixels = await iconRenderer.renderIcon(source, width, height);
  return symbolPixels ?? new Uint8Array(width * height * BYTES_PER_PIXEL);
}
