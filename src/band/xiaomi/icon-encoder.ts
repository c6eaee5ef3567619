const ARGB_BYTES_PER_PIXEL = 4;

type PixelEncoder = (alpha: number, red: number, green: number, blue: number) => number[];

/** Little-endian. The color is not blended, because most formats carry alpha separately. */
function packRgb565(red: number, green: number, blue: number): number[] {
  const value = ((red >> 3) << 11) | ((green >> 2) << 5) | (blue >> 3);
  return [value & 0xff, value >> 8];
}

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
  if (!encodePixel) return null;
  const bytes: number[] = [];
  for (let offset = 0; offset < argbPixels.length; offset += ARGB_BYTES_PER_PIXEL) {
    const pixel = argbPixels.subarray(offset, offset + ARGB_BYTES_PER_PIXEL);
    const [alpha = 0, red = 0, green = 0, blue = 0] = pixel;
    bytes.push(...encodePixel(alpha, red, green, blue));
  }
  return Uint8Array.from(bytes);
}
