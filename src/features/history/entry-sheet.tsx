import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { findBlockingStep } from '../../rules/alert-decision';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useHaptics } from '../../ui/haptics-context';
import { IconBadge } from '../../ui/icon-badge';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { describeEntry } from './describe-entry';
import { findEntryLink } from './entry-link';
import { type HistoryItem, STATUS_GROUPS } from './entry-status';
import { explainEntry } from './explain-entry';
import { findFix, type FixStores } from './find-fix';
import type { HistoryFix } from './history-fix';
import { HistoryRow } from './history-row';

export interface EntrySheetStores extends FixStores {
  platform: Pick<PlatformAdapters, 'clock' | 'installedApps'>;
}

interface EntrySheetProps {
  item: HistoryItem;
  stores: EntrySheetStores;
  onClose: () => void;
}

function getTitleName({ entry, status }: HistoryItem) {
  if (entry.type !== 'notification' || status === 'waiting') return 'neutral';
  if (status === 'relayed') return 'relayed';
  return STATUS_GROUPS[status] === 'sent' ? 'sent' : 'notSent';
}

/** Explains an entry step by step, and offers the fix that reverses its outcome. */
export const EntrySheet = observer(function EntrySheet({ item, stores, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const haptics = useHaptics();
  const showSnackbar = useSnackbar();
  const { colors } = useTheme();
  const { installedApps } = stores.platform;
  const { body } = describeEntry(item.entry, t);
  const link = findEntryLink(item, t);
  const decidedEntry = item.entry.type === 'notification' ? item.entry : null;
  const isDecidedByRules = item.status === 'muted' || STATUS_GROUPS[item.status] === 'sent';
  const fix = decidedEntry && isDecidedByRules ? findFix(decidedEntry, stores) : null;
  const isSilentOnPhone =
    decidedEntry !== null && findBlockingStep(decidedEntry.decision)?.code === 'silent';

  const openPath = (path: string) => {
    onClose();
    router.navigate(path);
  };
  const confirmFix = ({ code, applyFix, undoFix }: HistoryFix) => {
    onClose();
    applyFix();
    haptics.playFeedback('success');
    const message = t(`history.fixes.${code}.done`, { app: decidedEntry?.notification.appLabel });
    showSnackbar(message, { onUndo: undoFix });
  };
  const footer = link && (
    <View style={styles.actions}>
      <Button
        label={link.label}
        variant="tonal"
        onPress={() => openPath(link.path)}
        style={styles.link}
      />
      {isSilentOnPhone && (
        <Button
          label={t('history.links.phoneSettings')}
          onPress={() => void installedApps.openAppSettings(decidedEntry.notification.packageId)}
          style={styles.fix}
        />
      )}
      {fix && fix !== 'resolved' && (
        <Button
          label={t(`history.fixes.${fix.code}.label`)}
          onPress={() => confirmFix(fix)}
          style={styles.fix}
        />
      )}
    </View>
  );

  return (
    <Sheet
      isVisible
      title={t(`history.why.${getTitleName(item)}`)}
      footer={footer}
      onClose={onClose}
    >
      <RowGroup>
        <View style={{ backgroundColor: colors.surface }}>
          <HistoryRow {...item} installedApps={installedApps} />
          {body !== '' && (
            <Text numberOfLines={4} style={styles.body}>
              {body}
            </Text>
          )}
        </View>
      </RowGroup>
      <RowGroup>
        {explainEntry(item, t, formatters).map(({ icon, tone, ...texts }, index) => (
          <Row key={index} {...texts} leading={<IconBadge icon={icon} tone={tone} />} />
        ))}
      </RowGroup>
      {fix === 'resolved' && (
        <Banner tone="primary" icon="check-circle-outline" message={t('history.why.resolved')} />
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  body: { marginHorizontal: SPACING.screenMargin, marginBottom: SPACING.gap },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  link: { flexGrow: 1, paddingHorizontal: 20 },
  fix: { flexGrow: 4, paddingHorizontal: 20 },
});
