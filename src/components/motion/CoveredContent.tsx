import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FADE_DURATION_MS } from '../../theme/motion';

interface CoveredContentProps extends PropsWithChildren {
  /** An absolutely positioned view that fades in, or null. */
  cover: ReactNode;
  minHeight?: number;
}

/** Keeps `children` visible while `cover` fades in over them, and then unmounts them. */
export function CoveredContent({ cover, minHeight, children }: CoveredContentProps): ReactNode {
  const isCovered = cover !== null;
  const [hasFadeEnded, setHasFadeEnded] = useState(false);
  if (hasFadeEnded && !isCovered) setHasFadeEnded(false);

  useEffect(() => {
    if (!isCovered) return undefined;
    const timer = setTimeout(() => setHasFadeEnded(true), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCovered]);

  return (
    <View style={[styles.flexible, { minHeight }]}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.flexible}>
        {!hasFadeEnded && children}
      </View>
      {cover}
    </View>
  );
}

// Unlike `flex: 1`, this keeps the content's height inside a scroll view.
const styles = StyleSheet.create({ flexible: { flexGrow: 1, flexShrink: 1 } });
