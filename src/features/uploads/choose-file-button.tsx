import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import type { UploadStore } from './upload-store';

interface ChooseFileButtonProps {
  uploadStore: UploadStore;
  label: string;
}

export const ChooseFileButton = observer(function ChooseFileButton(props: ChooseFileButtonProps) {
  const { uploadStore, label } = props;
  const { t } = useTranslation();

  return (
    <>
      {uploadStore.pickerState === 'failed' && (
        <Banner tone="red" message={t('uploads.error.unreadable')} />
      )}
      <Button
        label={label}
        icon="folder-open-outline"
        isLoading={uploadStore.pickerState === 'open'}
        onPress={() => void uploadStore.chooseFile()}
      />
    </>
  );
});
