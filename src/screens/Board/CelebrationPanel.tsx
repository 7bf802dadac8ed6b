import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { CelebrationSurface } from '../../components/motion/CelebrationSurface';
import { DriftingStars } from '../../components/motion/DriftingStars';
import type { Burst } from '../../components/motion/useBurst';
import type { Flight } from '../../components/motion/useFlight';
import { Text } from '../../components/Text';
import { getGoalReward, type Goal } from '../../domain/goal';
import { getTokenSlotRange } from '../../domain/goalSegments';
import type { Person } from '../../domain/person';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { CelebrationPicture } from './CelebrationPicture';
import { TokenSlots } from './goal/TokenSlots';
import type { BoardLayout } from './layout/boardLayout';
import { calculateCelebrationLayout } from './layout/celebrationLayout';
import { useBoardMetrics } from './layout/useBoardMetrics';
import { RestartActions } from './RestartActions';

interface CelebrationPanelProps {
  person: Person;
  goal: Goal;
  boardLayout: BoardLayout;
  burst: Burst;
  flight: Flight;
  onDismiss: () => void;
}

/** Covers the Board's body, and keeps the full row of tokens. */
export function CelebrationPanel({
  person,
  goal,
  boardLayout,
  burst,
  flight,
  onDismiss,
}: CelebrationPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sizeClass, isLandscapePhone, isLargeText } = useLayout();
  const metrics = useBoardMetrics();
  const headline = t('celebration.headline', { name: person.name });
  const caption = t('celebration.overline', { title: goal.title, target: goal.targetStars });
  const { gap, pictureSize, isStacked, headlineVariant, rewardVariant, slotArea } =
    calculateCelebrationLayout({ goal, headline, caption }, boardLayout, metrics);
  const isCompact = sizeClass === 'compact';
  const bottomPadding = isCompact ? SPACING.md : SPACING.xxl;

  const picture = (
    <CelebrationPicture
      person={person}
      reward={getGoalReward(goal, 'main')}
      size={pictureSize}
      burst={burst}
    />
  );

  return (
    <CelebrationSurface style={[styles.panel, !isLandscapePhone && styles.aboveFooter]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { gap, paddingVertical: gap }]}
      >
        <View style={isStacked ? { gap } : styles.messageRow}>
          {isStacked ? (
            <DriftingStars maxStarSize={pictureSize * 0.22} style={styles.stars}>
              {picture}
            </DriftingStars>
          ) : (
            picture
          )}
          <View style={isStacked ? { gap } : layoutStyles.fill}>
            <Text
              role="heading"
              variant={headlineVariant}
              color="onCelebration"
              isCentered={isStacked}
            >
              {headline}
            </Text>
            {goal.rewardText !== null && (
              <View style={[layoutStyles.row, isStacked && layoutStyles.centered]}>
                {isStacked && <Icon glyph={GiftIcon} color="onCelebration" />}
                <Text variant={rewardVariant} color="onCelebration" style={layoutStyles.shrink}>
                  {goal.rewardText}
                </Text>
              </View>
            )}
          </View>
        </View>
        <View style={styles.tokenRow}>
          <TokenSlots
            range={getTokenSlotRange(goal)}
            area={slotArea}
            tokenEmoji={person.tokenEmoji}
            flight={flight}
          />
          <Text variant="overline" color="textSecondary" isCentered style={styles.caption}>
            {caption}
          </Text>
        </View>
      </ScrollView>
      <View
        style={[
          styles.actions,
          { paddingBottom: isLandscapePhone ? metrics.bottomPadding : bottomPadding },
        ]}
      >
        <RestartActions
          goal={goal}
          size={isCompact || isLargeText ? 'small' : 'medium'}
          secondaryTitle={t('common.done')}
          onSecondaryPress={onDismiss}
        />
      </View>
    </CelebrationSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { position: 'absolute', inset: 0, borderColor: colors.outline },
  aboveFooter: { borderBottomWidth: BORDER_WIDTH.medium },
  content: {
    ...layoutStyles.readableWidth,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  stars: { paddingVertical: SPACING.xs },
  messageRow: { ...layoutStyles.row, gap: SPACING.md },
  tokenRow: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  caption: { alignSelf: 'stretch' },
  actions: { ...layoutStyles.readableWidth, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
}));
