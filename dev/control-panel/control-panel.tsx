import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { FormattersContext } from '../../src/i18n/formatters-context';
import { HapticsContext } from '../../src/ui/haptics-context';
import { Text } from '../../src/ui/text';
import { SPACING } from '../../src/ui/theme';
import { NextStepHint } from './next-step-hint';
import type { PanelProps, PanelSection } from './panel-section';
import { SectionTabs } from './section-tabs';
import { SimulatedBandView } from './simulated-band-view';

const sectionModules = require.context('./sections', false, /\.section\.tsx$/);
const SECTIONS = sectionModules
  .keys()
  .map((key) => sectionModules<{ section: PanelSection }>(key).section)
  .sort((left, right) => left.sortIndex - right.sortIndex);

export function ControlPanel({ harness }: PanelProps) {
  const [section, setSection] = useState(SECTIONS[0]);
  const { localization, platform } = harness.services;

  return (
    <I18nextProvider i18n={localization.i18n}>
      <FormattersContext value={localization.formatters}>
        <HapticsContext value={platform.haptics}>
          <View style={styles.columns}>
            <View style={styles.bandColumn}>
              <SimulatedBandView harness={harness} />
              <NextStepHint harness={harness} />
            </View>
            <View style={styles.controlColumn}>
              <Text variant="screenTitle" role="heading">
                Simulator
              </Text>
              <SectionTabs sections={SECTIONS} selectedSection={section} onSelect={setSection} />
              {section && (
                <LayoutAnimationConfig key={section.title} skipEntering skipExiting>
                  <View style={styles.section}>
                    <section.Component harness={harness} />
                  </View>
                </LayoutAnimationConfig>
              )}
            </View>
          </View>
        </HapticsContext>
      </FormattersContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 24 },
  section: { gap: SPACING.gap },
  bandColumn: { flexGrow: 1, flexBasis: 300, gap: SPACING.gap },
  controlColumn: { flexGrow: 100, flexShrink: 1, flexBasis: 340, gap: SPACING.gap },
});
