import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Holds fields in a row of a `RowGroup`. */
export function OptionCell({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({ cell: { gap: SPACING.md, padding: SPACING.md } });
