import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import type { BehaviorFields } from '../../domain/behavior';
import { listBehaviorSuggestions } from '../../domain/behaviorSuggestions';
import { ENTRY_KINDS, type EntryKind } from '../../domain/entry';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { selectBehaviors } from '../../store/slices/boardSetups';
import { addBehavior, moveBehavior } from '../../store/thunks/behaviors';
import { loadLatestNoteCounts } from '../../store/thunks/frequentNotes';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { BehaviorSection } from './BehaviorSection';

const COMMON_STAR_BEHAVIORS = [
  { key: 'brushesTeeth', emoji: '🪥' },
  { key: 'getsDressed', emoji: '👕' },
  { key: 'shares', emoji: '🤝' },
  { key: 'tidiesUp', emoji: '🧸' },
  { key: 'waits', emoji: '⏳' },
  { key: 'asksForBreak', emoji: '🙋' },
  { key: 'finishesTask', emoji: '🧩' },
] as const;

export function BehaviorsScreen({ navigation, route }: ScreenProps<'Behaviors'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { personId } = route.params;
  const { name } = usePerson(personId);
  const behaviors = useAppSelector((state) => selectBehaviors(state, personId));
  const noteQuery = useQuery(loadLatestNoteCounts, personId);

  /** Empty until the query ends, so that no chip moves. A failed query omits only the notes. */
  function getSuggestions(kind: EntryKind): BehaviorFields[] {
    if (!noteQuery.data && !noteQuery.hasFailed) return [];
    return listBehaviorSuggestions(kind, {
      behaviors,
      noteCounts: noteQuery.data ?? [],
      commonStarBehaviors: COMMON_STAR_BEHAVIORS.map(({ key, emoji }) => ({
        name: t(`behaviors.common.${key}`),
        emoji,
      })),
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('behaviors.title', { name })} />}>
      <WriteFailureBanner />
      <ScrollBody>
        <Text color="textSecondary">{t('behaviors.intro', { name })}</Text>
        {ENTRY_KINDS.map((kind) => (
          <BehaviorSection
            key={kind}
            kind={kind}
            behaviors={behaviors.filter((behavior) => behavior.kind === kind)}
            suggestions={getSuggestions(kind)}
            onCreate={() => navigation.navigate('BehaviorCreate', { personIds: [personId], kind })}
            onEdit={(behavior) => navigation.navigate('BehaviorEdit', { behavior })}
            onAddSuggestion={(fields) => dispatch(addBehavior([personId], { ...fields, kind }))}
            onMove={(behavior, offset) => dispatch(moveBehavior(behavior, offset))}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
