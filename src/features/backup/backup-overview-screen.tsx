import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { HERO_THEME, RADII, SPACING } from '../../ui/theme';
import { MAX_BACKUP_MEGABYTES } from './backup-file';
import { BACKUP_CATEGORIES, type BackupCategory } from './backup-registry';
import type { BackupStore } from './backup-store';
import { CATEGORY_APPEARANCES } from './category-appearances';

const COUNTED_CATEGORIES = BACKUP_CATEGORIES.filter((category) => category !== 'settings');

function CategoryTile(props: { category: BackupCategory; recordCount: number }) {
  const { t } = useTranslation();
  const { icon, tone } = CATEGORY_APPEARANCES[props.category];

  return (
    <View accessible style={styles.tile}>
      <View style={styles.tileFigure}>
        <Icon name={icon} size={20} color={HERO_THEME.tones[tone].foreground} />
        <Text variant="screenTitle">{props.recordCount}</Text>
      </View>
      <Text variant="caption" tone="neutral">
        {t(`navigation.${props.category}`)}
      </Text>
    </View>
  );
}

export const BackupOverviewScreen = observer(function BackupOverviewScreen(props: {
  backupStore: BackupStore;
}) {
  const { backupStore } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [includesWebActions, setIncludesWebActions] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  const shareBackup = async () => {
    setIsSharing(true);
    const result = await backupStore.shareBackup(includesWebActions);
    setIsSharing(false);
    if (result === 'shared') return;
    showSnackbar(t(`backup.shareError.${result}`, { maxMegabytes: MAX_BACKUP_MEGABYTES }));
  };
  const footer = (
    <>
      <Button
        label={t('backup.create')}
        icon="share-variant-outline"
        isLoading={isSharing}
        onPress={() => void shareBackup()}
      />
      <Button
        label={t('backup.pick')}
        icon="backup-restore"
        variant="tonal"
        onPress={() => void backupStore.pickBackup()}
      />
    </>
  );

  return (
    <Screen title={t('backup.title')} footer={footer}>
      <HeroCard>
        <Text variant="screenTitle">{t('backup.heading')}</Text>
        <Text variant="caption" tone="neutral">
          {t('backup.message')}
        </Text>
        <View style={styles.tiles}>
          {COUNTED_CATEGORIES.map((category) => (
            <CategoryTile
              key={category}
              category={category}
              recordCount={backupStore.countRecords(category)}
            />
          ))}
        </View>
      </HeroCard>
      {backupStore.hasWebActions && (
        <RowGroup>
          <ToggleRow
            role="checkbox"
            icon="webhook"
            tone="amber"
            title={t('backup.webActions.include')}
            subtitle={t(`backup.webActions.${includesWebActions ? 'included' : 'excluded'}`)}
            subtitleTone={includesWebActions ? 'amber' : 'neutral'}
            isOn={includesWebActions}
            onChange={setIncludesWebActions}
          />
        </RowGroup>
      )}
      <Banner icon="shield-lock-outline" message={t('backup.privacy')} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.smallGap,
    marginTop: SPACING.screenMargin,
  },
  tile: {
    flexGrow: 1,
    minWidth: '48.5%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADII.field,
    backgroundColor: HERO_THEME.colors.surface,
  },
  tileFigure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
});
