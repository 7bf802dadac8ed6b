import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorMessage } from '../../components/ErrorMessage';
import { Notice } from '../../components/Notice';
import { AddRow } from '../../components/PictureRow';
import { Pressable } from '../../components/Pressable';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import {
  type Behavior,
  type BehaviorFields,
  hasRoomForBehavior,
  MAX_BEHAVIOR_COUNTS,
} from '../../domain/behavior';
import type { EntryKind } from '../../domain/entry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSubmit } from '../../hooks/useSubmit';
import { layoutStyles } from '../../theme/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';
import { BehaviorRow } from './BehaviorRow';
import { SuggestionChips } from './SuggestionChips';

interface BehaviorSectionProps {
  kind: EntryKind;
  /** The person's current behaviours of `kind`, in order. */
  behaviors: Behavior[];
  suggestions: BehaviorFields[];
  onCreate: () => void;
  onEdit: (behavior: Behavior) => void;
  onAddSuggestion: (suggestion: BehaviorFields) => Promise<unknown>;
  onMove: (behavior: Behavior, offset: -1 | 1) => Promise<void>;
}

export function BehaviorSection({
  kind,
  behaviors,
  suggestions,
  onCreate,
  onEdit,
  onAddSuggestion,
  onMove,
}: BehaviorSectionProps): ReactNode {
  const { t } = useTranslation();
  const { submitAction, failureReason } = useSubmit('changeBehaviorList');
  const [isReordering, setIsReordering] = useState(false);
  const [announcement, setAnnouncement] = useState<string | null>(null);
  useAnnouncement(announcement);
  const title = t(`behaviors.section.${kind}`);
  const hasRoom = hasRoomForBehavior(behaviors, kind);
  const canReorder = isReordering || behaviors.length > 1;
  const reorderKey = isReordering ? 'behaviors.endReorder' : 'behaviors.reorder';

  async function addSuggestion(suggestion: BehaviorFields): Promise<void> {
    await onAddSuggestion(suggestion);
    setAnnouncement(t('behaviors.added', { name: suggestion.name }));
  }

  async function moveBehavior(behavior: Behavior, offset: -1 | 1): Promise<void> {
    const position = behaviors.indexOf(behavior) + offset + 1;
    await onMove(behavior, offset);
    setAnnouncement(t('behaviors.moved', { name: behavior.name, position }));
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="textSecondary" style={layoutStyles.fill}>
          {title}
        </Text>
        {canReorder && (
          <Pressable
            label={t(`${reorderKey}Label`, { section: title })}
            onPress={() => setIsReordering(!isReordering)}
            style={styles.reorderButton}
          >
            <Text variant="control" color="primary">
              {t(reorderKey)}
            </Text>
          </Pressable>
        )}
      </View>
      <View style={styles.content}>
        <RowGroup>
          {behaviors.map((behavior, index) => (
            <BehaviorRow
              key={behavior.id}
              behavior={behavior}
              isFirst={index === 0}
              isLast={index === behaviors.length - 1}
              isReordering={isReordering}
              onEdit={() => onEdit(behavior)}
              onMove={(offset) => submitAction(() => moveBehavior(behavior, offset))}
            />
          ))}
          {hasRoom ? (
            <AddRow
              title={t('behaviors.add')}
              label={t('behaviors.addLabel', { section: title })}
              onPress={onCreate}
            />
          ) : (
            <Notice
              icon={InfoIcon}
              message={t('form.listFull', { maxCount: MAX_BEHAVIOR_COUNTS[kind] })}
              isInGroup
            />
          )}
        </RowGroup>
        {failureReason && <ErrorMessage message={t(`errors.notSaved.${failureReason}`)} />}
        {hasRoom && (
          <SuggestionChips
            suggestions={suggestions}
            onAdd={(suggestion) => submitAction(() => addSuggestion(suggestion))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is that of the Reorder button, so that the rows do not move when it appears.
  header: { ...layoutStyles.row, minHeight: MIN_TARGET_SIZE, marginTop: -SPACING.md },
  reorderButton: { alignItems: 'flex-end', justifyContent: 'center' },
  content: { gap: SPACING.lg },
});
