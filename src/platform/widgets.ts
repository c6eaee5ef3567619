import type { Subscribable } from './emitter';

export type WidgetShortcutId = 'findBand' | 'timer' | 'nap';

/** Everything that the home-screen widgets draw, already translated. */
export interface WidgetContent {
  bandName: string;
  statusText: string;
  isConnected: boolean;
  batteryPercent: number | null;
  shortcuts: { id: WidgetShortcutId; label: string; isActive: boolean }[];
}

export interface Widgets {
  readonly shortcutPresses: Subscribable<WidgetShortcutId>;
  /** Redraws the widgets, and keeps `content` for when the launcher asks for a redraw. */
  updateWidgets(content: WidgetContent): Promise<void>;
}
