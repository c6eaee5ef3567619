import type { ActivityLauncher } from '../../src/platform/activity-launcher';
import { Emitter } from '../../src/platform/emitter';

export class FakeActivityLauncher implements ActivityLauncher {
  /** The dev entry navigates to each of these. */
  readonly routeRequests = new Emitter<string>();
  readonly openedRoutePaths: string[] = [];
  isForeground = false;
  isAssociated = false;
  hasVoiceAssistant = true;
  voiceAssistantStartCount = 0;

  isAppInForeground(): boolean {
    return this.isForeground;
  }

  hasCompanionAssociation(): boolean {
    return this.isAssociated;
  }

  async requestCompanionAssociation(): Promise<boolean> {
    this.isAssociated = true;
    return this.isAssociated;
  }

  openRoute(routePath: string): void {
    this.openedRoutePaths.push(routePath);
    this.routeRequests.emit(routePath);
  }

  startVoiceAssistant(): boolean {
    if (this.hasVoiceAssistant) this.voiceAssistantStartCount += 1;
    return this.hasVoiceAssistant;
  }
}
