import { encodeUint16, splitBytes } from './bytes';

export const ARGB_BYTES_PER_PIXEL = 4;

const MAX_CHANNEL_VALUE = 255;

export type PixelEncoder = (alpha: number, red: number, green: number, blue: number) => number[];

/** `argbPixels` holds A, R, G, B bytes per pixel. */
export function encodePixels(argbPixels: Uint8Array, encodePixel: PixelEncoder): Uint8Array {
  return Uint8Array.from(
    splitBytes(argbPixels, ARGB_BYTES_PER_PIXEL).flatMap(
      ([alpha = 0, red = 0, green = 0, blue = 0]) => encodePixel(alpha, red, green, blue),
    ),
  );
}

/** Returns the two bytes of a little-endian RGB565 value. */
export function packRgb565(red: number, green: number, blue: number): number[] {
  return [...encodeUint16(((red >> 3) << 11) | ((green >> 2) << 5) | (blue >> 3))];
}

/** RGB565 has no alpha, so each pixel is blended onto black. */
export function encodeRgb565(argbPixels: Uint8Array): Uint8Array {
  return encodePixels(argbPixels, (alpha, red, green, blue) => {
    const blendChannel = (value: number) => Math.floor((value * alpha) / MAX_CHANNEL_VALUE);
    return packRgb565(blendChannel(red), blendChannel(green), blendChannel(blue));
  });
}
