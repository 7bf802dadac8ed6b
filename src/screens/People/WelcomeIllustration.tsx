import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StarShape } from '../../components/StarShape';

const ASPECT_RATIO = 1.65;

/** Positions and sizes are fractions of the illustration's height. */
const STARS = [
  { left: 0.32, top: 0, size: 1, rotate: '-8deg', hasShadow: true },
  { left: 0.02, top: 0.1, size: 0.18, rotate: '-14deg', hasShadow: false },
  { left: 0.1, top: 0.72, size: 0.11, rotate: '10deg', hasShadow: false },
  { left: 1.42, top: 0.14, size: 0.14, rotate: '18deg', hasShadow: false },
  { left: 1.4, top: 0.66, size: 0.22, rotate: '12deg', hasShadow: false },
];

export function WelcomeIllustration({ height }: { height: number }): ReactNode {
  return (
    <View style={{ alignSelf: 'center', width: height * ASPECT_RATIO, height }}>
      {STARS.map(({ left, top, size, rotate, hasShadow }) => (
        <View
          key={left}
          style={{
            position: 'absolute',
            left: left * height,
            top: top * height,
            transform: [{ rotate }],
          }}
        >
          <StarShape size={size * height} hasShadow={hasShadow} />
        </View>
      ))}
    </View>
  );
}
