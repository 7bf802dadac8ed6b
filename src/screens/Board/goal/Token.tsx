import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { StarShape } from '../../../components/StarShape';
import { Emoji } from '../../../components/Text';
import { layoutStyles } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { BORDER_WIDTH } from '../../../theme/tokens';

const DASH_COUNT = 14;

interface TokenProps {
  /** The person's `tokenEmoji`. Null draws a star. */
  emoji: string | null;
  size: number;
  /** Draws a dashed placeholder. */
  isEmpty?: boolean;
}

export function Token({ emoji, size, isEmpty = false }: TokenProps): ReactNode {
  const { colors } = useTheme();
  if (emoji === null) return <StarShape size={size} isEmpty={isEmpty} />;

  const radius = size * 0.48 - BORDER_WIDTH.thin;
  const dashLength = (Math.PI * radius) / DASH_COUNT;
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          fill={isEmpty ? colors.surfaceMuted : colors.star}
          stroke={isEmpty ? colors.textSecondary : colors.onStar}
          strokeWidth={BORDER_WIDTH.medium}
          strokeDasharray={isEmpty ? [dashLength, dashLength] : undefined}
        />
      </Svg>
      {!isEmpty && (
        <View style={layoutStyles.overlay}>
          <Emoji emoji={emoji} size={size * 0.56} />
        </View>
      )}
    </View>
  );
}
