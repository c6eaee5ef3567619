import type { IconRendererModule } from '../../../../modules/phone-control';
import type { IconRenderer, IconSource } from '../../icon-renderer';

export class AndroidIconRenderer implements IconRenderer {
  constructor(
    private readonly nativeModule: IconRendererModule,
    private readonly codePointsByName: Record<string, number>,
  ) {}

  async renderIcon(source: IconSource, width: number, height: number): Promise<Uint8Array | null> {
    if (source.kind === 'app') {
      return this.nativeModule.renderAppIcon(source.packageId, width, height);
    }
    const codePoint = this.codePointsByName[source.symbolName];
    if (codePoint === undefined) return null;
    const glyph = String.fromCodePoint(codePoint);
    return this.nativeModule.renderGlyph(glyph, source.color, width, height);
  }
}
