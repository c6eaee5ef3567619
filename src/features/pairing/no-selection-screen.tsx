import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** For a route that needs a band, when a link opened it without one. */
export function NoSelectionScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={title}>
      <EmptyState
        illustration={<IconIllustration icon="watch" />}
        title={t('pairing.scan.finished')}
        message={t('home.unpairedCaption')}
        action={{ label: t('home.pair'), icon: 'plus', onPress: () => router.replace('/pair') }}
      />
    </Screen>
  );
}
