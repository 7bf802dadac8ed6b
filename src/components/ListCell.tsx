import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTH } from '../theme/tokens';

interface ListCellProps extends PropsWithChildren {
  index: number;
  cellCount: number;
}

/** One row of a virtualised list. Consecutive cells draw one outlined group. */
export function ListCell({ index, cellCount, children }: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, index === 0 && styles.first, index === cellCount - 1 && styles.last]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    borderLeftWidth: BORDER_WIDTH.medium,
    borderRightWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: BORDER_WIDTH.medium },
  last: { borderBottomWidth: BORDER_WIDTH.medium },
  divider: { height: BORDER_WIDTH.thin, backgroundColor: colors.divider },
}));
