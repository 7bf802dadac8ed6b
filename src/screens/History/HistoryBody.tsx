import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBodyStyle } from '../../components/Screen';
import type { Period } from '../../domain/period';
import type { History } from '../../store/thunks/history';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { DayList } from './DayList';

interface HistoryBodyProps extends PropsWithChildren {
  personId: string;
  period: Period;
  history: History;
}

/** Puts `children` above the day list, or beside it on a tablet in landscape. */
export function HistoryBody({ children, ...listProps }: HistoryBodyProps): ReactNode {
  const { sizeClass, isLandscape } = useLayout();
  const bodyStyle = useBodyStyle({ hasFooter: false });
  const hasTwoColumns = sizeClass === 'expanded' && isLandscape;
  const overview = <View style={styles.overview}>{children}</View>;

  return (
    <View style={styles.columns}>
      {hasTwoColumns && (
        <ScrollView style={styles.column} contentContainerStyle={[bodyStyle, styles.columnContent]}>
          {overview}
        </ScrollView>
      )}
      <DayList {...listProps} header={hasTwoColumns ? undefined : overview} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flexGrow: 1.4, flexBasis: 0 },
  columnContent: { maxWidth: '100%', paddingRight: SPACING.sm },
  overview: { gap: SPACING.md },
});
