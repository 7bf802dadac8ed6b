import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { getRewardLabel, RewardSymbol } from '../../components/RewardSymbol';
import { Text } from '../../components/Text';
import type { ColorKey } from '../../domain/person';
import type { Reward } from '../../domain/reward';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, type SizeClass, useLayout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';

const PICTURE_SIZES: Record<SizeClass, number> = { compact: 48, regular: 76, expanded: 96 };
const PICTURE_ONLY_SCALE = 1.25;

interface RewardTileProps {
  reward: Reward;
  colorKey: ColorKey;
  isChecked: boolean;
  onPress: () => void;
}

export function RewardTile({ reward, colorKey, isChecked, onPress }: RewardTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const pictureSize = PICTURE_SIZES[useLayout().sizeClass];

  return (
    <Pressable
      role="radio"
      aria-checked={isChecked}
      label={getRewardLabel(reward)}
      isRaised
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[colorKey] }]}
    >
      <View style={[layoutStyles.centered, { minHeight: pictureSize * 1.25 }]}>
        <RewardSymbol
          reward={reward}
          size={pictureSize * (reward.text === null ? PICTURE_ONLY_SCALE : 1)}
          iconColor="onPerson"
        />
      </View>
      {reward.text !== null && (
        <Text variant="control" color="onPerson" isCentered style={styles.text}>
          {reward.text}
        </Text>
      )}
      {isChecked && (
        <View style={styles.badge}>
          <Icon glyph={CheckIcon} color="onPrimary" size={22} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    ...layoutStyles.centered,
    flexGrow: 1,
    gap: SPACING.xs,
    margin: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
  },
  text: { alignSelf: 'stretch' },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: SPACING.xs,
    borderLeftWidth: BORDER_WIDTH.medium,
    borderBottomWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.primary,
  },
}));
