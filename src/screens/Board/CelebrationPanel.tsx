import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CelebrationSurface } from '../../components/motion/CelebrationSurface';
import { DriftingStars } from '../../components/motion/DriftingStars';
import { SpringIn } from '../../components/motion/SpringIn';
import { StarBurst } from '../../components/motion/StarBurst';
import type { Burst } from '../../components/motion/useBurst';
import { StarCounter } from '../../components/StarCounter';
import { Emoji, Text } from '../../components/Text';
import type { Goal } from '../../domain/goal';
import type { Person } from '../../domain/person';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { RestartActions } from '../shared/RestartActions';

const PICTURE_SIZES = { compact: 84, regular: 140, expanded: 200 };

interface CelebrationPanelProps {
  person: Person;
  goal: Goal;
  starCount: number;
  burst: Burst;
  onDismiss: () => void;
}

/** Fills the Board's body. It keeps today's counter, so that further stars still show a burst. */
export function CelebrationPanel({
  person,
  goal,
  starCount,
  burst,
  onDismiss,
}: CelebrationPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { sizeClass, isLargeText } = useLayout();
  const size = PICTURE_SIZES[sizeClass];
  const counterSize = size * 0.58;
  const isCompact = sizeClass === 'compact';

  return (
    <CelebrationSurface style={styles.panel}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !isCompact && styles.spacious]}
      >
        <DriftingStars maxStarSize={size * 0.24} style={styles.pictureArea}>
          <View style={{ marginTop: counterSize * 0.35, marginBottom: SPACING.xs }}>
            <SpringIn>
              <Card
                style={[
                  styles.picture,
                  { width: size, height: size, backgroundColor: colors[person.colorKey] },
                ]}
              >
                {goal.rewardEmoji ? (
                  <Emoji emoji={goal.rewardEmoji} size={size * 0.58} />
                ) : (
                  <Icon glyph={TrophyIcon} color="onPerson" size={size * 0.55} />
                )}
              </Card>
            </SpringIn>
            <View
              accessible
              role="img"
              aria-label={`${t('board.starsToday')}: ${starCount}`}
              style={{ position: 'absolute', top: -counterSize * 0.42, right: -counterSize * 0.5 }}
            >
              <StarBurst burst={burst} radius={counterSize * 0.8}>
                <StarCounter count={starCount} size={counterSize} fill="surface" />
              </StarBurst>
            </View>
          </View>
        </DriftingStars>{' '}
        <Text
          role="heading"
          variant={isCompact ? 'headline' : 'display'}
          color="onStar"
          isCentered
          style={styles.text}
        >
          {t('celebration.headline', { name: person.name })}
        </Text>
        {goal.rewardText !== null && (
          <View style={[layoutStyles.row, styles.text]}>
            <Icon glyph={GiftIcon} color="onStar" />
            <Text variant="title" color="onStar" style={layoutStyles.shrink}>
              {goal.rewardText}
            </Text>
          </View>
        )}
        <Text variant="overline" color="onStar" isCentered style={styles.text}>
          {t('celebration.overline', { title: goal.title, target: goal.targetStars })}
        </Text>
      </ScrollView>
      <View style={[styles.actions, !isCompact && styles.spaciousActions]}>
        <RestartActions
          goals={[goal]}
          size={isCompact || isLargeText ? 'small' : 'medium'}
          secondaryTitle={t('common.done')}
          onSecondaryPress={onDismiss}
        />
      </View>
    </CelebrationSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { flex: 1, borderBottomWidth: BORDER_WIDTH.medium, borderColor: colors.onStar },
  content: {
    ...layoutStyles.readableWidth,
    ...layoutStyles.centered,
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  spacious: { gap: SPACING.md },
  pictureArea: { alignSelf: 'stretch' },
  picture: {
    ...layoutStyles.centered,
    borderRadius: RADIUS.large,
    borderColor: colors.onStar,
    transform: [{ rotate: '-4deg' }],
  },
  text: { maxWidth: '100%' },
  actions: {
    ...layoutStyles.readableWidth,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  spaciousActions: { paddingBottom: SPACING.xxl },
}));
