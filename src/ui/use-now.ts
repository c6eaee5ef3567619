import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { useFormatters } from '../i18n/formatters-context';

/** Returns the current time, and renders again every `intervalMs` while the app is visible. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useFormatters();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const renderIfVisible = () => {
      if (AppState.currentState !== 'background') requestRender();
    };
    const interval = setInterval(renderIfVisible, intervalMs);
    const subscription = AppState.addEventListener('change', renderIfVisible);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMs]);

  return clock.getNowMs();
}
