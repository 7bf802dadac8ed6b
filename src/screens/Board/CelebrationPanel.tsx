import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { CelebrationSurface } from '../../components/motion/CelebrationSurface';
import type { Burst } from '../../components/motion/useBurst';
import { Text } from '../../components/Text';
import type { Goal } from '../../domain/goal';
import { NAME_RULE, type Person } from '../../domain/person';
import { countNormalizedGraphemes } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';
import { RestartActions } from '../common/celebration/RestartActions';
import { CelebrationPicture } from './CelebrationPicture';

const MAX_SHORT_NAME_LENGTH = 12;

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
  const { sizeClass, isLandscapePhone, isLargeText } = useLayout();
  const isCompact = sizeClass === 'compact';
  const shortHeadlineVariant = isCompact ? 'headline' : 'display';

  return (
    <CelebrationSurface style={[styles.panel, isLandscapePhone && styles.besideFooter]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !isCompact && styles.largeGap]}
      >
        <CelebrationPicture
          rewardEmoji={goal.rewardEmoji}
          colorKey={person.colorKey}
          starCount={starCount}
          burst={burst}
        />
        <Text
          role="heading"
          variant={
            countNormalizedGraphemes(person.name, NAME_RULE) > MAX_SHORT_NAME_LENGTH
              ? 'heading'
              : shortHeadlineVariant
          }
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
      <View style={[styles.actions, !isCompact && styles.largeActionPadding]}>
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
  besideFooter: { margin: SPACING.sm, marginRight: 0, borderWidth: BORDER_WIDTH.medium },
  content: {
    ...layoutStyles.readableWidth,
    ...layoutStyles.centered,
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  largeGap: { gap: SPACING.md },
  text: { maxWidth: '100%' },
  actions: {
    ...layoutStyles.readableWidth,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  largeActionPadding: { paddingBottom: SPACING.xxl },
}));
