import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { MinusSquareIcon } from 'phosphor-react-native/src/icons/MinusSquare';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderContainer } from '../../../components/HeaderContainer';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { Person } from '../../../domain/person';
import { layoutStyles, useLayout } from '../../../theme/layout';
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
  const { isLargeText, isNarrow } = useLayout();
  const hiddenSelection = people.filter((person) => !shownPeople.includes(person));
  const areAllSelected = shownPeople.every((person) => people.includes(person));
  const toggleTitle = t(areAllSelected ? 'selection.selectNone' : 'selection.selectAll');

  function toggleShownPeople(): void {
    selectPeople(areAllSelected ? hiddenSelection : [...hiddenSelection, ...shownPeople]);
  }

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
      {shownPeople.length > 0 &&
        // Beside a text button, the count would wrap and change the header's height.
        (isNarrow && isLargeText ? (
          <IconButton
            icon={areAllSelected ? MinusSquareIcon : ChecksIcon}
            label={toggleTitle}
            color="onHeader"
            onPress={toggleShownPeople}
          />
        ) : (
          <TextButton title={toggleTitle} color="onHeader" onPress={toggleShownPeople} />
        ))}
    </HeaderContainer>
  );
}
