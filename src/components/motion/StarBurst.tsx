import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { layoutStyles } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/motion';
import { StarShape } from '../StarShape';
import type { Burst } from './useBurst';

/** The size of each particle as a fraction of the burst's radius. */
const PARTICLE_SIZE_RATIOS = [0.26, 0.17, 0.22, 0.15, 0.25, 0.18, 0.27, 0.15, 0.22, 0.18];
const MIN_PARTICLE_SIZE = 12;

interface ParticleProps {
  progress: SharedValue<number>;
  angle: number;
  distance: number;
  size: number;
}

const Particle = memo(function Particle({
  progress,
  angle,
  distance,
  size,
}: ParticleProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const easedProgress = 1 - (1 - progress.get()) ** 4;
    const offset = distance * interpolate(easedProgress, [0, 1], [0.35, 1]);
    return {
      opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
      transform: [
        { translateX: Math.sin(angle) * offset },
        { translateY: -Math.cos(angle) * offset },
        { rotate: `${angle + easedProgress * 2}rad` },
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
        PARTICLE_SIZE_RATIOS.map((sizeRatio, index) => (
          <Particle
            key={index}
            progress={progress}
            angle={((index + 0.5) / PARTICLE_SIZE_RATIOS.length) * 2 * Math.PI}
            distance={index % 2 === 0 ? radius : radius * 0.88}
            size={Math.max(MIN_PARTICLE_SIZE, radius * sizeRatio)}
          />
        ))}
      <Animated.View testID="burst-target" style={animatedStyle}>
        {children}
      </Animated.View>
    </View>
  );
}
