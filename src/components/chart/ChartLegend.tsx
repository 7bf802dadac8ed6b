import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../Text';

export function ChartLegend({ hasNetMarks }: { hasNetMarks: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = [
    { title: t('common.kindPlural.star'), style: styles.star },
    { title: t('common.kindPlural.setback'), style: styles.setback },
    ...(hasNetMarks ? [{ title: t('common.net'), style: styles.net }] : []),
  ];

  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ title, style }) => (
        <View key={title} style={styles.item}>
          <View style={[styles.swatch, style]} />
          <Text variant="caption" color="textSecondary">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  item: { ...layoutStyles.row, gap: SPACING.xs },
  swatch: {
    width: SPACING.md,
    height: SPACING.md,
    borderWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
  },
  star: { backgroundColor: colors.star },
  setback: { backgroundColor: colors.setback },
  net: { borderRadius: RADIUS.pill, backgroundColor: colors.onStar },
}));
