import type { AppRule } from './app-rule';
import type { CallSettings } from './call-settings';
import type { ContactRule } from './contact-rule';
import type { ForwardingSettings } from './forwarding-settings';
import type { ActiveProfile } from './profile-overrides';

/** The settings and phone state that apply to one notification. */
export interface RuleContext {
  profile: ActiveProfile | null;
  contactRule: ContactRule | null;
  /** Null for a cellular call, which follows `callSettings` alone. */
  appRule: AppRule | null;
  callSettings: CallSettings;
  forwardingSettings: ForwardingSettings;
  isPaused: boolean;
  isPhoneInUse: boolean;
  isRelayMode: boolean;
  isRepeatCall: boolean;
  /** The time since this app's previous alert, or null if there was none. */
  elapsedSinceAlertMs: number | null;
}
