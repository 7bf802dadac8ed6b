import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderContainer } from '../../components/HeaderContainer';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { Person } from '../../domain/person';
import { layoutStyles } from '../../theme/layout';
import type { Selection } from './useSelection';

interface SelectionHeaderProps {
  selection: Selection;
  /** The people who match the search. "Select all" adds these. */
  visiblePeople: Person[];
}

export function SelectionHeader({
  selection: { personIds, setPersonIds, stopSelection },
  visiblePeople,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const unselectedIds = visiblePeople
    .map((person) => person.id)
    .filter((id) => !personIds.includes(id));
  const areAllSelected = unselectedIds.length === 0;

  return (
    <HeaderContainer>
      <IconButton
        icon={XIcon}
        label={t('people.selection.stop')}
        color="onHeader"
        onPress={stopSelection}
      />
      <Text
        role="heading"
        variant="headerTitle"
        color="onHeader"
        numberOfLines={1}
        style={layoutStyles.fill}
      >
        {t('people.selection.title', { count: personIds.length })}
      </Text>
      <TextButton
        title={t(areAllSelected ? 'people.selection.selectNone' : 'people.selection.selectAll')}
        color="onHeader"
        onPress={() => setPersonIds(areAllSelected ? [] : [...personIds, ...unselectedIds])}
      />
    </HeaderContainer>
  );
}
