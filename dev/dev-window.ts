import type { AppHarness } from './app-harness';

declare global {
  /** What the phone's window exposes to the control panel, screenshots and end-to-end tests. */
  interface Window {
    scenarioNames?: string[];
    /** Set when the scenario, if there is one, has been performed. */
    appHarness?: AppHarness;
    loadScenario?: (name: string) => Promise<void>;
    simulateFontScale?: (fontScale: number) => void;
    startupError?: string;
  }
}
