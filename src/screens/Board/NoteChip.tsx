import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { TOAST_HEIGHT } from '../../components/Toast';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';

interface NoteChipProps {
  /** The note for the next entry. */
  pendingNote: string | null;
  isBesideToast: boolean;
  onPress: () => void;
  onClear: () => void;
}

/** Shows two lines of the pending note at most; the sheet that it opens shows all of it. */
export function NoteChip({
  pendingNote,
  isBesideToast,
  onPress,
  onClear,
}: NoteChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isIconOnly = useLayout().isNarrow && isBesideToast;
  const hasNote = pendingNote !== null;
  const title = hasNote ? t('note.pending', { note: pendingNote }) : t('note.title');

  return (
    <View style={[styles.chip, hasNote && styles.pending, isBesideToast && styles.besideToast]}>
      <Pressable label={title} onPress={onPress} style={styles.button}>
        <Icon glyph={NotePencilIcon} size={20} />
        {!isIconOnly && (
          <Text variant="control" numberOfLines={2} style={layoutStyles.shrink}>
            {title}
          </Text>
        )}
      </Pressable>
      {hasNote && !isBesideToast && (
        <View style={styles.clearButton}>
          <IconButton icon={XIcon} label={t('note.clearPending')} onPress={onClear} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    // Stays clear of where Undo appears, so that a late tap on Undo does nothing.
    maxWidth: '76%',
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: TOAST_HEIGHT / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pending: { backgroundColor: colors.surfaceAccent },
  besideToast: { maxWidth: '42%' },
  button: {
    ...layoutStyles.row,
    flexShrink: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  clearButton: {
    justifyContent: 'center',
    borderLeftWidth: BORDER_WIDTH.thin,
    borderColor: colors.outline,
  },
}));
