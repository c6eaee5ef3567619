import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { Button } from '../../ui/button';
import { useSnackbar } from '../../ui/snackbar';
import { ReconnectButton } from '../home/reconnect-button';
import { ChooseFileButton } from './choose-file-button';
import type { FirmwareUpdateStore } from './firmware-update-store';
import type { FailureCode, UploadJob } from './upload-job';
import type { UploadStore } from './upload-store';

/** The band would give the same answer to a retry. */
const PERMANENT_FAILURE_CODES: readonly (FailureCode | null)[] = [
  'already-installed',
  'version-not-newer',
  'unsupported-file',
];

interface UploadActionProps {
  uploadStore: UploadStore;
  firmwareUpdateStore: FirmwareUpdateStore;
  bandConnection: BandConnection;
  job: UploadJob;
  onInstall: () => void;
}

/** Installs an accepted file, or else resolves what keeps the band from receiving it. */
const InstallButton = observer(function InstallButton(props: UploadActionProps) {
  const { uploadStore, bandConnection, onInstall } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const showSnackbar = useSnackbar();

  // An unchanged level changes nothing on the screen, so the snackbar confirms the reading.
  const checkBattery = async () => {
    await uploadStore.refreshBattery();
    showSnackbar(t('uploads.checkTitle.battery', { percent: bandConnection.band?.batteryPercent }));
  };

  switch (uploadStore.refusalCode) {
    case null:
      return <Button label={t('uploads.action.install')} onPress={onInstall} />;
    case 'battery-low':
      return (
        <Button label={t('uploads.action.checkBattery')} onPress={() => void checkBattery()} />
      );
    case 'not-connected':
      return <ReconnectButton bandConnection={bandConnection} />;
    case 'relay-mode':
    case 'key-required':
      return <Button label={t('uploads.action.openBand')} onPress={() => router.push('/band')} />;
    default:
      return (
        <ChooseFileButton uploadStore={uploadStore} label={t('uploads.action.chooseAnother')} />
      );
  }
});

const NextStepButton = observer(function NextStepButton(props: UploadActionProps) {
  const { uploadStore, firmwareUpdateStore, bandConnection, job } = props;
  const { t } = useTranslation();
  const router = useRouter();

  if (job.kind === 'firmware' && firmwareUpdateStore.isResourcePending) {
    return (
      <ChooseFileButton uploadStore={uploadStore} label={t('uploads.action.chooseResource')} />
    );
  }
  if (job.kind === 'font') {
    const labelKey = bandConnection.hasCapability('emojiFont') ? 'testEmoji' : 'testText';
    const openTextTest = () => router.push('/band-text');
    return <Button label={t(`uploads.action.${labelKey}`)} onPress={openTextTest} />;
  }
  return <Button label={t('common.done')} onPress={() => uploadStore.dismissJob()} />;
});

/** The one next action for a job in any state. */
export const UploadAction = observer(function UploadAction(props: UploadActionProps) {
  const { uploadStore, job } = props;
  const { t } = useTranslation();
  const cancelProps = { label: t('common.cancel'), variant: 'tonal' } as const;

  if (job.state === 'validating') {
    return <Button {...cancelProps} onPress={() => uploadStore.dismissJob()} />;
  }
  if (job.state === 'uploading') {
    return (
      <Button
        {...cancelProps}
        isDisabled={job.isCommitted}
        isLoading={uploadStore.attempt?.isCancelled}
        onPress={() => uploadStore.cancelUpload()}
      />
    );
  }
  if (job.state === 'done') return <NextStepButton {...props} />;
  if (job.errorCode === 'version-unconfirmed') {
    return <ReconnectButton bandConnection={props.bandConnection} />;
  }
  if (job.state === 'idle') return <InstallButton {...props} />;
  if (!uploadStore.hasUsableFile || PERMANENT_FAILURE_CODES.includes(job.errorCode)) {
    return <ChooseFileButton uploadStore={uploadStore} label={t('uploads.action.choose')} />;
  }
  const isLinkLost = job.errorCode === 'disconnected' || job.errorCode === 'not-connected';
  return (
    <Button
      label={t(isLinkLost ? 'uploads.action.reconnectAndRetry' : 'common.retry')}
      onPress={() => void uploadStore.startUpload({ shouldReconnect: true })}
    />
  );
});
