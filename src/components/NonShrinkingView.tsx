import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FontScaleContext, useLayout } from '../theme/layout';

/**
 * Keeps the greatest height that `children` have had, so that shorter text does not move the
 * controls below it during repeated taps. A new window width, text size or language resets it.
 */
export function NonShrinkingView({ children }: PropsWithChildren): ReactNode {
  const { i18n } = useTranslation();
  const layoutKey = [useLayout().width, use(FontScaleContext), i18n.language].join();
  const [measured, setMeasured] = useState({ layoutKey, height: 0 });
  return (
    <View
      key={layoutKey}
      onLayout={(event) => setMeasured({ layoutKey, height: event.nativeEvent.layout.height })}
      style={measured.layoutKey === layoutKey && { minHeight: measured.height }}
    >
      {children}
    </View>
  );
}
