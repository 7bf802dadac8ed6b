import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FontScaleContext } from './layout';

/** Provides the device's window size, safe-area insets and font scale. */
export function DeviceMetricsProvider({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </SafeAreaProvider>
  );
}
