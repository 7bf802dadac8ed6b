import { TargetIcon } from 'phosphor-react-native/src/icons/Target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListCell } from '../../components/ListCell';
import { Notice } from '../../components/Notice';
import { useBodyStyle } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOverflowDivider } from '../../components/useOverflowDivider';
import type { Goal } from '../../domain/goal';
import { type GoalGroup, groupRepeatedGoals } from '../../domain/goalHistory';
import { SPACING } from '../../theme/tokens';
import { ActiveGoalCard } from './ActiveGoalCard';
import { BehaviorsLink } from './BehaviorsLink';
import { PastGoalActions } from './PastGoalActions';
import { PastGoalRow } from './PastGoalRow';

interface GoalListProps {
  personId: string;
  /** The last created first. */
  goals: Goal[];
}

export function GoalList({ personId, goals }: GoalListProps): ReactNode {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle({ hasFooter: true });
  const dividerProps = useOverflowDivider({ hasFooter: true });
  const [openGroup, setOpenGroup] = useState<GoalGroup | null>(null);
  const activeGoal = goals.find((goal) => goal.status === 'active');
  const groups = groupRepeatedGoals(goals.filter((goal) => goal !== activeGoal));

  return (
    <>
      <FlatList
        {...dividerProps}
        data={groups}
        keyExtractor={(group) => group.latestGoal.id}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            {activeGoal ? (
              <ActiveGoalCard goal={activeGoal} />
            ) : (
              <Notice icon={TargetIcon} message={t('goals.noActiveGoal')} />
            )}
            <BehaviorsLink personId={personId} />
            {groups.length > 0 && <Section title={t('goals.past')} />}
          </View>
        }
        renderItem={({ item: group, index }) => (
          <ListCell index={index} cellCount={groups.length}>
            <PastGoalRow group={group} onPress={() => setOpenGroup(group)} />
          </ListCell>
        )}
      />
      {openGroup && (
        <PastGoalActions
          group={openGroup}
          goals={goals.filter(({ id }) => openGroup.goalIds.includes(id))}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.xxl, paddingBottom: SPACING.md } });
