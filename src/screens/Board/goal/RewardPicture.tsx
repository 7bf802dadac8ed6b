import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { RewardSymbol } from '../../../components/RewardSymbol';
import type { ColorKey } from '../../../domain/person';
import type { Reward } from '../../../domain/reward';
import { layoutStyles } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { BORDER_WIDTH } from '../../../theme/tokens';

const MIN_THICK_BORDER_SIZE = 72;

interface RewardPictureProps {
  /** Null draws a trophy. */
  reward: Reward | null;
  colorKey: ColorKey;
  size: number;
}

export function RewardPicture({ reward, colorKey, size }: RewardPictureProps): ReactNode {
  const { colors, boxShadow } = useTheme();
  const isLarge = size >= MIN_THICK_BORDER_SIZE;
  return (
    <View
      aria-hidden
      style={{
        ...layoutStyles.centered,
        width: size,
        height: size,
        borderWidth: isLarge ? BORDER_WIDTH.thick : BORDER_WIDTH.medium,
        borderRadius: size * 0.15,
        borderColor: colors.onPerson,
        backgroundColor: colors[colorKey],
        boxShadow,
        transform: [{ rotate: '-3deg' }],
      }}
    >
      {reward ? (
        <RewardSymbol reward={reward} size={size * 0.62} iconColor="onPerson" />
      ) : (
        <Icon glyph={TrophyIcon} color="onPerson" size={size * 0.62} />
      )}
    </View>
  );
}
