import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { BandConnection } from '../../band/band-connection';
import type { BandModel } from '../../band/band-models';
import { useFormatters } from '../../i18n/formatters-context';
import { SECOND_MS } from '../../scheduler/durations';
import type { RecordValue } from '../../storage/record-value';
import { BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { CapabilityNotice } from '../../ui/capability-notice';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { SectionHint } from '../../ui/section-hint';
import { Text } from '../../ui/text';
import { HERO_THEME, RADII, SPACING } from '../../ui/theme';
import { ThresholdRow } from './threshold-row';
import { ANTI_LOSS_SECONDS_RANGE, type ToolSettings } from './tool-settings';

interface AntiLossSectionProps {
  bandConnection: BandConnection;
  toolSettings: RecordValue<ToolSettings>;
}

export const AntiLossSection = observer(function AntiLossSection(props: AntiLossSectionProps) {
  const { bandConnection, toolSettings } = props;
  const { t } = useTranslation();
  const { isAntiLossEnabled, antiLossSeconds } = toolSettings.get();
  const duration = useFormatters().formatDuration(antiLossSeconds * SECOND_MS);
  const { model } = bandConnection;
  const isSupported = bandConnection.hasCapability('antiLoss');

  return (
    <>
      <SectionHeader title={t('tools.sections.safety')} />
      <RowGroup>
        <AntiLossHero model={model} isOn={isAntiLossEnabled && isSupported} duration={duration} />
        <ThresholdRow
          icon="shield-link-variant-outline"
          tone="violet"
          title={t('tools.antiLoss.title')}
          subtitle={t('tools.antiLoss.caption', { duration })}
          isOn={isAntiLossEnabled}
          isDisabled={!isSupported}
          onChange={(isOn) => toolSettings.update({ isAntiLossEnabled: isOn })}
          slider={{
            label: t('tools.antiLoss.slider'),
            value: antiLossSeconds,
            valueText: duration,
            ...ANTI_LOSS_SECONDS_RANGE,
            step: 10,
            onChange: (seconds) => toolSettings.update({ antiLossSeconds: seconds }),
          }}
        />
      </RowGroup>
      <CapabilityNotice capability={bandConnection.getCapability('antiLoss')} model={model} />
      {isSupported && <SectionHint text={t('tools.antiLoss.hint')} />}
    </>
  );
});

function AntiLossHero(props: { model: BandModel | null; isOn: boolean; duration: string }) {
  const { model, isOn, duration } = props;
  const color = isOn ? HERO_THEME.colors.primary : HERO_THEME.colors.mutedText;
  const band = (
    <BandIllustration model={model} width={52}>
      <BandIconFace icon="bluetooth-off" color={color} />
    </BandIllustration>
  );

  return (
    <View aria-hidden>
      <HeroCard
        isInactive={!isOn}
        illustration={band}
        style={styles.hero}
        contentStyle={styles.content}
      >
        <View style={[styles.phone, { borderColor: color }]}>
          <Icon name={isOn ? 'bell-ring' : 'bell-off-outline'} color={color} />
        </View>
        <View style={styles.link}>
          <Text variant="rowTitle" isCentered allowFontScaling={false}>
            {duration}
          </Text>
          <Svg width="100%" height={26}>
            <Line
              x1={2}
              x2="100%"
              y1={6}
              y2={6}
              stroke={color}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray={[0.1, 9]}
            />
          </Svg>
        </View>
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADII.row },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingStart: 24 },
  phone: {
    width: 52,
    height: 96,
    borderWidth: 2,
    borderRadius: 12,
    backgroundColor: HERO_THEME.colors.background,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { flex: 1 },
});
