import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('common.appShortName')}>
      <EmptyState
        illustration={<IconIllustration icon="compass-off-outline" tone="blue" />}
        title={t('settings.notFound.title')}
        message={t('settings.notFound.message')}
        action={{ label: t('settings.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
