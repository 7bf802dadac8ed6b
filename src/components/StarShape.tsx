import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { ColorRole } from '../theme/palettes/palette';
import { useTheme } from '../theme/theme';

const VIEW_BOX_SIZE = 100;
const STAR_PATH = 'M50 6L65.3 32L94.7 38.5L74.7 61L77.6 91L50 79L22.4 91L25.3 61L5.3 38.5L34.7 32Z';

interface StarShapeProps {
  size: number;
  fill?: ColorRole;
  /** Draws a dashed placeholder. */
  isEmpty?: boolean;
  hasShadow?: boolean;
}

export const StarShape = memo(function StarShape({
  size,
  fill = 'star',
  isEmpty = false,
  hasShadow = false,
}: StarShapeProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = (Math.min(4, 1.2 + size / 64) * VIEW_BOX_SIZE) / Math.max(size, 1);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {hasShadow && (
          <Path
            d={STAR_PATH}
            transform="translate(2.5 2.5)"
            fill={colors.shadow}
            stroke={colors.shadow}
            strokeWidth={strokeWidth}
            strokeLinejoin="round"
          />
        )}
        <Path
          d={STAR_PATH}
          fill={isEmpty ? colors.surfaceMuted : colors[fill]}
          stroke={isEmpty ? colors.textSecondary : colors.onStar}
          strokeWidth={strokeWidth}
          strokeDasharray={isEmpty ? [7.5, 7.5] : undefined}
          strokeDashoffset={3.75}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
