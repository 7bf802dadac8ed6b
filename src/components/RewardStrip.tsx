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
  /** Centres the picture above the text. */
  isStacked?: boolean;
}

/** The bottom section of a goal card. Renders nothing for a goal without a reward. */
export function RewardStrip({
  goal: { rewardEmoji, rewardText, status },
  emojiSize,
  isStacked = false,
}: RewardStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reward = rewardText ?? rewardEmoji;
  if (reward === null) return null;

  const caption = t(status === 'achieved' ? 'goals.earned' : 'goals.workingFor');
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption}: ${reward}`}
      style={[styles.strip, isStacked && styles.stacked]}
    >
      {rewardEmoji ? (
        <Emoji emoji={rewardEmoji} size={emojiSize} />
      ) : (
        <Icon glyph={GiftIcon} size={emojiSize * 0.75} />
      )}
      <View style={isStacked ? styles.stackedText : layoutStyles.fill}>
        <Text variant="overline" color="textSecondary" isCentered={isStacked}>
          {caption}
        </Text>
        {rewardText !== null && (
          <Text variant={isStacked ? 'heading' : 'title'} isCentered={isStacked}>
            {rewardText}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    ...layoutStyles.row,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceAccent,
  },
  stacked: { flexDirection: 'column', justifyContent: 'center', paddingVertical: SPACING.lg },
  stackedText: { alignSelf: 'stretch', gap: SPACING.xs },
}));
