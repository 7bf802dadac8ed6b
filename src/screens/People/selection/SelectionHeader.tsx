import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderContainer } from '../../../components/HeaderContainer';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { Person } from '../../../domain/person';
import { layoutStyles } from '../../../theme/layout';
import type { Selection } from './useSelection';

interface SelectionHeaderProps {
  selection: Selection;
  /** "Select all" and "Select none" act on these people only. */
  shownPeople: Person[];
}

export function SelectionHeader({
  selection: { people, selectPeople, stopSelection },
  shownPeople,
}: SelectionHeaderProps): ReactNode {
  const { t } = useTranslation();
  const hiddenSelection = people.filter((person) => !shownPeople.includes(person));
  const areAllSelected = shownPeople.every((person) => people.includes(person));

  return (
    <HeaderContainer>
      <IconButton
        icon={XIcon}
        label={t('selection.stop')}
        color="onHeader"
        onPress={stopSelection}
      />
      <Text role="heading" variant="headerTitle" color="onHeader" style={layoutStyles.fill}>
        {t('selection.title', { count: people.length })}
      </Text>
      {shownPeople.length > 0 && (
        <TextButton
          title={t(areAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
          color="onHeader"
          onPress={() =>
            selectPeople(areAllSelected ? hiddenSelection : [...hiddenSelection, ...shownPeople])
          }
        />
      )}
    </HeaderContainer>
  );
}
