import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '../theme/layout';
import { StarShape } from './StarShape';
import { Text } from './Text';

interface StarCounterProps {
  count: number;
  size: number;
}

/** A star with `count` inside it. The digits shrink to fit. */
export function StarCounter({ count, size }: StarCounterProps): ReactNode {
  const fontSize = size * Math.min(0.32, 0.7 / String(count).length);
  return (
    <View>
      <StarShape size={size} hasShadow />
      <View style={[layoutStyles.overlay, { paddingTop: size * 0.1 }]}>
        <Text variant="display" color="onStar" style={{ fontSize, lineHeight: fontSize * 1.25 }}>
          {count}
        </Text>
      </View>
    </View>
  );
}
