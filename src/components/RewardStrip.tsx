import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Goal } from '../domain/goal';
import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import { BORDER_WIDTH, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Emoji, Text } from './Text';

interface RewardStripProps {
  goal: Goal;
  emojiSize: number;
}

/** The bottom section of a goal card. Renders nothing for a goal without a reward. */
export function RewardStrip({
  goal: { rewardEmoji, rewardText, status },
  emojiSize,
}: RewardStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reward = rewardText ?? rewardEmoji;
  if (reward === null) return null;

  const caption = t(status === 'achieved' ? 'goals.earned' : 'goals.workingFor');
  return (
    <View accessible role="group" aria-label={`${caption}: ${reward}`} style={styles.strip}>
      {rewardEmoji ? (
        <Emoji emoji={rewardEmoji} size={emojiSize} />
      ) : (
        <Icon glyph={GiftIcon} size={28} />
      )}
      <View style={layoutStyles.fill}>
        <Text variant="overline" color="textSecondary">
          {caption}
        </Text>
        {rewardText !== null && <Text variant="title">{rewardText}</Text>}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    ...layoutStyles.row,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceAccent,
  },
}));
