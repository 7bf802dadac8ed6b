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

interface NoteChipProps {
  isBesideToast: boolean;
  onPress: () => void;
}

export function NoteChip({ isBesideToast, onPress }: NoteChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isIconOnly = useLayout().isNarrow && isBesideToast;

  return (
    <Pressable label={t('note.title')} onPress={onPress} style={styles.chip}>
      <Icon glyph={NotePencilIcon} size={20} />
      {!isIconOnly && <Text variant="control">{t('note.title')}</Text>}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    ...layoutStyles.row,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: TOAST_HEIGHT / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
