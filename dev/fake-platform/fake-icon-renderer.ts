import type { IconRenderer, IconSource } from '../../src/platform/icon-renderer';

/** Renders every icon as an opaque white rectangle. */
export class FakeIconRenderer implements IconRenderer {
  readonly renderedSources: IconSource[] = [];

  async renderIcon(source: IconSource, width: number, height: number): Promise<Uint8Array> {
    this.renderedSources.push(source);
    return new Uint8Array(width * height * 4).fill(0xff);
  }
}
