import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createStyles(({ boxShadow, colors }) => ({
  card: {
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
