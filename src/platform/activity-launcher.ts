export interface ActivityLauncher {
  isAppInForeground(): boolean;
  /** A companion-device association allows Activity starts from the background. */
  hasCompanionAssociation(): boolean;
  /** Shows the system's association dialog. Resolves false if it fails or the user declines. */
  requestCompanionAssociation(address: string): Promise<boolean>;
  /** Brings this app to the front at `routePath`. Android ignores a start that it does not allow. */
  openRoute(routePath: string): void;
  /** Returns false if the phone has no voice assistant. */
  startVoiceAssistant(): boolean;
}
