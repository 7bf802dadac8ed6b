import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListCell } from '../../components/ListCell';
import { MessageView } from '../../components/MessageView';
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

function ArchivedPersonRow({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isLargeText } = useLayout();
  return (
    <View style={[styles.row, !isLargeText && layoutStyles.row]}>
      <View style={[styles.person, !isLargeText && layoutStyles.fill]}>
        <Avatar person={person} size={48} />
        <Text variant="title" style={layoutStyles.fill}>
          {person.name}
        </Text>
      </View>
      <Button
        title={t('archive.restore')}
        label={t('archive.restoreLabel', { name: person.name })}
        variant="secondary"
        size="small"
        onPress={() => dispatch(restorePerson(person.id))}
      />
    </View>
  );
}

export function ArchivedPeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const bodyStyle = useBodyStyle({ hasFooter: false });
  const people = useAppSelector(selectArchivedPeople);

  return (
    <Screen header={<ScreenHeader title={t('archive.title')} />}>
      <WriteFailureBanner />
      <FlatList
        data={people}
        contentContainerStyle={bodyStyle}
        ListHeaderComponent={
          people.length > 0 ? (
            <Text color="textSecondary" style={styles.detail}>
              {t('archive.detail')}
            </Text>
          ) : undefined
        }
        renderItem={({ item: person, index }) => (
          <ListCell index={index} cellCount={people.length}>
            <ArchivedPersonRow person={person} />
          </ListCell>
        )}
        ListEmptyComponent={
          <MessageView
            icon={ArchiveIcon}
            title={t('archive.empty.title')}
            message={t('archive.empty.message')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { marginBottom: SPACING.lg },
  row: { gap: SPACING.md, padding: SPACING.md },
  person: { ...layoutStyles.row, gap: SPACING.md },
});
