import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

interface GridProps extends PropsWithChildren<Pick<ViewProps, 'aria-label' | 'role'>> {
  columnCount: number;
}

/** Lays out its children in rows of `columnCount` equal columns. */
export function Grid({ columnCount, children, ...props }: GridProps): ReactNode {
  return (
    <View {...props} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
