import { compareStructural, reaction } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import { runBackgroundTask } from '../../platform/run-background-task';
import type { WidgetContent } from '../../platform/widgets';
import { type ConnectionStatus, getConnectionStatus } from '../home/connection-status';
import { listShortcuts, type ShortcutServices } from './widget-shortcuts';

interface WidgetControllerOptions extends ShortcutServices {
  bandConnection: BandConnection;
}

/** Redraws the home-screen widgets when their content changes, and runs their shortcuts. */
export class WidgetController {
  private drawnContent: WidgetContent | null = null;

  constructor(private readonly options: WidgetControllerOptions) {
    options.platform.widgets.shortcutPresses.subscribe((shortcutId) => {
      const shortcut = listShortcuts(options).find(({ id }) => id === shortcutId);
      shortcut?.handlePress();
    });
    reaction(
      () => this.buildContent(),
      (content) => this.drawContent(content),
    );
  }

  /** Covers what MobX does not observe: start-up, a failed redraw and a change of time zone. */
  reconcileWidgets(): void {
    this.drawContent(this.buildContent());
  }

  private drawContent(content: WidgetContent): void {
    const { platform } = this.options;
    if (compareStructural(content, this.drawnContent)) return;
    this.drawnContent = content;
    runBackgroundTask(platform, 'widgets', async () => {
      try {
        await platform.widgets.updateWidgets(content);
      } catch (error) {
        this.drawnContent = null;
        throw error;
      }
    });
  }

  private buildContent(): WidgetContent {
    const { band, model, state } = this.options.bandConnection;
    const { t } = this.options.localization;
    const shortcuts = listShortcuts(this.options);
    return {
      bandName: model?.displayName ?? t('home.unpairedTitle'),
      statusText: t(`home.status.${this.getStatus()}`),
      isConnected: state === 'connected',
      batteryPercent: band?.mode === 'direct' ? band.batteryPercent : null,
      shortcuts: shortcuts.map(({ id, label, isActive }) => ({ id, label, isActive })),
    };
  }

  /** Omits the phases of an attempt, which would cause several redraws for each automatic retry. */
  private getStatus(): ConnectionStatus {
    const { band, state, errorCode } = this.options.bandConnection;
    const status = getConnectionStatus({
      band,
      errorCode,
      state: errorCode === null ? state : 'disconnected',
    });
    return status === 'authenticating' ? 'connecting' : status;
  }
}
