import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListCell } from '../../components/ListCell';
import { MessageView } from '../../components/MessageView';
import { Overlay } from '../../components/overlay/Overlay';
import { Screen, useBodyStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { Person } from '../../domain/person';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectArchivedPeople } from '../../store/slices/people';
import { restorePerson } from '../../store/thunks/people';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { DeletePersonDialog } from '../common/person/DeletePersonDialog';

interface ArchivedPersonRowProps {
  person: Person;
  onDelete: () => void;
}

function ArchivedPersonRow({ person, onDelete }: ArchivedPersonRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText, isNarrow } = useLayout();
  const isStacked = isLargeText || isNarrow;
  return (
    <View style={[styles.row, !isStacked && layoutStyles.row]}>
      <View style={[styles.person, !isStacked && layoutStyles.fill]}>
        <Avatar person={person} size={48} />
        <Text variant="title" style={layoutStyles.fill}>
          {person.name}
        </Text>
      </View>
      <View style={layoutStyles.row}>
        <Button
          title={t('archivedPeople.restore')}
          label={t('archivedPeople.restoreLabel', { name: person.name })}
          variant="secondary"
          size="small"
          onPress={() => dispatch(restorePerson(person.id))}
          style={isStacked && layoutStyles.fill}
        />
        <IconButton
          icon={TrashIcon}
          label={t('archivedPeople.deleteLabel', { name: person.name })}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

export function ArchivedPeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle({ hasFooter: false });
  const people = useAppSelector(selectArchivedPeople);
  const [personToDelete, setPersonToDelete] = useState<Person | null>(null);
  const closeDialog = (): void => setPersonToDelete(null);

  return (
    <Screen header={<ScreenHeader title={t('archivedPeople.title')} />}>
      <WriteFailureBanner />
      <FlatList
        data={people}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={
          people.length > 0 ? (
            <Text color="textSecondary" style={styles.detail}>
              {t('archivedPeople.detail')}
            </Text>
          ) : undefined
        }
        renderItem={({ item: person, index }) => (
          <ListCell index={index} cellCount={people.length}>
            <ArchivedPersonRow person={person} onDelete={() => setPersonToDelete(person)} />
          </ListCell>
        )}
        ListEmptyComponent={
          <MessageView
            icon={ArchiveIcon}
            title={t('archivedPeople.empty.title')}
            message={t('archivedPeople.empty.message')}
          />
        }
      />
      {personToDelete && (
        <Overlay onClose={closeDialog}>
          <DeletePersonDialog person={personToDelete} onClose={closeDialog} />
        </Overlay>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { marginBottom: SPACING.lg },
  row: { gap: SPACING.md, padding: SPACING.md, paddingRight: SPACING.xs },
  person: { ...layoutStyles.row, gap: SPACING.md },
});
