import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Banner } from '../../ui/banner';
import { getConnectionStatus } from '../home/connection-status';
import { applyConnectionFix } from '../pairing/connection-fixes';
import { describeConnectionProblem } from '../pairing/connection-problems';
import { useStartPairing } from '../pairing/pairing-navigation';
import type { PairingStore } from '../pairing/pairing-store';
import { resolveOfficialApp } from '../pairing/resolve-official-app';
import type { PermissionsStore } from '../permissions/permissions-store';

export interface ConnectionProblemBannerProps {
  bandConnection: BandConnection;
  pairingStore: PairingStore;
  permissionsStore: PermissionsStore;
  platform: PlatformAdapters;
}

/** Explains a connection error and offers its fix. Renders nothing for a band that is out of range. */
export const ConnectionProblemBanner = observer(function ConnectionProblemBanner(
  props: ConnectionProblemBannerProps,
) {
  const { bandConnection, pairingStore, permissionsStore, platform } = props;
  const { band, model, errorCode } = bandConnection;
  const { t } = useTranslation();
  const router = useRouter();
  const startPairing = useStartPairing(pairingStore);
  if (!band || !model || !errorCode) return null;
  // The state is ignored, so that the banner stays in place during automatic retries.
  if (getConnectionStatus({ band, errorCode, state: 'disconnected' }) === 'outOfRange') return null;

  const officialApp = resolveOfficialApp(model, platform.installedApps);
  const { fix, ...problem } = describeConnectionProblem(errorCode, officialApp.displayName, t);
  const retryConnection = () => bandConnection.reconnect();
  const openKeyEntry = () => {
    pairingStore.selectPairedBand(band);
    router.push('/pair/key');
  };
  const switchToRelay = () => {
    pairingStore.selectPairedBand(band);
    startPairing('relay');
  };
  const openHelp = () => router.push(`/help/${problem.helpArticleId}`);
  const fixContext = { platform, permissionsStore, officialApp, openKeyEntry, retryConnection };
  const fixAction = fix && {
    label: t(`pairing.problem.fix.${fix}`, { app: officialApp.displayName }),
    onPress: () => applyConnectionFix(fix, fixContext),
  };

  return (
    <Banner
      tone="amber"
      icon={problem.icon}
      title={problem.title}
      message={problem.message}
      action={fixAction ?? { label: t('common.retry'), onPress: retryConnection }}
      secondaryAction={
        problem.canUseRelay
          ? { label: t('pairing.problem.useRelay'), onPress: switchToRelay }
          : { label: t('common.learnMore'), onPress: openHelp }
      }
    />
  );
});
