import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StarShape } from '../../components/StarShape';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';

/** A miniature screen in the colours of the enclosing theme. */
export function PalettePreview(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.header} />
      <View style={styles.body}>
        <StarShape size={30} />
        <View style={styles.bars}>
          <View style={[styles.bar, styles.primaryBar]} />
          <View style={[styles.bar, styles.personBar]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: {
    width: 84,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  header: {
    height: SPACING.md,
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
    backgroundColor: colors.header,
  },
  body: { ...layoutStyles.row, gap: SPACING.xs, padding: SPACING.xs },
  bars: { flex: 1, gap: SPACING.xs },
  bar: { height: 10, borderWidth: BORDER_WIDTH.thin, borderColor: colors.outline },
  primaryBar: { backgroundColor: colors.primary },
  personBar: { backgroundColor: colors.orange },
}));
