import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { CaptionIcon } from './CaptionIcon';
import type { IconGlyph } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconGlyph;
  message: string;
  /** Omits the outline, for a notice inside a `RowGroup`. */
  isInGroup?: boolean;
}

export function Notice({ icon, message, isInGroup = false }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, !isInGroup && styles.outlined]}>
      <CaptionIcon glyph={icon} />
      <Text variant="caption" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    ...layoutStyles.row,
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.surfacePositive,
  },
  outlined: {
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
  },
}));
