import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Burst } from '../../components/motion/useBurst';
import { useOverflowDivider } from '../../components/useOverflowDivider';
import type { EntryCounts } from '../../domain/dailyTotal';
import type { Goal } from '../../domain/goal';
import type { Person } from '../../domain/person';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { GoalCard } from './GoalCard';
import { SetGoalButton } from './SetGoalButton';
import { TodayCounts } from './TodayCounts';

interface BoardBodyProps {
  person: Person;
  counts: EntryCounts;
  goal: Goal | null;
  burst: Burst;
}

/** The counts above the goal on a phone, and beside it on a tablet, where only the goal scrolls. */
export function BoardBody({ person, counts, goal, burst }: BoardBodyProps): ReactNode {
  const { sizeClass } = useLayout();
  const dividerProps = useOverflowDivider({ hasFooter: true });

  const todayCounts = (
    <TodayCounts counts={counts} hideSetbacks={person.hideSetbacks} burst={burst} />
  );
  const goalCard = goal ? <GoalCard goal={goal} /> : <SetGoalButton personId={person.id} />;

  if (sizeClass === 'expanded') {
    return (
      <View style={styles.columns}>
        <View style={styles.countsColumn}>{todayCounts}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={layoutStyles.fill}
          contentContainerStyle={styles.goalColumn}
        >
          {goalCard}
        </ScrollView>
      </View>
    );
  }
  return (
    <ScrollView
      {...dividerProps}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.body, styles[sizeClass]]}
    >
      {todayCounts}
      <View>{goalCard}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  compact: { gap: SPACING.sm },
  regular: { gap: SPACING.md },
  columns: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACING.sm },
  countsColumn: { width: '50%', padding: SPACING.sm, paddingTop: SPACING.lg },
  goalColumn: { flexGrow: 1, padding: SPACING.sm, paddingTop: SPACING.lg },
});
