import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryKindIcon } from '../../components/EntryKindIcon';
import { IconButton } from '../../components/IconButton';
import { EditRow, PictureRow, ROW_PICTURE_SIZE } from '../../components/PictureRow';
import { Emoji } from '../../components/Text';
import type { Behavior } from '../../domain/behavior';
import { useLayout } from '../../theme/layout';

interface BehaviorRowProps {
  behavior: Behavior;
  isFirst: boolean;
  isLast: boolean;
  /** Replaces the link to the editor with two move buttons. */
  isReordering: boolean;
  onEdit: () => void;
  onMove: (offset: -1 | 1) => void;
}

export function BehaviorRow({
  behavior: { name, emoji, kind },
  isFirst,
  isLast,
  isReordering,
  onEdit,
  onMove,
}: BehaviorRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const picture =
    emoji === null ? (
      <EntryKindIcon kind={kind} />
    ) : (
      <Emoji emoji={emoji} size={ROW_PICTURE_SIZE} />
    );

  if (!isReordering) {
    return (
      <EditRow
        picture={picture}
        title={name}
        label={t('form.editItem', { name })}
        onPress={onEdit}
      />
    );
  }

  const moveButtons = (
    <View style={styles.moveButtons}>
      <IconButton
        icon={ArrowUpIcon}
        label={t('behaviors.moveUp', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDownIcon}
        label={t('behaviors.moveDown', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
  return (
    <>
      <PictureRow picture={picture} title={name}>
        {!isLargeText && moveButtons}
      </PictureRow>
      {isLargeText && moveButtons}
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', justifyContent: 'flex-end' },
});
