import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandTextStore } from '../../alerts/band-text-store';
import { limitAlertText } from '../../alerts/format-alert';
import type { BandConnection } from '../../band/band-connection';
import { MAX_BODY_LENGTH } from '../../band/outbound-alert';
import { BandAlertFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { HeroCard } from '../../ui/hero-card';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { TestAlertButton } from '../alert-style/test-alert-button';
import { DirectionSection } from './direction-section';
import { EmojiSection } from './emoji-section';
import { ScriptsCard } from './scripts-card';

interface BandTextScreenProps {
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
}

export const BandTextScreen = observer(function BandTextScreen(props: BandTextScreenProps) {
  const { alertQueue, bandConnection, bandTextStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const [sampleBody, setSampleBody] = useState(t('bandText.sampleBody'));
  const { model } = bandConnection;
  const { settings } = bandTextStore;

  if (!model || !settings) {
    return (
      <Screen title={t('bandText.title')}>
        <EmptyState
          illustration={<IconIllustration icon="format-font" />}
          title={t('bandText.unpairedTitle')}
          message={t('bandText.unpairedMessage')}
          action={{ label: t('alertStyle.test.pair'), onPress: () => router.push('/pair') }}
        />
      </Screen>
    );
  }

  const sampleText = limitAlertText({ title: t('bandText.sampleTitle'), body: sampleBody });
  const { title, body } = bandTextStore.previewText(sampleText);
  const conversionKey = body === sampleText.body ? 'bandText.unchanged' : 'bandText.converted';
  const isTruncated = bandTextStore.isBodyTruncated(sampleText);

  const illustration = (
    <View
      accessible
      role="img"
      aria-label={t('alertStyle.previewLabel', { title, body })}
      style={styles.preview}
    >
      <BandIllustration model={model}>
        <BandAlertFace iconId="message" title={title} body={body} />
      </BandIllustration>
    </View>
  );
  const footer = (
    <TestAlertButton
      alertQueue={alertQueue}
      bandConnection={bandConnection}
      request={{ kind: 'status', iconId: 'message', ...sampleText }}
    />
  );

  return (
    <Screen title={t('bandText.title')} footer={footer}>
      <HeroCard illustration={illustration} contentStyle={styles.heroContent}>
        <TextField
          label={t('bandText.sampleLabel')}
          multiline
          maxLength={MAX_BODY_LENGTH}
          value={sampleBody}
          helperText={t(isTruncated ? 'alertStyle.truncated' : conversionKey)}
          onChangeText={setSampleBody}
        />
      </HeroCard>
      <EmojiSection bandConnection={bandConnection} bandTextStore={bandTextStore} />
      <ScriptsCard bandTextStore={bandTextStore} model={model} settings={settings} />
      <DirectionSection bandTextStore={bandTextStore} settings={settings} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  heroContent: { justifyContent: 'center' },
  preview: { flexGrow: 1 },
});
