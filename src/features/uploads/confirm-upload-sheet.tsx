import { useTranslation } from 'react-i18next';

import type { BandModel } from '../../band/band-models';
import type { UploadKind } from '../../band/upload/upload-types';
import { Row, RowGroup } from '../../ui/row';
import { ConfirmSheet } from '../../ui/sheet';

const FIRMWARE_WARNINGS = [
  { key: 'edition', icon: 'nfc' },
  { key: 'stayClose', icon: 'bluetooth' },
  { key: 'noUndo', icon: 'alert-outline' },
] as const;

interface ConfirmUploadSheetProps {
  kind: UploadKind;
  model: BandModel;
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmUploadSheet({ kind, model, ...sheetProps }: ConfirmUploadSheetProps) {
  const { t } = useTranslation();

  if (kind !== 'firmware') {
    const messageKey = kind === 'watchface' ? 'watchfaceMessage' : 'systemFileMessage';
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('uploads.confirm.uncertainTitle', { model: model.displayName })}
        message={t(`uploads.confirm.${messageKey}`)}
        confirmLabel={t('uploads.confirm.installAnyway')}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('uploads.confirm.firmwareTitle')}
      message={t('uploads.confirm.firmwareMessage')}
      confirmLabel={t('uploads.kind.firmware.title')}
      isDestructive
    >
      <RowGroup>
        {FIRMWARE_WARNINGS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            tone="amber"
            title={t(`uploads.confirm.${key}`)}
            subtitle={t(`uploads.confirm.${key}Hint`)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
