import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/tokens';
import { CelebrationBanner } from '../common/celebration/CelebrationBanner';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { UndoToast } from '../common/undo/UndoToast';
import { STAR_BUTTON_SIZE } from './CardStarButton';

interface BannerStackProps {
  /** In selection mode, a footer is below the stack and has the celebration above it. */
  isSelecting: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * The messages over the bottom of the list. They neither move nor cover the column of star buttons,
 * so that a repeated tap still lands on its button.
 */
export function BannerStack({ isSelecting, onLayout }: BannerStackProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.area, { bottom: SPACING.sm + (isSelecting ? 0 : insets.bottom) }]}>
      <View onLayout={onLayout} style={styles.stack}>
        <WriteFailureBanner isFloating />
        <UndoToast />
        {!isSelecting && <CelebrationBanner placement="floating" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    right: STAR_BUTTON_SIZE + SPACING.xxxl + SPACING.sm,
    maxWidth: 280,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  stack: { flexShrink: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
});
