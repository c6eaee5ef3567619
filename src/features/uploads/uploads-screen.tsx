import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { BAND_MODELS } from '../../band/band-models';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ChooseFileButton } from './choose-file-button';
import type { FirmwareUpdateStore } from './firmware-update-store';
import { listUploadKinds } from './upload-checks';
import { UploadJobScreen } from './upload-job-screen';
import type { UploadStore } from './upload-store';
import { UploadsOverview } from './uploads-overview';

interface UploadsScreenProps {
  uploadStore: UploadStore;
  firmwareUpdateStore: FirmwareUpdateStore;
  bandConnection: BandConnection;
}

export const UploadsScreen = observer(function UploadsScreen(props: UploadsScreenProps) {
  const { uploadStore } = props;
  const { band } = props.bandConnection;
  const { job } = uploadStore;
  const { t } = useTranslation();
  const router = useRouter();
  const screenProps = { title: t('navigation.uploads'), navigation: 'menu' } as const;

  if (!band) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration={<IconIllustration icon="watch-import-variant" />}
          title={t('uploads.overview.unpairedTitle')}
          message={t('uploads.overview.unpairedMessage')}
          action={{ label: t('uploads.action.pair'), onPress: () => router.push('/pair') }}
        />
      </Screen>
    );
  }
  if (job) return <UploadJobScreen key={job.id} {...props} job={job} band={band} />;

  const kinds = listUploadKinds(band.modelId);
  if (kinds.length === 0) {
    const model = BAND_MODELS[band.modelId].displayName;
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration={<IconIllustration icon="file-cancel-outline" tone="neutral" />}
          title={t('uploads.overview.unsupportedTitle')}
          message={t('uploads.overview.unsupportedMessage', { model })}
          action={{ label: t('common.learnMore'), onPress: () => router.push('/help/models') }}
        />
      </Screen>
    );
  }
  const footer = <ChooseFileButton uploadStore={uploadStore} label={t('uploads.action.choose')} />;
  return (
    <Screen {...screenProps} footer={footer}>
      <UploadsOverview {...props} band={band} kinds={kinds} />
    </Screen>
  );
});
