import '../dev-window';

import { registerRootComponent } from 'expo';
import { useEffect, useReducer, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../src/ui/banner';
import { LoadingState } from '../../src/ui/empty-state';
import { LIGHT_THEME, useTheme } from '../../src/ui/theme';
import { ThemeProvider } from '../../src/ui/theme-provider';
import { useAppFonts } from '../../src/ui/use-app-fonts';
import { ControlPanel } from './control-panel';

// The fakes live in the iframe and are not observable, so the panel polls them.
const POLL_INTERVAL_MS = 200;
const PHONE_URL = location.href;

function PanelContent({ appHarness, startupError }: Pick<Window, 'appHarness' | 'startupError'>) {
  if (appHarness) return <ControlPanel harness={appHarness} />;
  if (!startupError) return <LoadingState label="Starting the simulated phone…" />;
  return (
    <Banner
      tone="red"
      title="The simulated phone did not start"
      message={startupError}
      action={{ label: 'Start from a fresh install', onPress: () => location.assign('/') }}
    />
  );
}

function DevPage() {
  const { colors } = useTheme();
  const phoneHeight = Math.max(640, Math.min(840, useWindowDimensions().height - 64));
  const [iframe, setIframe] = useState<HTMLIFrameElement | null>(null);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(requestRender, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  const phoneWindow = iframe?.contentWindow;

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <View style={styles.phone}>
        <iframe
          ref={setIframe}
          title="Phone"
          src={PHONE_URL}
          style={{ width: 392, height: phoneHeight, border: 0 }}
        />
      </View>
      <View style={styles.panel}>
        <PanelContent
          appHarness={phoneWindow?.appHarness}
          startupError={phoneWindow?.startupError}
        />
      </View>
    </ScrollView>
  );
}

export function startControlPanel(): void {
  registerRootComponent(function DevRoot() {
    const areFontsReady = useAppFonts();
    return <ThemeProvider preference="system">{areFontsReady && <DevPage />}</ThemeProvider>;
  });
}

const styles = StyleSheet.create({
  page: {
    padding: 24,
    gap: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  phone: {
    borderRadius: 40,
    borderWidth: 8,
    borderColor: LIGHT_THEME.colors.text,
    overflow: 'hidden',
    boxShadow: '0 0 0 2px #55635D, 0 18px 40px rgba(16, 24, 21, 0.25)',
  },
  panel: { flexGrow: 1, flexShrink: 1, flexBasis: 340, maxWidth: 860 },
});
