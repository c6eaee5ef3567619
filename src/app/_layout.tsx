import { LocaleProvider, Stack } from 'expo-router';

import { useTheme } from '../ui/theme';
import { useIsRightToLeft } from '../ui/use-is-right-to-left';

export default function RootLayout() {
  const contentStyle = { backgroundColor: useTheme().colors.background };

  return (
    <LocaleProvider direction={useIsRightToLeft() ? 'rtl' : 'ltr'}>
      <Stack screenOptions={{ headerShown: false, contentStyle }} />
    </LocaleProvider>
  );
}
