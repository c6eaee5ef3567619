import { encodePixels, packRgb565, type PixelEncoder } from '../pixel-encoding';

const encodeBgra: PixelEncoder = (alpha, red, green, blue) => [blue, green, red, alpha];

/** By the `pixelFormat` that the band requests. */
const PIXEL_ENCODERS: Record<number, PixelEncoder> = {
  0: (_alpha, red, green, blue) => packRgb565(red, green, blue),
  1: (_alpha, red, green, blue) => packRgb565(red, green, blue).reverse(),
  2: encodeBgra,
  3: encodeBgra,
  7: (alpha, red, green, blue) => [...packRgb565(red, green, blue), alpha],
  8: (alpha, red, green, blue) => [...packRgb565(blue, green, red), alpha],
};

/** Returns null if `pixelFormat` is unknown. */
export function encodeIcon(argbPixels: Uint8Array, pixelFormat: number): Uint8Array | null {
  const encodePixel = PIXEL_ENCODERS[pixelFormat];
  return encodePixel ? encodePixels(argbPixels, encodePixel) : null;
}
