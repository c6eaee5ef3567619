import { AndroidIconRenderer } from './android-icon-renderer';

const nativeModule = { renderGlyph: jest.fn(async () => new Uint8Array(4)) };
const renderer = new AndroidIconRenderer(nativeModule, { phone: 0xf03f2 });

test('a symbol is rendered from its code point in the icon font', async () => {
  await renderer.renderIcon({ kind: 'symbol', symbolName: 'phone', color: '#FFFFFF' }, 24, 32);

  expect(nativeModule.renderGlyph).toHaveBeenCalledWith('\u{F03F2}', '#FFFFFF', 24, 32);
});

test('an unknown symbolName has no icon', async () => {
  const source = { kind: 'symbol', symbolName: 'unknown', color: '#FFFFFF' };

  expect(await renderer.renderIcon(source, 24, 24)).toBeNull();
});
