import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FormattersContext } from './i18n/formatters-context';
import type { Services } from './services/create-services';
import { ServicesContext } from './services/services-context';
import { HapticsContext } from './ui/haptics-context';
import { RootView } from './ui/root-view';
import { SnackbarProvider } from './ui/snackbar';
import { ThemeProvider } from './ui/theme-provider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export const AppProviders = observer(function AppProviders(props: AppProvidersProps) {
  const { appearanceSettings, localization, platform } = props.services;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={props.services}>
        <I18nextProvider i18n={localization.i18n}>
          <FormattersContext value={localization.formatters}>
            <HapticsContext value={platform.haptics}>
              <ThemeProvider preference={appearanceSettings.get().theme}>
                <RootView>
                  <SnackbarProvider>{props.children}</SnackbarProvider>
                </RootView>
              </ThemeProvider>
            </HapticsContext>
          </FormattersContext>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
});
