import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import {
  type KeyImportErrorCode,
  type KeyImportStore,
  MAX_LOG_MEGABYTES,
} from './key-import-store';

interface KeyImportControlsProps {
  keyImportStore: KeyImportStore;
  onKeyFound: (authKeyHex: string) => void;
}

/** The import button with its progress and error. Unmounting cancels the import. */
export const KeyImportControls = observer(function KeyImportControls({
  keyImportStore,
  onKeyFound,
}: KeyImportControlsProps) {
  const { t } = useTranslation();
  const [errorCode, setErrorCode] = useState<KeyImportErrorCode | null>(null);
  const { progressPercent } = keyImportStore;

  useEffect(() => () => keyImportStore.cancelImport(), [keyImportStore]);

  const importKey = async () => {
    const result = await keyImportStore.importKey();
    setErrorCode(result.status === 'failed' ? result.errorCode : null);
    if (result.status === 'found') onKeyFound(result.authKeyHex);
  };

  return (
    <>
      {errorCode && progressPercent === null && (
        <Banner
          tone="red"
          message={t(`pairing.guide.error.${errorCode}`, { maxMegabytes: MAX_LOG_MEGABYTES })}
        />
      )}
      <Button
        label={
          progressPercent === null
            ? t('pairing.guide.pickLog')
            : t('pairing.guide.reading', { percent: progressPercent })
        }
        icon="file-import-outline"
        isLoading={progressPercent !== null}
        onPress={() => void importKey()}
      />
      {progressPercent !== null && (
        <Button
          label={t('common.cancel')}
          variant="text"
          isCompact
          onPress={() => keyImportStore.cancelImport()}
        />
      )}
    </>
  );
});
