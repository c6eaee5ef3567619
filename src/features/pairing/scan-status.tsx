import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { runDetached } from '../../platform/error-log';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { IconIllustration } from '../../ui/empty-state';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import type { PermissionsStore } from '../permissions/permissions-store';
import type { BandScanStore, ScanProblem } from './band-scan-store';
import { Ripples } from './ripples';

const SCAN_PROBLEMS: Record<ScanProblem, { icon: IconName; helpArticleId: string }> = {
  'no-devices': { icon: 'magnify-remove-outline', helpArticleId: 'models' },
  'bluetooth-off': { icon: 'bluetooth-off', helpArticleId: 'missing-alerts' },
  'permission-denied': { icon: 'shield-alert-outline', helpArticleId: 'privacy' },
  'location-off': { icon: 'map-marker-off-outline', helpArticleId: 'privacy' },
  'scan-failed': { icon: 'alert-circle-outline', helpArticleId: 'missing-alerts' },
};

export interface ScanStatusProps {
  bandScanStore: BandScanStore;
  permissionsStore: PermissionsStore;
  platform: PlatformAdapters;
}

function ScanProblemView(props: ScanStatusProps & { problem: ScanProblem }) {
  const { bandScanStore, permissionsStore, platform, problem } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const { icon, helpArticleId } = SCAN_PROBLEMS[problem];

  const fixProblem = async () => {
    if (problem === 'bluetooth-off') await platform.bluetooth.requestEnable();
    if (problem === 'permission-denied') await permissionsStore.requestPermission('bluetooth');
    if (problem === 'location-off') await platform.permissions.openLocationSettings();
    // The store may have restarted already, and Android allows only five scan starts in 30 s.
    if (!bandScanStore.isScanning) bandScanStore.startScan();
  };

  return (
    <View style={styles.problem}>
      <IconIllustration icon={icon} tone="amber" />
      <Text variant="screenTitle" role="heading" aria-live="polite" isCentered>
        {t(`pairing.scanProblem.${problem}.title`)}
      </Text>
      <Text tone="neutral" isCentered style={styles.problemMessage}>
        {t(`pairing.scanProblem.${problem}.message`)}
      </Text>
      <Button
        label={t(`pairing.scanProblem.${problem}.action`)}
        onPress={() => runDetached(platform.errorLog, 'scan-fix', fixProblem())}
      />
      <Button
        label={t('common.learnMore')}
        variant="text"
        isCompact
        onPress={() => router.push(`/help/${helpArticleId}`)}
      />
    </View>
  );
}

/** The scan's progress, or its problem with the fix. */
export const ScanStatus = observer(function ScanStatus(props: ScanStatusProps) {
  const { bandScanStore } = props;
  const { isScanning, problem } = bandScanStore;
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  if (problem) return <ScanProblemView {...props} problem={problem} />;

  return (
    <View style={styles.progress}>
      <View style={styles.illustration}>
        <Ripples
          size={236}
          isAnimated={isScanning}
          rippleStyle={{ backgroundColor: tones.primary.container }}
        />
        <View style={[styles.disc, { backgroundColor: colors.primary }]}>
          <Icon name="bluetooth" size={44} color={colors.onPrimary} />
        </View>
      </View>
      <Text variant="screenTitle" role="heading" aria-live="polite" isCentered>
        {t(isScanning ? 'pairing.scan.scanning' : 'pairing.scan.finished')}
      </Text>
      <View style={styles.hint}>
        {isScanning ? (
          <Text variant="caption" tone="neutral" isCentered style={styles.hintText}>
            {t('pairing.scan.hint')}
          </Text>
        ) : (
          <Button
            label={t('pairing.scan.again')}
            icon="refresh"
            variant="text"
            isCompact
            onPress={() => bandScanStore.startScan()}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  progress: { alignItems: 'center', marginBottom: -SPACING.screenMargin },
  illustration: { width: 236, height: 228, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 88,
    height: 88,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // As high as the button, so that the list does not move when the scan ends.
  hint: { minHeight: MIN_TOUCH_SIZE },
  hintText: { paddingBottom: SPACING.screenMargin },
  problem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.screenMargin,
  },
  problemMessage: { marginBottom: SPACING.gap },
});
