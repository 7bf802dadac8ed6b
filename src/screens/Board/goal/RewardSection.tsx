import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { FadeIn } from '../../../components/motion/FadeIn';
import { LandingBounce } from '../../../components/motion/LandingBounce';
import type { Flight } from '../../../components/motion/useFlight';
import { Pressable } from '../../../components/Pressable';
import { getRewardLabel } from '../../../components/RewardSymbol';
import { Text } from '../../../components/Text';
import type { ColorKey } from '../../../domain/person';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles } from '../../../theme/layout';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import type { GoalCardLayout } from '../layout/goalCardLayout';
import type { FeaturedReward } from './featuredReward';
import { RewardPicture } from './RewardPicture';

const EARNED_BOUNCE_HEIGHT = 14;

interface RewardSectionProps {
  featured: FeaturedReward;
  colorKey: ColorKey;
  layout: GoalCardLayout;
  flight: Flight;
  hasAlternatives: boolean;
  /** Undefined if the reward cannot change. */
  onPress?: () => void;
  /** Defined while a milestone is shown as earned. */
  onDismiss?: () => void;
}

export function RewardSection({
  featured: { reward, isEarned, isJustEarned, remainingStarCount },
  colorKey,
  layout: { padding, rewardColumnWidth, reward: rewardLayout },
  flight,
  hasAlternatives,
  onPress,
  onDismiss,
}: RewardSectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pictureSize, isStacked, textVariant } = rewardLayout;
  const pendingCaption =
    remainingStarCount === null
      ? t('goals.workingFor')
      : t('board.reward.remaining', { count: remainingStarCount });
  const caption = isEarned ? t('celebration.earned') : pendingCaption;
  const label = reward
    ? t('board.figureLabel', { title: caption, value: getRewardLabel(reward) })
    : caption;
  const hasSwapIcon = hasAlternatives && onPress !== undefined && onDismiss === undefined;

  const content = (
    <>
      <LandingBounce flight={flight} height={isJustEarned ? EARNED_BOUNCE_HEIGHT : 0}>
        <RewardPicture reward={reward} colorKey={colorKey} size={pictureSize} />
      </LandingBounce>
      <FadeIn key={String(isEarned)} style={isStacked ? styles.stackedText : styles.besideText}>
        <Text
          variant={isEarned ? 'badge' : 'overline'}
          color={isEarned ? 'onStar' : 'textSecondary'}
          isCentered={isStacked}
          style={isEarned && styles.earnedBadge}
        >
          {caption}
        </Text>
        {reward?.text && (
          <Text variant={textVariant} isCentered={isStacked} style={styles.name}>
            {reward.text}
          </Text>
        )}
      </FadeIn>
    </>
  );
  const contentStyle = [
    isStacked ? styles.stacked : styles.beside,
    { padding },
    !isStacked && (hasAlternatives || onDismiss) && { paddingRight: MIN_TARGET_SIZE },
  ];
  const cornerStyle = [styles.corner, !isStacked && styles.centeredCorner];

  return (
    <View
      style={[
        styles.section,
        isEarned && styles.earned,
        rewardColumnWidth === null ? styles.above : [styles.column, { width: rewardColumnWidth }],
      ]}
    >
      {onPress ? (
        <Pressable
          label={label}
          accessibilityHint={t('board.reward.changeHint')}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
          {hasSwapIcon && (
            <View testID="swap-icon" style={cornerStyle}>
              <Icon glyph={SwapIcon} />
            </View>
          )}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={label} style={contentStyle}>
          {content}
        </View>
      )}
      {onDismiss && (
        <View style={cornerStyle}>
          <IconButton icon={XIcon} label={t('common.close')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { borderColor: colors.outline, backgroundColor: colors.surfaceAccent },
  earned: { backgroundColor: colors.surfacePositive },
  above: { flexGrow: 1, borderBottomWidth: BORDER_WIDTH.medium },
  column: { borderRightWidth: BORDER_WIDTH.medium },
  stacked: { ...layoutStyles.centered, flexGrow: 1, gap: SPACING.md },
  beside: { ...layoutStyles.row, flexGrow: 1, gap: SPACING.lg },
  stackedText: { alignItems: 'center', alignSelf: 'stretch' },
  besideText: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  earnedBadge: {
    maxWidth: '100%',
    overflow: 'hidden',
    marginBottom: SPACING.xs / 2,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH.thin,
    borderRadius: RADIUS.control,
    borderColor: colors.onStar,
    backgroundColor: colors.star,
  },
  corner: {
    ...layoutStyles.centered,
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
  centeredCorner: { bottom: 0 },
}));
