import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlightOverlay } from '../../components/motion/FlightOverlay';
import type { Burst } from '../../components/motion/useBurst';
import { useFlight } from '../../components/motion/useFlight';
import { isKindHidden } from '../../domain/entry';
import type { RewardRole } from '../../domain/goal';
import { getTokenSlotRange } from '../../domain/goalSegments';
import type { Person } from '../../domain/person';
import { useAppSelector } from '../../store/hooks/redux';
import { selectTodayCounts } from '../../store/selectors';
import { selectBehaviors } from '../../store/slices/boardSetups';
import { layoutStyles, useLayout } from '../../theme/layout';
import { useCelebration } from '../common/celebration/useCelebration';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { RewardSheet } from '../Rewards/RewardSheet';
import { BehaviorButtonGrid } from './BehaviorButtonGrid';
import { BoardBody } from './BoardBody';
import { BoardFooter } from './BoardFooter';
import { CelebrationPanel } from './CelebrationPanel';
import { CountsStrip } from './CountsStrip';
import { GoalCard } from './goal/GoalCard';
import { Token } from './goal/Token';
import { useGoalView } from './goal/useGoalView';
import { calculateBoardLayout, FOOTER_COLUMN_RATIO } from './layout/boardLayout';
import { calculateSlotGrid } from './layout/slotGrid';
import { useBoardMetrics } from './layout/useBoardMetrics';
import { SetGoalButton } from './SetGoalButton';
import { TodayCounts } from './TodayCounts';
import { useLogHandler } from './useLogHandler';

export function Board({ person, burst }: { person: Person; burst: Burst }): ReactNode {
  const { t } = useTranslation();
  const personId = person.id;
  const { isLandscapePhone } = useLayout();
  const counts = useAppSelector((state) => selectTodayCounts(state, personId));
  const behaviors = useAppSelector((state) => selectBehaviors(state, personId));
  const areSetbacksHidden = isKindHidden(person, 'setback');
  const metrics = useBoardMetrics();
  const boardLayout = calculateBoardLayout(metrics, {
    behaviors,
    areSetbackNamesHidden: areSetbacksHidden,
    setbackTitle: t('board.logSetback'),
  });

  const { goals, isPending, dismissCelebration } = useCelebration(personId);
  const [celebratedGoal] = goals;
  const hasCelebration = isPending || celebratedGoal !== undefined;
  const goalView = useGoalView({ personId, hasCelebration, boardLayout, metrics });
  // `BoardBody` can remount its children when the window or the text size changes.
  const [rewardSheet, setRewardSheet] = useState<{ goalId: string; role: RewardRole } | null>(null);
  const flight = useFlight();
  const handleLog = useLogHandler({ personId, goalView, burst, flight });
  const tokenSize = goalView
    ? calculateSlotGrid(getTokenSlotRange(goalView.goal).slotCount, goalView.layout.slotArea)
        .slotSize
    : null;

  const countProps = { counts, areSetbacksHidden, burst };
  const celebration = celebratedGoal ? (
    <CelebrationPanel
      person={person}
      goal={celebratedGoal}
      boardLayout={boardLayout}
      burst={burst}
      flight={flight}
      onDismiss={dismissCelebration}
    />
  ) : null;
  const setGoalButton = goalView ? null : <SetGoalButton personId={personId} />;
  const bodyControls = boardLayout.areGridsInBody ? (
    <>
      <BehaviorButtonGrid person={person} grid={boardLayout.starGrid} onLog={handleLog} />
      <BehaviorButtonGrid person={person} grid={boardLayout.setbackGrid} onLog={handleLog} />
      {setGoalButton}
    </>
  ) : (
    setGoalButton
  );

  return (
    <View style={[layoutStyles.fill, isLandscapePhone && styles.columns]}>
      <View style={layoutStyles.fill}>
        <WriteFailureBanner />
        <View style={layoutStyles.fill}>
          <BoardBody
            celebration={celebration}
            controls={bodyControls}
            minHeight={goalView ? boardLayout.goalAreaHeight : undefined}
          >
            {goalView ? (
              <>
                <CountsStrip {...countProps} />
                <GoalCard
                  key={goalView.goal.id}
                  person={person}
                  view={goalView}
                  burst={burst}
                  flight={flight}
                  onRewardPress={(role) => setRewardSheet({ goalId: goalView.goal.id, role })}
                />
              </>
            ) : (
              <TodayCounts {...countProps} />
            )}
          </BoardBody>
        </View>
      </View>
      <View style={isLandscapePhone && styles.footerColumn}>
        <BoardFooter person={person} counts={counts} layout={boardLayout} onLog={handleLog} />
      </View>
      {tokenSize !== null && (
        <FlightOverlay flight={flight} size={tokenSize}>
          <Token emoji={person.tokenEmoji} size={tokenSize} />
        </FlightOverlay>
      )}
      {goalView?.goal.status === 'active' && goalView.goal.id === rewardSheet?.goalId && (
        <RewardSheet
          goal={goalView.goal}
          role={rewardSheet.role}
          onClose={() => setRewardSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  footerColumn: { width: `${FOOTER_COLUMN_RATIO * 100}%`, justifyContent: 'flex-end' },
});
