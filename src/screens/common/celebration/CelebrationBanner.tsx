import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CelebrationSurface } from '../../../components/motion/CelebrationSurface';
import { DriftingStars } from '../../../components/motion/DriftingStars';
import { ReducedMotionScope } from '../../../components/motion/ReducedMotionScope';
import { SpringIn } from '../../../components/motion/SpringIn';
import { useFullBleedStyle } from '../../../components/Screen';
import { StarShape } from '../../../components/StarShape';
import { Emoji, Text } from '../../../components/Text';
import { formatList } from '../../../i18n/phrases';
import { usePeople } from '../../../store/hooks/usePerson';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/tokens';
import { RestartActions } from './RestartActions';
import { useCelebration } from './useCelebration';

const PICTURE_SIZE = 44;

function getCommonValue(values: (string | null)[]): string | null {
  const [firstValue = null] = values;
  return values.every((value) => value === firstValue) ? firstValue : null;
}

interface CelebrationBannerProps {
  /** `floating` is a narrow card; the other two span the screen. */
  placement: 'floating' | 'aboveFooter' | 'bottomEdge';
}

/** The celebration on screens other than the Board. It names everyone who achieved a goal. */
export function CelebrationBanner({ placement }: CelebrationBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFloating = placement === 'floating';
  const isRow = useLayout().isLandscape && !isFloating;
  const fullBleedStyle = useFullBleedStyle();
  const { goals, dismissCelebration } = useCelebration();
  const people = usePeople(goals.map((goal) => goal.personId));
  if (goals.length === 0) return null;

  const names = people.map((person) => person.name);
  const rewardEmoji = getCommonValue(goals.map((goal) => goal.rewardEmoji));
  const detail = getCommonValue(goals.map((goal) => goal.rewardText ?? goal.title));
  const fullWidthStyle = [
    styles.banner,
    fullBleedStyle,
    { paddingLeft: insets.left, paddingRight: insets.right },
    isRow && styles.row,
    placement === 'aboveFooter' ? styles.aboveFooter : { paddingBottom: insets.bottom },
  ];

  return (
    <ReducedMotionScope isReduced={people.every((person) => person.isFeedbackMuted)}>
      <CelebrationSurface
        key={goals.at(-1)?.id}
        style={isFloating ? styles.floating : fullWidthStyle}
      >
        <ScrollView
          style={isRow && styles.sideMessage}
          contentContainerStyle={[styles.message, isFloating && styles.floatingContent]}
        >
          <DriftingStars maxStarSize={16} style={styles.pictureArea}>
            <SpringIn>
              {rewardEmoji ? (
                <Emoji emoji={rewardEmoji} size={PICTURE_SIZE} />
              ) : (
                <StarShape size={PICTURE_SIZE} fill="surface" hasShadow />
              )}
            </SpringIn>
          </DriftingStars>
          <View style={layoutStyles.fill}>
            <Text
              role="heading"
              variant={isFloating || names.length > 1 ? 'headerTitle' : 'heading'}
              color="onStar"
            >
              {t('celebration.headline', { name: formatList(t, names) })}
            </Text>
            {detail !== null && (
              <Text variant="control" color="onStar">
                {detail}
              </Text>
            )}
          </View>
        </ScrollView>
        <View
          style={[
            styles.actions,
            isFloating && styles.floatingContent,
            isRow && styles.sideActions,
          ]}
        >
          <RestartActions
            goals={goals}
            size="small"
            secondaryTitle={t('common.done')}
            onSecondaryPress={dismissCelebration}
          />
        </View>
      </CelebrationSurface>
    </ReducedMotionScope>
  );
}

const useStyles = createStyles(({ boxShadow, colors }) => ({
  banner: { maxHeight: '50%', borderTopWidth: BORDER_WIDTH.medium, borderColor: colors.onStar },
  floating: {
    flexShrink: 1,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.control,
    borderColor: colors.onStar,
    boxShadow,
  },
  floatingContent: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row' },
  aboveFooter: { borderBottomWidth: BORDER_WIDTH.medium },
  message: {
    ...layoutStyles.readableWidth,
    ...layoutStyles.row,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pictureArea: { alignSelf: 'flex-start', width: 80, height: 72 },
  actions: {
    ...layoutStyles.readableWidth,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  sideMessage: { width: '58%' },
  sideActions: { width: '42%', paddingTop: SPACING.lg },
}));
