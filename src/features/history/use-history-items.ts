import { useIsFocused } from 'expo-router';
import { reaction } from 'mobx';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { HistoryItem } from './entry-status';
import type { HistoryStore } from './history-store';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/**
 * The items from `startMs` on, updated only while the screen is visible. A screen stays mounted
 * behind other screens and apps, where listing them would add to the cost of every notification.
 */
export function useHistoryItems(historyStore: HistoryStore, startMs?: number): HistoryItem[] {
  const [items, setItems] = useState(() => historyStore.listItems(startMs));
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';

  useEffect(() => {
    if (!isVisible) return undefined;
    return reaction(
      () => historyStore.listItems(startMs),
      (currentItems) => setItems(currentItems),
      // Deferring to a microtask lists the items once for a burst of synchronous changes.
      { fireImmediately: true, scheduler: (update) => void Promise.resolve().then(update) },
    );
  }, [historyStore, startMs, isVisible]);

  return items;
}
