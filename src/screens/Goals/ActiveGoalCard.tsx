import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GoalProgress } from '../../components/GoalProgress';
import { Grid } from '../../components/Grid';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Overlay } from '../../components/overlay/Overlay';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { getGoalReward, type Goal } from '../../domain/goal';
import { getGoalDates } from '../../domain/goalDates';
import { useDateFormats } from '../../i18n/dateFormats';
import { formatProgress } from '../../i18n/phrases';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectDevice } from '../../store/slices/device';
import { endActiveGoal } from '../../store/thunks/goals';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { GoalRewardRow } from './GoalRewardRow';

export function ActiveGoalCard({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatShortDate } = useDateFormats();
  const { isLargeText } = useLayout();
  const calendar = useAppSelector(selectDevice);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { startDay } = getGoalDates(goal, calendar);

  return (
    <View style={styles.container}>
      <Card>
        <View style={styles.content}>
          <View style={layoutStyles.wrappingRow}>
            <StatusPill status="active" />
            <Text variant="monospace" color="textSecondary">
              {startDay === calendar.today
                ? t('goals.sinceToday')
                : t('goals.since', { date: formatShortDate(startDay) })}
            </Text>
          </View>
          <Text role="heading" variant="heading">
            {goal.title}
          </Text>
          {goal.description !== null && (
            <Text variant="caption" color="textSecondary">
              {goal.description}
            </Text>
          )}
          <GoalProgress goal={goal} barHeight={18} />
        </View>
        <GoalRewardRow reward={getGoalReward(goal, 'main')} caption={t('goals.workingFor')} />
        {goal.milestoneInterval !== null && (
          <GoalRewardRow
            reward={getGoalReward(goal, 'milestone')}
            caption={t('goals.everyStars', { interval: goal.milestoneInterval })}
          />
        )}
      </Card>
      <Grid columnCount={isLargeText ? 1 : 2}>
        <Button
          title={t('goals.edit')}
          icon={PencilSimpleIcon}
          variant="secondary"
          size="small"
          style={layoutStyles.grow}
          onPress={() => navigation.navigate('GoalEdit', { goal })}
        />
        <Button
          title={t('goals.end.action')}
          icon={XCircleIcon}
          variant="secondary"
          size="small"
          style={layoutStyles.grow}
          onPress={() => setIsConfirmingEnd(true)}
        />
      </Grid>
      {isConfirmingEnd && (
        <Overlay onClose={() => setIsConfirmingEnd(false)}>
          <ConfirmDialog
            operation="endActiveGoal"
            title={t('goals.end.title')}
            message={t('goals.end.message', {
              title: goal.title,
              progress: formatProgress(t, goal),
            })}
            confirmTitle={t('goals.end.action')}
            onConfirm={() => dispatch(endActiveGoal(goal.personId))}
            onCancel={() => setIsConfirmingEnd(false)}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  content: { gap: SPACING.sm, padding: SPACING.md },
});
