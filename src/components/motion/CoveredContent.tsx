import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../../theme/layout';
import { FADE_DURATION_MS } from '../../theme/motion';

/** Keeps `children` visible below a view that fades in over them, and then unmounts them. */
export function CoveredContent({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  const [hasFadeEnded, setHasFadeEnded] = useState(false);
  if (hasFadeEnded && !isCovered) setHasFadeEnded(false);

  useEffect(() => {
    if (!isCovered) return undefined;
    const timer = setTimeout(() => setHasFadeEnded(true), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);

  return (
    <View aria-hidden={isCovered} collapsable={false} style={layoutStyles.fill}>
      {!hasFadeEnded && children}
    </View>
  );
}
