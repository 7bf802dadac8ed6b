import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { FadeIn } from './motion/FadeIn';

// Long enough that a fast query completes before the placeholder is noticeable.
const FADE_IN_DURATION_MS = 600;
const LINE_WIDTHS = ['45%', '90%', '70%'] as const;
const CARD_COUNT = 3;

/** Static placeholder cards for content that is loading. */
export function LoadingView(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FadeIn
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      durationMs={FADE_IN_DURATION_MS}
      style={styles.list}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </FadeIn>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { gap: SPACING.lg },
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.card,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  line: { height: SPACING.lg, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
}));
