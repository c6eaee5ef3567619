import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BAND_MODELS } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import { MAX_EXPANDED_BYTES, MAX_FILE_BYTES } from '../../band/upload/upload-types';
import { useFormatters } from '../../i18n/formatters-context';
import { BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import type { IconName } from '../../ui/icon';
import { ProgressRing } from '../../ui/progress-ring';
import { Text } from '../../ui/text';
import { HERO_THEME, SPACING, type Tone } from '../../ui/theme';
import { describeProgress, describeSize, type TextContext } from './describe-upload';
import { KIND_STYLES } from './kind-styles';
import { MIN_BATTERY_PERCENT } from './upload-checks';
import type { FailureCode, UploadJob } from './upload-job';
import type { UploadStore } from './upload-store';

const ERROR_ICONS: Partial<Record<FailureCode, IconName>> = {
  'battery-low': 'battery-alert-variant-outline',
  'band-battery-low': 'battery-alert-variant-outline',
  'not-connected': 'bluetooth-off',
  disconnected: 'bluetooth-off',
  'version-unconfirmed': 'help-circle-outline',
};

const WAITING_STYLE = { tone: 'primary', isWaiting: true } as const;

interface UploadHeroProps {
  uploadStore: UploadStore;
  job: UploadJob;
  band: Band;
}

interface JobStatus {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  isWaiting?: boolean;
}

function describeError(title: string, code: FailureCode, band: Band, context: TextContext) {
  const message = context.t(`uploads.error.${code}`, {
    model: BAND_MODELS[band.modelId].displayName,
    minPercent: MIN_BATTERY_PERCENT,
    maxSize: describeSize(MAX_FILE_BYTES, context),
    maxExpandedSize: describeSize(MAX_EXPANDED_BYTES, context),
  });
  return { title, message, icon: ERROR_ICONS[code] ?? 'alert-outline', tone: 'red' } as const;
}

function describeStatus(props: UploadHeroProps, context: TextContext): JobStatus {
  const { uploadStore, band } = props;
  const { state, kind, errorCode } = props.job;
  const { t } = context;
  if (errorCode) {
    const titleKey = errorCode === 'version-unconfirmed' ? 'unconfirmed' : 'failed';
    return describeError(t(`uploads.status.${titleKey}`), errorCode, band, context);
  }
  if (state === 'idle' && uploadStore.refusalCode) {
    const titleKey = uploadStore.hasUsableFile ? 'blocked' : 'refused';
    return describeError(t(`uploads.status.${titleKey}`), uploadStore.refusalCode, band, context);
  }
  if (kind === null) {
    const message = t('uploads.status.validatingMessage');
    return { title: t('uploads.status.validating'), message, icon: 'magnify', ...WAITING_STYLE };
  }
  if (state === 'uploading') {
    const message = t('uploads.progress.restartHint');
    return { title: t('uploads.progress.restarting'), message, icon: 'restart', ...WAITING_STYLE };
  }
  if (state === 'cancelled') {
    const message = t('uploads.status.cancelledMessage');
    return { title: t('uploads.status.cancelled'), message, icon: 'cancel', tone: 'neutral' };
  }
  if (state === 'done') {
    const version = band.firmwareVersion ?? props.job.version;
    const message = t(`uploads.kind.${kind}.doneMessage`, { version });
    return { title: t(`uploads.kind.${kind}.done`), message, icon: 'check-bold', tone: 'primary' };
  }
  const message = t('uploads.status.readyMessage');
  return { ...KIND_STYLES[kind], title: t('uploads.status.ready'), message, tone: 'primary' };
}

export const UploadHero = observer(function UploadHero(props: UploadHeroProps) {
  const { uploadStore, job, band } = props;
  const { t } = useTranslation();
  const context = { t, formatters: useFormatters() };
  const { percent, status } = describeProgress(uploadStore, context);

  if (job.kind !== null && percent !== null) {
    return (
      <HeroCard contentStyle={styles.progressContent}>
        <ProgressRing
          label={t(`uploads.kind.${job.kind}.sending`)}
          progress={percent / 100}
          size={208}
        >
          <Text variant="figure">{t('common.percent', { value: percent })}</Text>
          <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.3} style={styles.status}>
            {status}
          </Text>
        </ProgressRing>
        <Text variant="caption" tone="neutral" isCentered aria-live="polite">
          {t(job.isCommitted ? 'uploads.progress.cannotCancel' : 'uploads.progress.keepClose')}
        </Text>
      </HeroCard>
    );
  }

  const { title, message, icon, tone, isWaiting } = describeStatus(props, context);
  const color = HERO_THEME.tones[tone].foreground;
  const displayName = uploadStore.recognizedFile?.displayName;
  const illustration = (
    <BandIllustration model={BAND_MODELS[band.modelId]} width={84}>
      <BandIconFace icon={icon} color={color} />
      {isWaiting && <ActivityIndicator color={color} style={styles.spinner} />}
    </BandIllustration>
  );
  return (
    <HeroCard
      illustration={illustration}
      isIllustrationDecorative
      isInactive={tone !== 'primary'}
      style={styles.statusCard}
    >
      <View aria-live="polite" style={styles.statusTexts}>
        {displayName ? (
          <Text variant="label" tone="neutral" numberOfLines={2}>
            {displayName}
          </Text>
        ) : null}
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        <Text tone="neutral">{message}</Text>
      </View>
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  progressContent: { alignItems: 'center', gap: SPACING.gap, paddingVertical: 24 },
  status: { maxWidth: 144, textAlign: 'center' },
  statusCard: { minHeight: 216 },
  statusTexts: { flexGrow: 1, justifyContent: 'center', gap: 6 },
  spinner: { marginTop: SPACING.gap },
});
