import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { CelebrationSurface } from '../../../components/motion/CelebrationSurface';
import { SpringIn } from '../../../components/motion/SpringIn';
import { StarShape } from '../../../components/StarShape';
import { Emoji, Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/tokens';

const PICTURE_SIZE = 32;
/** A longer text, such as the names of a whole class, scrolls. */
const MAX_TEXT_HEIGHTS = { portrait: 124, landscapePhone: 64 };

interface RewardBannerProps {
  emoji: string | null;
  headline: string;
  detail: string | null;
  onRestart?: () => void;
  onDismiss: () => void;
}

/** One row. "Start again" moves below it where it would leave the text too little width. */
export function RewardBanner({
  emoji,
  headline,
  detail,
  onRestart,
  onDismiss,
}: RewardBannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow, isLargeText, isLandscapePhone, sizeClass } = useLayout();
  const isStacked = (isNarrow || isLargeText) && !isLandscapePhone && sizeClass !== 'expanded';
  const restartButton = onRestart && (
    <Button title={t('goals.startAgain')} size="small" onPress={onRestart} />
  );

  return (
    <CelebrationSurface style={styles.banner}>
      <View style={layoutStyles.row}>
        <SpringIn>
          {emoji ? (
            <Emoji emoji={emoji} size={PICTURE_SIZE} />
          ) : (
            <StarShape size={PICTURE_SIZE} hasShadow />
          )}
        </SpringIn>
        <ScrollView
          alwaysBounceVertical={false}
          style={[
            layoutStyles.fill,
            { maxHeight: MAX_TEXT_HEIGHTS[isLandscapePhone ? 'landscapePhone' : 'portrait'] },
          ]}
        >
          <Text role="heading" variant="control" color="onCelebration">
            {headline}
          </Text>
          {detail !== null && (
            <Text variant={isLargeText ? 'iconLabel' : 'caption'} color="onCelebration">
              {detail}
            </Text>
          )}
        </ScrollView>
        <View style={styles.actions}>
          {!isStacked && restartButton}
          <IconButton
            icon={XIcon}
            color="onCelebration"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      </View>
      {isStacked && restartButton && <View style={styles.stackedAction}>{restartButton}</View>}
    </CelebrationSurface>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    paddingVertical: SPACING.xs + BORDER_WIDTH.medium,
    paddingLeft: SPACING.sm,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  stackedAction: { paddingVertical: SPACING.xs, paddingRight: SPACING.md },
}));
