import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
import { calculateCelebrationLayout, PICTURE_AREA_RATIO } from './layout/celebrationLayout';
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

/** Covers the counts and the goal card, and keeps the full row of tokens. */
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
  const insets = useSafeAreaInsets();
  const metrics = useBoardMetrics();
  const headline = t('celebration.headline', { name: person.name });
  const caption = t('celebration.overline', { title: goal.title, target: goal.targetStars });
  const layout = calculateCelebrationLayout({ goal, headline, caption }, boardLayout, metrics);
  const { width, gap, pictureSize, isStacked } = layout;
  const isFullHeightColumn = isLandscapePhone && !boardLayout.areGridsInBody;
  const isCompact = sizeClass === 'compact';
  const bottomPadding = isCompact ? SPACING.md : SPACING.xxl;

  const columnStyle = [styles.column, { width: width + 2 * SPACING.lg }];

  return (
    <CelebrationSurface
      style={[
        styles.panel,
        isFullHeightColumn
          ? [styles.besideFooter, { left: -insets.left, paddingLeft: insets.left }]
          : [styles.aboveFooter, isLandscapePhone && styles.sideBorders],
      ]}
    >
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        contentContainerStyle={[columnStyle, styles.content, { gap, paddingVertical: gap }]}
      >
        <View style={isStacked ? { gap } : styles.messageRow}>
          <DriftingStars
            maxStarSize={pictureSize * 0.2}
            style={[styles.stars, !isStacked && { width: pictureSize * PICTURE_AREA_RATIO }]}
          >
            <CelebrationPicture
              person={person}
              reward={getGoalReward(goal, 'main')}
              size={pictureSize}
              burst={burst}
            />
          </DriftingStars>
          <View style={isStacked ? { gap } : styles.besideText}>
            <Text
              role="heading"
              variant={layout.headlineVariant}
              color="onCelebration"
              isCentered={isStacked}
            >
              {headline}
            </Text>
            {goal.rewardText !== null && (
              <View style={[layoutStyles.row, isStacked && layoutStyles.centered]}>
                {isStacked && <Icon glyph={GiftIcon} color="onCelebration" />}
                <Text
                  variant={layout.rewardVariant}
                  color="onCelebration"
                  style={layoutStyles.shrink}
                >
                  {goal.rewardText}
                </Text>
              </View>
            )}
          </View>
        </View>
        <View style={styles.tokenRow}>
          <TokenSlots
            range={getTokenSlotRange(goal)}
            area={layout.slotArea}
            tokenEmoji={person.tokenEmoji}
            flight={flight}
          />
          <Text
            variant={layout.captionVariant}
            color="textSecondary"
            isCentered
            style={styles.caption}
          >
            {caption}
          </Text>
        </View>
      </ScrollView>
      <View
        style={[
          columnStyle,
          styles.actions,
          { paddingBottom: isFullHeightColumn ? metrics.bottomPadding : bottomPadding },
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
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderColor: colors.outline,
  },
  besideFooter: { borderRightWidth: BORDER_WIDTH.medium },
  aboveFooter: { borderBottomWidth: BORDER_WIDTH.medium },
  sideBorders: { borderLeftWidth: BORDER_WIDTH.medium, borderRightWidth: BORDER_WIDTH.medium },
  column: { maxWidth: '100%', alignSelf: 'center', paddingHorizontal: SPACING.lg },
  content: { flexGrow: 1, justifyContent: 'center' },
  stars: { maxWidth: '100%', paddingVertical: SPACING.xs },
  messageRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  besideText: { flex: 1, alignSelf: 'center' },
  tokenRow: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  caption: { alignSelf: 'stretch', textTransform: 'uppercase' },
  actions: { paddingTop: SPACING.xs },
}));
