import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BAND_MODELS } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import type { RecognizedFile } from '../../band/upload/upload-types';
import type { Translate } from '../../i18n/localization';
import { Icon } from '../../ui/icon';
import { Row, RowGroup } from '../../ui/row';
import { useTheme } from '../../ui/theme';
import { describeFile } from './describe-upload';
import { MIN_BATTERY_PERCENT, type UploadCheck } from './upload-checks';

const RESULT_STYLES = {
  passed: { icon: 'check-circle', tone: 'primary' },
  warning: { icon: 'help-circle', tone: 'amber' },
  failed: { icon: 'close-circle', tone: 'red' },
} as const;

interface CheckListProps {
  checks: readonly UploadCheck[];
  file: RecognizedFile | null;
  band: Band;
}

function getCheckTitle(check: UploadCheck, { file, band }: CheckListProps, t: Translate): string {
  if (!file) return t('uploads.checkTitle.unusableFile');
  switch (check.subject) {
    case 'file':
      return describeFile(file.payload.kind, file.payload.version, t);
    case 'model':
      return getModelTitle(file, t);
    case 'installedFirmware':
      return t('uploads.checkTitle.requiredFirmware', { version: file.requiredFirmwareVersion });
    case 'band':
      return BAND_MODELS[band.modelId].displayName;
    case 'battery':
      return band.batteryPercent === null
        ? t('uploads.checkTitle.unknownBattery')
        : t('uploads.checkTitle.battery', { percent: band.batteryPercent });
  }
}

function getModelTitle({ modelCheck, targetModelId }: RecognizedFile, t: Translate): string {
  if (modelCheck === 'uncertain') return t('uploads.checkTitle.unknownModel');
  if (targetModelId === null) return t('uploads.checkTitle.otherModel');
  return t('uploads.checkTitle.targetModel', { model: BAND_MODELS[targetModelId].displayName });
}

export function CheckList(props: CheckListProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const model = BAND_MODELS[props.band.modelId].displayName;

  return (
    <RowGroup>
      {props.checks.map((check) => {
        const { icon, tone } = RESULT_STYLES[check.result];
        return (
          <Row
            key={check.subject}
            title={getCheckTitle(check, props, t)}
            subtitle={t(`uploads.check.${check.code}`, { model, minPercent: MIN_BATTERY_PERCENT })}
            subtitleTone={check.result === 'passed' ? 'neutral' : tone}
            trailing={
              <View accessible role="img" aria-label={t(`uploads.checkResult.${check.result}`)}>
                <Icon name={icon} color={tones[tone].foreground} />
              </View>
            }
          />
        );
      })}
    </RowGroup>
  );
}
