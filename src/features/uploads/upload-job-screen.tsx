import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { BAND_MODELS } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import { UPLOAD_CAPABILITIES } from '../../band/upload/upload-types';
import { useFormatters } from '../../i18n/formatters-context';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { CheckList } from './check-list';
import { ConfirmUploadSheet } from './confirm-upload-sheet';
import { describeSize } from './describe-upload';
import { FirmwareSteps } from './firmware-steps';
import type { FirmwareUpdateStore } from './firmware-update-store';
import { KIND_STYLES } from './kind-styles';
import { UploadAction } from './upload-action';
import { UploadHero } from './upload-hero';
import type { UploadJob } from './upload-job';
import type { UploadStore } from './upload-store';

const UNKNOWN_KIND_STYLE = { icon: 'file-outline', tone: 'neutral' } as const;

interface UploadJobScreenProps {
  uploadStore: UploadStore;
  firmwareUpdateStore: FirmwareUpdateStore;
  bandConnection: BandConnection;
  job: UploadJob;
  band: Band;
}

/** What the owner still has to do after a job has ended. */
const FollowUpBanner = observer(function FollowUpBanner(props: UploadJobScreenProps) {
  const { kind, state, progress, errorCode } = props.job;
  const { t } = useTranslation();

  if (state === 'done' && kind === 'firmware' && props.firmwareUpdateStore.isResourcePending) {
    const title = t('uploads.steps.resourceTitle');
    return <Banner title={title} message={t('uploads.steps.resourceMessage')} />;
  }
  // An interrupted upload may leave the band's font or resources unusable.
  const isStopped = state === 'failed' || state === 'cancelled';
  const hasSentData = progress > 0 || errorCode === 'interrupted';
  if (isStopped && hasSentData && (kind === 'font' || kind === 'resource')) {
    return <Banner tone="amber" message={t('uploads.status.incomplete')} />;
  }
  return null;
});

const ExperimentalBanner = observer(function ExperimentalBanner(props: UploadJobScreenProps) {
  const { uploadStore, bandConnection, job } = props;
  const { t } = useTranslation();
  const router = useRouter();
  if (job.state !== 'idle' || job.kind === null || uploadStore.refusalCode) return null;
  const { level } = bandConnection.getCapability(UPLOAD_CAPABILITIES[job.kind]);
  if (level !== 'experimental') return null;

  return (
    <Banner
      tone="violet"
      icon="flask-outline"
      message={t('uploads.status.experimental')}
      action={{ label: t('common.learnMore'), onPress: () => router.push('/help/firmware-safety') }}
    />
  );
});

export const UploadJobScreen = observer(function UploadJobScreen(props: UploadJobScreenProps) {
  const { uploadStore, firmwareUpdateStore, job, band } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const requestUpload = () => {
    if (uploadStore.needsConfirmation) setSheetVisible(true);
    else void uploadStore.startUpload();
  };
  const confirmUpload = () => {
    setSheetVisible(false);
    uploadStore.confirmFile();
    void uploadStore.startUpload();
  };
  const closeButton = job.state !== 'uploading' && (
    <IconButton icon="close" label={t('common.close')} onPress={() => uploadStore.dismissJob()} />
  );
  const isFileRefused = job.state === 'idle' && !uploadStore.hasUsableFile;
  // A warning asks for a decision, and a finished job needs none.
  const checks = uploadStore.checks.filter(
    ({ result }) => job.state !== 'done' || result === 'passed',
  );

  return (
    <Screen
      title={job.kind ? t(`uploads.kind.${job.kind}.title`) : t('uploads.fileTitle')}
      navigation="menu"
      actions={closeButton}
      footer={<UploadAction {...props} onInstall={requestUpload} />}
    >
      <UploadHero uploadStore={uploadStore} job={job} band={band} />
      {job.kind === 'firmware' && !isFileRefused && (
        <FirmwareSteps job={job} hasResourceStep={firmwareUpdateStore.hasResourceStep} />
      )}
      <FollowUpBanner {...props} />
      <RowGroup>
        <Row
          {...(job.kind ? KIND_STYLES[job.kind] : UNKNOWN_KIND_STYLE)}
          title={job.fileName}
          subtitle={describeSize(job.sizeBytes, { t, formatters })}
          maxLineCount={2}
        />
      </RowGroup>
      <CheckList checks={checks} file={uploadStore.recognizedFile} band={band} />
      <ExperimentalBanner {...props} />
      {job.kind && (
        <ConfirmUploadSheet
          kind={job.kind}
          model={BAND_MODELS[band.modelId]}
          isVisible={isSheetVisible}
          onConfirm={confirmUpload}
          onClose={() => setSheetVisible(false)}
        />
      )}
    </Screen>
  );
});
