import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ReducedMotionScope } from '../../components/motion/ReducedMotionScope';
import { useBurst } from '../../components/motion/useBurst';
import { Screen } from '../../components/Screen';
import type { Person } from '../../domain/person';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ScreenProps } from '../../navigation/routes';
import { usePerson } from '../../store/hooks/usePerson';
import { Board } from './Board';
import { BoardHeader } from './BoardHeader';

/** The header and the Board share one burst, whose duration depends on the enclosing scope. */
function BoardWithHeader({ person }: { person: Person }): ReactNode {
  const burst = useBurst();
  return (
    <Screen header={<BoardHeader person={person} burst={burst} />}>
      <Board person={person} burst={burst} />
    </Screen>
  );
}

export function BoardScreen({ route }: ScreenProps<'Board'>): ReactNode {
  const person = usePerson(route.params.personId);
  useKeepAwake(useIsFocused());

  return (
    <ReducedMotionScope isReduced={person.isFeedbackMuted}>
      <BoardWithHeader person={person} />
    </ReducedMotionScope>
  );
}
