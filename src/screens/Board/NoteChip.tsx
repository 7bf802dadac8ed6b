import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { TOAST_HEIGHT } from '../../components/Toast';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';

export function NoteChip({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow, isLargeText, sizeClass } = useLayout();
  // The chip's width never changes, so that it cannot extend into the area where Undo appears.
  const isIconOnly = isNarrow || (isLargeText && sizeClass !== 'expanded');

  return (
    <Pressable label={t('board.note')} onPress={onPress} style={styles.chip}>
      <Icon glyph={NotePencilIcon} size={20} />
      {!isIconOnly && <Text variant="control">{t('board.note')}</Text>}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    ...layoutStyles.row,
    justifyContent: 'center',
    minWidth: TOAST_HEIGHT,
    minHeight: TOAST_HEIGHT,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: TOAST_HEIGHT / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
