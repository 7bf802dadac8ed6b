import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLayout } from '../theme/layout';

/**
 * Keeps the greatest height that `children` have had at the current window width, so that shorter
 * text does not move the controls below it during repeated taps.
 */
export function NonShrinkingView({ children }: PropsWithChildren): ReactNode {
  const { width } = useLayout();
  const [measured, setMeasured] = useState({ width, height: 0 });
  return (
    <View
      onLayout={(event) => setMeasured({ width, height: event.nativeEvent.layout.height })}
      style={measured.width === width && { minHeight: measured.height }}
    >
      {children}
    </View>
  );
}
