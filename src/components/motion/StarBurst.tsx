import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { layoutStyles } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/motion';
import { StarShape } from '../StarShape';
import type { Burst } from './useBurst';

/**
 * End positions and sizes, as fractions of the burst's radius. The burst is wider than it is tall,
 * so that it stays clear of a header above it and a caption below it.
 */
const PARTICLES = [
  { x: 0.34, y: -0.7, size: 0.15 },
  { x: 0.64, y: -0.54, size: 0.26 },
  { x: 0.98, y: -0.3, size: 0.17 },
  { x: 0.88, y: 0.2, size: 0.28 },
  { x: 0.72, y: 0.6, size: 0.18 },
  { x: -0.68, y: 0.56, size: 0.24 },
  { x: -0.96, y: 0.2, size: 0.2 },
  { x: -1, y: -0.24, size: 0.15 },
  { x: -0.68, y: -0.52, size: 0.29 },
  { x: -0.34, y: -0.7, size: 0.17 },
];
const MIN_PARTICLE_SIZE = 12;

interface ParticleProps {
  progress: SharedValue<number>;
  endX: number;
  endY: number;
  size: number;
}

const Particle = memo(function Particle({ progress, endX, endY, size }: ParticleProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const easedProgress = 1 - (1 - progress.get()) ** 4;
    const travelRatio = interpolate(easedProgress, [0, 1], [0.35, 1]);
    return {
      opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
      transform: [
        { translateX: endX * travelRatio },
        { translateY: endY * travelRatio },
        { rotate: `${endX * easedProgress * 2}deg` },
      ],
    };
  });

  return (
    <Animated.View testID="burst-particle" style={[layoutStyles.overlay, animatedStyle]}>
      <StarShape size={size} />
    </Animated.View>
  );
});

interface StarBurstProps extends PropsWithChildren {
  burst: Burst;
  radius: number;
}

/** Pops `children` and sends small stars out from behind them. With reduced motion, fades them. */
export function StarBurst({
  burst: { progress, hasStarted },
  radius,
  children,
}: StarBurstProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? interpolate(progress.get(), [0, 1], [0.35, 1]) : 1,
    transform: [
      {
        scale: isMotionReduced
          ? 1
          : interpolate(progress.get(), [0, 0.08, 0.22, 0.32, 1], [1, 1.16, 0.97, 1, 1]),
      },
    ],
  }));

  return (
    <View>
      {/* Mounted at the first burst, so that a long list of cards has no idle particles. */}
      {hasStarted &&
        !isMotionReduced &&
        PARTICLES.map(({ x, y, size }, index) => (
          <Particle
            key={index}
            progress={progress}
            endX={radius * x}
            endY={radius * y}
            size={Math.max(MIN_PARTICLE_SIZE, radius * size)}
          />
        ))}
      <Animated.View testID="burst-target" style={animatedStyle}>
        {children}
      </Animated.View>
    </View>
  );
}
