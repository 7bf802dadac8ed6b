import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '../store/hooks/redux';
import { maintainDatabase } from '../store/thunks/startup';

/** Maintains the database while the app is in the background. Returning to the app interrupts it. */
export function DatabaseMaintenance(): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let controller = new AbortController();
    const subscription = AppState.addEventListener('change', (appState) => {
      controller.abort();
      if (appState !== 'background') return;
      controller = new AbortController();
      void dispatch(maintainDatabase(controller.signal));
    });
    return () => subscription.remove();
  }, [dispatch]);
  return null;
}
