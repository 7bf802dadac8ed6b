import { useEffect } from 'react';

import { runBestEffort } from '../services/runBestEffort';
import { useServices } from './useServices';

/** Prevents the display from sleeping while `isEnabled` is true. */
export function useKeepAwake(isEnabled: boolean): void {
  const services = useServices();
  useEffect(() => {
    if (!isEnabled) return undefined;
    void runBestEffort(() => services.setKeepAwake(true));
    return () => void runBestEffort(() => services.setKeepAwake(false));
  }, [isEnabled, services]);
}
