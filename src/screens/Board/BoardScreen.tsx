import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReducedMotionScope } from '../../components/motion/ReducedMotionScope';
import { useBurst } from '../../components/motion/useBurst';
import { Screen } from '../../components/Screen';
import type { Person } from '../../domain/person';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { selectCurrentGoal, selectTodayCounts } from '../../store/selectors';
import { layoutStyles, useLayout } from '../../theme/layout';
import { useCelebration } from '../common/celebration/useCelebration';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { BoardBody } from './BoardBody';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { CelebrationPanel } from './CelebrationPanel';

function Board({ person }: { person: Person }): ReactNode {
  const { isLandscapePhone } = useLayout();
  const counts = useAppSelector((state) => selectTodayCounts(state, person.id));
  const currentGoal = useAppSelector((state) => selectCurrentGoal(state, person.id));
  const { goals, dismissCelebration } = useCelebration(person.id);
  const burst = useBurst();

  const achievedGoal = goals.find((goal) => goal.personId === person.id);

  return (
    <View style={[layoutStyles.fill, isLandscapePhone && styles.columns]}>
      <View style={layoutStyles.fill}>
        <WriteFailureBanner />
        {achievedGoal ? (
          <CelebrationPanel
            person={person}
            goal={achievedGoal}
            starCount={counts.starCount}
            burst={burst}
            onDismiss={dismissCelebration}
          />
        ) : (
          <BoardBody person={person} counts={counts} goal={currentGoal} burst={burst} />
        )}
      </View>
      <View style={isLandscapePhone && styles.footerColumn}>
        <BoardFooter person={person} counts={counts} onStar={burst.startBurst} />
      </View>
    </View>
  );
}

export function BoardScreen({ route }: ScreenProps<'Board'>): ReactNode {
  const person = usePerson(route.params.personId);
  useKeepAwake(useIsFocused());

  return (
    <Screen header={<BoardHeader person={person} />}>
      <ReducedMotionScope isReduced={person.isFeedbackMuted}>
        <Board person={person} />
      </ReducedMotionScope>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  footerColumn: { width: '45%', justifyContent: 'flex-end' },
});
