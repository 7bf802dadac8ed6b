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

/** The counts above the goal on a phone, and beside it on a tablet. */
export function BoardBody({ person, counts, goal, burst }: BoardBodyProps): ReactNode {
  const { sizeClass } = useLayout();
  const dividerProps = useOverflowDivider({ hasFooter: true });
  return (
    <ScrollView
      {...dividerProps}
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.body, styles[sizeClass]]}
    >
      <TodayCounts counts={counts} hideSetbacks={person.hideSetbacks} burst={burst} />
      <View style={sizeClass === 'expanded' && layoutStyles.fill}>
        {goal ? <GoalCard goal={goal} /> : <SetGoalButton personId={person.id} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  compact: { gap: SPACING.sm },
  regular: { gap: SPACING.md },
  expanded: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.lg },
});
