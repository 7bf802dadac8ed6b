import type { ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks/redux';
import { selectActivePeople, selectArchivedPeople } from '../../store/slices/people';
import { AllArchivedView } from './AllArchivedView';
import { PeopleView } from './PeopleView';
import { WelcomeView } from './WelcomeView';

export function PeopleScreen(): ReactNode {
  const activePeople = useAppSelector(selectActivePeople);
  const archivedPeople = useAppSelector(selectArchivedPeople);

  if (activePeople.length > 0) return <PeopleView people={activePeople} />;
  return archivedPeople.length > 0 ? <AllArchivedView /> : <WelcomeView />;
}
