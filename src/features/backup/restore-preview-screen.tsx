import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { HeroCard } from '../../ui/hero-card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { ButtonBinding } from '../button-actions/binding-store';
import { getActionName } from '../button-actions/describe-action';
import { BACKUP_CATEGORIES } from './backup-registry';
import { CategoryChangesCard, CHANGE_TONES } from './category-changes-card';
import { CHANGE_TYPES, type RestorePlan } from './restore-plan';

function WebActionBanners({ plan }: { plan: RestorePlan }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getName = (binding: ButtonBinding) => getActionName(binding.action, t);
  const gestureNames = plan.missingGestures.map((name) => t(`buttonActions.gestures.${name}`));
  const notices = [
    { key: 'replaced', tone: 'red', names: plan.replacedWebBindings.map(getName) },
    { key: 'missing', tone: 'amber', names: gestureNames },
    { key: 'kept', tone: 'blue', names: plan.keptWebBindings.map(getName) },
  ] as const;

  return notices
    .filter(({ names }) => names.length > 0)
    .map(({ key, tone, names }) => (
      <Banner
        key={key}
        tone={tone}
        icon="webhook"
        message={t(`backup.webActions.${key}`, { list: formatters.formatList(names) })}
      />
    ));
}

interface RestorePreviewScreenProps {
  createdAtMs: number;
  plan: RestorePlan;
  onConfirm: () => void;
  onCancel: () => void;
}

export function RestorePreviewScreen(props: RestorePreviewScreenProps) {
  const { createdAtMs, plan, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const dayAndTime = useFormatters().formatDayAndTime(createdAtMs);
  const footer = <Button label={t('backup.restore')} icon="backup-restore" onPress={onConfirm} />;

  return (
    <Screen title={t('backup.preview.title')} onBack={onCancel} footer={footer}>
      <HeroCard>
        <Text variant="caption" tone="neutral">
          {t('backup.preview.createdAt')}
        </Text>
        <Text variant="screenTitle">{dayAndTime}</Text>
        <View style={styles.totals}>
          {CHANGE_TYPES.map((type) => (
            <View key={type} accessible style={styles.total}>
              <Text variant="figure" tone={CHANGE_TONES[type]}>
                {plan.changes.filter((change) => change.type === type).length}
              </Text>
              <Text variant="caption" tone="neutral">
                {t(`backup.preview.${type}`)}
              </Text>
            </View>
          ))}
        </View>
      </HeroCard>
      <WebActionBanners plan={plan} />
      {BACKUP_CATEGORIES.map((category) => (
        <CategoryChangesCard key={category} category={category} changes={plan.changes} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    marginTop: SPACING.gap,
  },
  total: { flexGrow: 1, minWidth: '28%' },
});
