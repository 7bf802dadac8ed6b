import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { SizeClass } from '../theme/layout';
import type { ColorRole } from '../theme/palettes/palette';
import { useTheme } from '../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { FadeIn } from './motion/FadeIn';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  fill?: ColorRole;
  size?: SizeClass;
}

/** A labelled figure that fades in when it changes. */
export function StatTile({
  label,
  value,
  fill = 'surface',
  size = 'regular',
}: StatTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const valueVariant = size === 'expanded' ? 'display' : 'heading';
  const sign = /^[+−]/.exec(value)?.[0] ?? '';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, styles[size], { backgroundColor: colors[fill] }]}
    >
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <FadeIn key={value}>
        <Text variant={valueVariant}>
          <Text variant={valueVariant} style={styles.sign}>
            {sign}
          </Text>
          {value.slice(sign.length)}
        </Text>
      </FadeIn>
    </View>
  );
}

const useStyles = createStyles(({ colors, fontFamilies }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
  },
  compact: { paddingVertical: 0 },
  regular: { paddingVertical: SPACING.sm },
  expanded: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // The plus sign of the display face is too small to read.
  sign: { fontFamily: fontFamilies.strong },
}));
