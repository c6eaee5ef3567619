import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Icon } from '../../ui/icon';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

export interface AboutSectionProps {
  platform: Pick<PlatformAdapters, 'buildInfo' | 'installedApps'>;
}

export function AboutSection({ platform }: AboutSectionProps) {
  const { fullVersionUrl, version } = platform.buildInfo;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const openUrl = (url: string) => {
    platform.installedApps.openUrl(url).catch(() => showSnackbar(t('settings.fullVersion.failed')));
  };

  return (
    <>
      <SectionHeader title={t('settings.sections.about')} />
      <RowGroup>
        {fullVersionUrl !== null && (
          <Row
            icon="star-four-points-outline"
            tone="amber"
            title={t('settings.fullVersion.title')}
            subtitle={t('settings.fullVersion.hint')}
            trailing={<Icon name="open-in-new" size={20} color={colors.mutedText} />}
            onPress={() => openUrl(fullVersionUrl)}
          />
        )}
        <Row
          icon="shield-lock-outline"
          title={t('help.articles.privacy.title')}
          subtitle={t('help.articles.privacy.summary')}
          onPress={() => router.push('/help/privacy')}
        />
        <Row
          icon="medical-bag"
          tone="neutral"
          title={t('settings.medical.title')}
          subtitle={t('settings.medical.message')}
        />
        <Row
          icon="scale-balance"
          tone="neutral"
          title={t('settings.affiliation.title')}
          subtitle={t('settings.affiliation.message')}
        />
      </RowGroup>
      <Text variant="caption" tone="neutral" isCentered selectable>
        {t('settings.version', { app: t('common.appName'), version })}
      </Text>
    </>
  );
}
