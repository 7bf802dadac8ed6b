import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { EntryKind } from '../../domain/entry';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';

interface ValueBarProps {
  title: string;
  kind: EntryKind;
  value: number;
  /** The value of a full-width bar. */
  maxValue: number;
}

/** A labelled figure above a horizontal bar in the colour of `kind`. */
export function ValueBar({ title, kind, value, maxValue }: ValueBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formattedValue = t('common.number', { value });
  return (
    <View
      accessible
      role="group"
      aria-label={t('patterns.labeledValue', { title, value: formattedValue })}
      style={styles.container}
    >
      <View style={layoutStyles.row}>
        <Text style={layoutStyles.fill}>{title}</Text>
        <Text variant="title">{formattedValue}</Text>
      </View>
      <View style={styles.track}>
        {value > 0 && (
          <View style={[styles.bar, styles[kind], { width: `${(value / maxValue) * 100}%` }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: SPACING.xs },
  track: { height: SPACING.md, backgroundColor: colors.surfaceMuted },
  bar: { flex: 1, borderWidth: BORDER_WIDTH.medium, borderColor: colors.outline },
  star: { backgroundColor: colors.star },
  setback: { backgroundColor: colors.setback },
}));
