import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { TOAST_HEIGHT } from '../../components/Toast';
import type { EntryCounts } from '../../domain/dailyTotal';
import type { EntryKind } from '../../domain/entry';
import type { Person } from '../../domain/person';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { selectUndoableBatch } from '../../store/slices/entryBatch';
import { logEntry } from '../../store/thunks/logEntry';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { NoteSheet } from '../common/note/NoteSheet';
import { UndoToast } from '../common/undo/UndoToast';
import { NoteChip } from './NoteChip';

const STAR_BUTTON_HEIGHTS = { compact: 64, regular: 92, expanded: 120 };
const SETBACK_BUTTON_HEIGHT = 64;

interface BoardFooterProps {
  person: Person;
  counts: EntryCounts;
  /** Called in the press handler, before the star is stored. */
  onStar: () => void;
}

export function BoardFooter({ person, counts, onStar }: BoardFooterProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sizeClass, isLandscape } = useLayout();
  const batch = useAppSelector(selectUndoableBatch);
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const { name } = person;
  const isButtonRow = sizeClass === 'expanded' && isLandscape;
  const gap = sizeClass === 'compact' ? SPACING.sm : SPACING.md;

  function handleLog(kind: EntryKind, note: string | null = null): Promise<boolean> {
    if (kind === 'star') onStar();
    return dispatch(logEntry({ personIds: [person.id], kind, note }));
  }

  return (
    <ScreenFooter style={[styles.footer, { gap }]}>
      <View style={styles.noteRow}>
        <NoteChip isBesideToast={batch !== null} onPress={() => setIsNoteSheetOpen(true)} />
        <View style={layoutStyles.fill}>
          <UndoToast personId={person.id} />
        </View>
      </View>
      <View style={{ flexDirection: isButtonRow ? 'row' : 'column', gap }}>
        <Button
          title={t('board.addStar')}
          label={t('board.addStarLabel', { name, count: counts.starCount })}
          icon={StarIcon}
          variant="star"
          size="large"
          onPress={() => handleLog('star')}
          style={[{ minHeight: STAR_BUTTON_HEIGHTS[sizeClass] }, isButtonRow && styles.wideButton]}
        />
        <Button
          title={t('board.logSetback')}
          label={
            person.hideSetbacks
              ? t('board.logHiddenSetbackLabel', { name })
              : t('board.logSetbackLabel', { name, count: counts.setbackCount })
          }
          variant="muted"
          onPress={() => handleLog('setback')}
          style={[{ minHeight: SETBACK_BUTTON_HEIGHT }, isButtonRow && layoutStyles.fill]}
        />
      </View>
      {isNoteSheetOpen && (
        <NoteSheet person={person} onLog={handleLog} onClose={() => setIsNoteSheetOpen(false)} />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { maxWidth: '100%' },
  wideButton: { flex: 3 },
  // The row grows upward for long text, so the buttons below it never move.
  noteRow: { ...layoutStyles.row, minHeight: TOAST_HEIGHT },
});
