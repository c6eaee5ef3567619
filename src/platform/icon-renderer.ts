export type IconSource =
  | { kind: 'app'; packageId: string }
  /** `symbolName` is a Material Design Icons name, and `color` is `#RRGGBB`. */
  | { kind: 'symbol'; symbolName: string; color: string };

export interface IconRenderer {
  /** Resolves with A, R, G, B bytes per pixel, rows from the top, or null if the app has no icon. */
  renderIcon(source: IconSource, width: number, height: number): Promise<Uint8Array | null>;
}
