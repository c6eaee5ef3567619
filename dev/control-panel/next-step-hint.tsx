import { hex } from '@scure/base';

import { PERMISSION_NAMES } from '../../src/platform/permissions';
import { Banner } from '../../src/ui/banner';
import { postSampleMessage } from '../samples/sample-notifications';
import { applyPairing } from './apply-pairing';
import type { PanelProps } from './panel-section';

/** Leads a newcomer from onboarding to the first alert. */
export function NextStepHint({ harness }: PanelProps) {
  const { band, platform, services } = harness;

  if (!services.bandConnection.band) {
    const authKeyHex = hex.encode(band.authKey);
    const skipSetup = async () => {
      for (const name of PERMISSION_NAMES) platform.permissions.setGranted(name, true);
      services.onboardingStore.completeOnboarding();
      await applyPairing(harness, 'direct');
      platform.activityLauncher.openRoute('/');
    };
    return (
      <Banner
        icon="numeric-1-circle"
        title="Pair this band"
        message={`Follow the steps on the phone and pick “${band.name}”. If it asks for the auth key, press Paste: the key is on the phone's clipboard.`}
        action={{ label: 'Skip the setup', onPress: () => void skipSetup() }}
        secondaryAction={
          platform.clipboard.text === authKeyHex
            ? undefined
            : { label: 'Copy the key', onPress: () => void platform.clipboard.copyText(authKeyHex) }
        }
      />
    );
  }
  if (band.state.receivedAlerts.length > 0) return null;

  const sendFirstMessage = () => {
    platform.permissions.setGranted('notificationAccess', true);
    postSampleMessage(harness);
  };
  return (
    <Banner
      icon="numeric-2-circle"
      title="Get your first alert"
      message="Send the phone a message, and watch it reach the band."
      action={{ label: 'Send a message', onPress: sendFirstMessage }}
    />
  );
}
