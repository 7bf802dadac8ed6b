import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { TOAST_HEIGHT } from '../../components/Toast';
import type { EntryCounts } from '../../domain/dailyTotal';
import { isKindHidden } from '../../domain/entry';
import type { Person } from '../../domain/person';
import { layoutStyles } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { NoteSheet } from '../common/note/NoteSheet';
import { UndoToast } from '../common/undo/UndoToast';
import { BehaviorButton } from './BehaviorButton';
import { BehaviorButtonGrid } from './BehaviorButtonGrid';
import { type BoardLayout, SETBACK_BUTTON_HEIGHT, SETBACK_ROW_RATIO } from './layout/boardLayout';
import { NoteChip } from './NoteChip';
import type { LogHandler } from './useLogHandler';

const INLINE_EMOJI_SIZES = { withName: 20, alone: 28 };

interface BoardFooterProps {
  person: Person;
  counts: EntryCounts;
  layout: BoardLayout;
  onLog: LogHandler;
}

export function BoardFooter({ person, counts, layout, onLog }: BoardFooterProps): ReactNode {
  const { t } = useTranslation();
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);
  const { name } = person;
  const { gap, isButtonRow, areGridsInBody, inlineSetbacks } = layout;
  const areSetbacksHidden = isKindHidden(person, 'setback');

  return (
    <ScreenFooter style={[styles.footer, { gap }]}>
      <View style={styles.noteRow}>
        <NoteChip onPress={() => setIsNoteSheetOpen(true)} />
        <View style={layoutStyles.fill}>
          <UndoToast personId={person.id} />
        </View>
      </View>
      {!areGridsInBody && (
        <BehaviorButtonGrid person={person} grid={layout.starGrid} onLog={onLog} />
      )}
      <View style={{ flexDirection: isButtonRow ? 'row' : 'column', gap }}>
        <Button
          title={t('board.addStar')}
          label={t('board.addStarLabel', { name, count: counts.starCount })}
          icon={StarIcon}
          variant="star"
          size="large"
          onPress={() => onLog({ kind: 'star' })}
          style={[{ minHeight: layout.starButtonHeight }, isButtonRow && layoutStyles.fill]}
        />
        <View style={[styles.setbackRow, isButtonRow && { width: `${SETBACK_ROW_RATIO * 100}%` }]}>
          <Button
            title={t('board.logSetback')}
            label={
              areSetbacksHidden
                ? t('board.logHiddenSetbackLabel', { name })
                : t('board.logSetbackLabel', { name, count: counts.setbackCount })
            }
            variant="muted"
            size={layout.isSetbackButtonNarrow ? 'small' : 'medium'}
            onPress={() => onLog({ kind: 'setback' })}
            style={[styles.setbackButton, layout.isSetbackButtonNarrow && styles.narrowButton]}
          />
          {inlineSetbacks.map((behavior, index) => (
            <BehaviorButton
              key={behavior.id}
              person={person}
              behavior={behavior}
              index={index}
              emojiSize={INLINE_EMOJI_SIZES[areSetbacksHidden ? 'alone' : 'withName']}
              textVariant="iconLabel"
              isInline
              style={{ width: layout.inlineSetbackWidth }}
              onPress={() => onLog({ kind: 'setback', behaviors: [behavior] })}
            />
          ))}
        </View>
      </View>
      {!areGridsInBody && (
        <BehaviorButtonGrid person={person} grid={layout.setbackGrid} onLog={onLog} />
      )}
      {isNoteSheetOpen && (
        <NoteSheet
          person={person}
          onLog={(kind, note) => onLog({ kind, note })}
          onClose={() => setIsNoteSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { maxWidth: '100%' },
  // The row grows upward for long text, so the buttons below it never move.
  noteRow: { ...layoutStyles.row, alignItems: 'flex-end', minHeight: TOAST_HEIGHT },
  setbackRow: { flexDirection: 'row', gap: SPACING.sm },
  setbackButton: { flex: 1, minHeight: SETBACK_BUTTON_HEIGHT },
  narrowButton: { paddingHorizontal: SPACING.xs },
});
