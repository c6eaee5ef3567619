import type * as WidgetLibrary from 'react-native-android-widget';

import { Emitter } from '../../emitter';
import type { WidgetContent, Widgets, WidgetShortcutId } from '../../widgets';
import type { CallbackRunner } from '../runtime/android-background-runtime';
import { BandStatusWidget } from './band-status-widget';
import { ShortcutsWidget } from './shortcuts-widget';
import { DARK_PALETTE, LIGHT_PALETTE } from './widget-style';

/** The keys are the widget names in app.config.ts. */
const LAYOUTS = { BandStatus: BandStatusWidget, Shortcuts: ShortcutsWidget };

export class AndroidWidgets implements Widgets {
  readonly shortcutPresses = new Emitter<WidgetShortcutId>();
  /** The services supply this at start-up, before Android can run the task handler. */
  private content: WidgetContent | null = null;

  constructor(
    private readonly library: typeof WidgetLibrary,
    private readonly runtime: CallbackRunner,
  ) {
    library.registerWidgetTaskHandler((task) => {
      this.runtime.runCallback('widget-task', () => this.handleTask(task));
      return Promise.resolve();
    });
  }

  async updateWidgets(content: WidgetContent): Promise<void> {
    this.content = content;
    // The library calls renderWidget later, when newer content may have arrived.
    const renderWidget = (widgetInfo: WidgetLibrary.WidgetInfo) =>
      this.renderThemes(widgetInfo, this.content ?? content);
    await Promise.all(
      Object.keys(LAYOUTS).map((widgetName) =>
        this.library.requestWidgetUpdate({ widgetName, renderWidget }),
      ),
    );
  }

  private handleTask(task: WidgetLibrary.WidgetTaskHandlerProps): void {
    if (task.widgetAction === 'WIDGET_CLICK') {
      // The library handles OPEN_APP itself, so every click here comes from a shortcut tile.
      this.shortcutPresses.emit(task.clickAction as WidgetShortcutId);
    } else if (this.content) {
      task.renderWidget(this.renderThemes(task.widgetInfo, this.content));
    }
  }

  private renderThemes(widgetInfo: WidgetLibrary.WidgetInfo, content: WidgetContent) {
    const Layout = LAYOUTS[widgetInfo.widgetName as keyof typeof LAYOUTS];
    const props = { library: this.library, content, size: widgetInfo };
    return {
      light: <Layout {...props} palette={LIGHT_PALETTE} />,
      dark: <Layout {...props} palette={DARK_PALETTE} />,
    };
  }
}
