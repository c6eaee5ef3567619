import type { IconRenderer } from '../../platform/icon-renderer';
import { type AlertIcon, renderAlertIcon } from '../render-alert-icon';
import { encodeIcon } from './icon-encoder';
import { encodeOfferIcon } from './messages/notification-messages';
import type { Uploader } from './upload/uploader';
import type { XiaomiConnection } from './xiaomi-connection';

// Short, because the band truncates long ids.
const SYNTHETIC_PACKAGE_PREFIX = 'sbn.';
const MAX_REGISTERED_ICON_COUNT = 32;
const MAX_EDGE_PIXELS = 256;

/** The band caches one icon per package id, so each chosen icon has a synthetic id of its own. */
export function getIconPackageId({ iconId, packageId }: AlertIcon): string {
  return iconId === 'app' && packageId !== null ? packageId : SYNTHETIC_PACKAGE_PREFIX + iconId;
}

/** Answers the band's queries for the icons of recent notifications. */
export class IconServer {
  /** By package id, oldest first. */
  private readonly icons = new Map<string, AlertIcon>();
  private readonly pendingQueries = new Set<string>();

  constructor(
    private readonly connection: XiaomiConnection,
    private readonly uploader: Uploader,
    private readonly iconRenderer: IconRenderer,
  ) {
    connection.messages.subscribe((message) => {
      if (message.kind !== 'iconQuery') return;
      connection.runDetached('upload-icon', this.answerQuery(message.packageId));
    });
  }

  registerIcon({ iconId, packageId }: AlertIcon): void {
    const icon = { iconId, packageId };
    const iconPackageId = getIconPackageId(icon);
    this.icons.delete(iconPackageId);
    this.icons.set(iconPackageId, icon);
    const excessIds = [...this.icons.keys()].slice(0, -MAX_REGISTERED_ICON_COUNT);
    for (const excessId of excessIds) this.icons.delete(excessId);
  }

  /** `queriedId` may be truncated. */
  private findIcon(queriedId: string): AlertIcon | undefined {
    const matches = [...this.icons].filter(([packageId]) => packageId.startsWith(queriedId));
    return this.icons.get(queriedId) ?? matches.at(-1)?.[1];
  }

  private async answerQuery(queriedId: string): Promise<void> {
    const icon = this.findIcon(queriedId);
    if (!icon || queriedId === '' || this.pendingQueries.has(queriedId)) return;
    this.pendingQueries.add(queriedId);
    try {
      await this.uploader.uploadIcon(() => this.prepareBitmap(queriedId, icon));
    } finally {
      this.pendingQueries.delete(queriedId);
    }
  }

  /** Returns null if the band declines the offer, or requests an unusable size or format. */
  private async prepareBitmap(queriedId: string, icon: AlertIcon): Promise<Uint8Array | null> {
    const { status, pixelFormat, edgePixels } = await this.connection.sendRequest(
      encodeOfferIcon(queriedId),
      'iconParameters',
    );
    if (status !== 0 || edgePixels === 0 || edgePixels > MAX_EDGE_PIXELS) return null;
    const size = { width: edgePixels, height: edgePixels };
    return encodeIcon(await renderAlertIcon(this.iconRenderer, icon, size), pixelFormat);
  }
}
