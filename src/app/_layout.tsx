import { type ErrorBoundaryProps, LocaleProvider, Stack, useRouter } from 'expo-router';

import { RecoveryScreen } from '../features/settings/recovery-screen';
import { useServices } from '../services/services-context';
import { useTheme } from '../ui/theme';
import { useIsRightToLeft } from '../ui/use-is-right-to-left';

/** Replaces the whole navigator after an error in a layout. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <RecoveryScreen platform={useServices().platform} error={error} onRetry={retry} />;
}

/** Replaces one screen, so that the navigator and every other screen stay usable. */
function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const router = useRouter();

  return (
    <RecoveryScreen
      platform={useServices().platform}
      error={error}
      onRetry={retry}
      onGoHome={() => router.replace('/')}
    />
  );
}

export default function RootLayout() {
  const contentStyle = { backgroundColor: useTheme().colors.background };

  return (
    <LocaleProvider direction={useIsRightToLeft() ? 'rtl' : 'ltr'}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle }}
        unstable_screenErrorBoundary={ScreenErrorBoundary}
      />
    </LocaleProvider>
  );
}
