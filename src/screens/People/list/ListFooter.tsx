import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { Person } from '../../../domain/person';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { SPACING } from '../../../theme/tokens';
import { EditGroupsButton } from '../groups/EditGroupsButton';
import { useNames } from '../useNames';

interface ListFooterProps {
  /** The group that the list shows. */
  groupId?: string;
  /** The archived people who match the search. */
  archivedMatches: Person[];
  isSelecting: boolean;
}

export function ListFooter({ groupId, archivedMatches, isSelecting }: ListFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const names = useNames(archivedMatches);
  if (isSelecting) return null;

  return (
    <View style={styles.footer}>
      {archivedMatches.length > 0 && (
        <TextButton
          title={t('people.search.archived', { names, count: archivedMatches.length })}
          onPress={() => navigation.navigate('ArchivedPeople')}
        />
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('people.listHint')}
      </Text>
      {groupId === undefined ? (
        <EditGroupsButton />
      ) : (
        <TextButton
          title={t('groups.edit')}
          onPress={() => navigation.navigate('GroupEdit', { groupId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: SPACING.sm } });
