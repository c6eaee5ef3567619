import type { Emitter } from '../../src/platform/emitter';
import type { WidgetContent, Widgets, WidgetShortcutId } from '../../src/platform/widgets';
import type { FakeProcess } from './fake-process';

export class FakeWidgets implements Widgets {
  readonly shortcutPresses: Emitter<WidgetShortcutId>;
  content: WidgetContent | null = null;
  updateCount = 0;

  constructor(process: FakeProcess) {
    this.shortcutPresses = process.createEmitter();
  }

  async updateWidgets(content: WidgetContent): Promise<void> {
    this.content = content;
    this.updateCount += 1;
  }
}
