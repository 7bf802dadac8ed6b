import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '../../../components/Field';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import type { EntryKind } from '../../../domain/entry';
import { useQuery } from '../../../store/hooks/useQuery';
import { loadRecentNotes } from '../../../store/thunks/entries';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles } from '../../../theme/layout';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';

interface RecentNotesProps {
  personId: string;
  /** Undefined for notes of both kinds. */
  kind: EntryKind | undefined;
  onSelect: (note: string) => void;
}

/** The chips are a shortcut for typing, so nothing renders while they load or if that fails. */
export function RecentNotes({ personId, kind, onSelect }: RecentNotesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: notes = [] } = useQuery(loadRecentNotes, personId, kind);
  if (notes.length === 0) return null;

  return (
    <Field label={t('note.recent')}>
      <View style={layoutStyles.wrappingRow}>
        {notes.map((note) => (
          <Pressable key={note} label={note} onPress={() => onSelect(note)} style={styles.chip}>
            <Text variant="control">{note}</Text>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceAccent,
  },
}));
