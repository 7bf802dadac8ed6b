import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GoalStatus } from '../domain/goal';
import { formatStatus } from '../i18n/phrases';
import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface StatusPillProps {
  status: GoalStatus;
  repeatCount?: number;
}

export function StatusPill({ status, repeatCount = 1 }: StatusPillProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[status]]}>
      <Text variant="badge" color={status === 'active' ? 'onStar' : 'text'}>
        {formatStatus(t, status, repeatCount)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
  },
  active: { backgroundColor: colors.star },
  achieved: { backgroundColor: colors.surfacePositive },
  abandoned: { backgroundColor: colors.surfaceMuted },
}));
