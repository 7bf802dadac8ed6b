import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { rowStyles } from '../../components/ActionRow';
import { EntryKindIcon } from '../../components/EntryKindIcon';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Emoji, Text } from '../../components/Text';
import type { Behavior } from '../../domain/behavior';
import type { Entry } from '../../domain/entry';
import { useDateFormats } from '../../i18n/dateFormats';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import type { RowAction } from './DayListOverlay';
import { describeEntry } from './describeEntry';

interface EntryRowProps {
  entry: Entry;
  /** The entry's behaviour, which may have been removed. */
  behavior: Behavior | undefined;
  onAction: (action: RowAction) => void;
}

/** A tap edits the entry. A swipe to the left, or the accessibility action, asks to delete it. */
export const EntryRow = memo(function EntryRow({
  entry,
  behavior,
  onAction,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const formats = useDateFormats();
  const details = [behavior?.name, entry.note].filter((text) => typeof text === 'string');
  const [title = t(`common.kind.${entry.kind}`), subtitle] = details;

  function requestDelete(): void {
    swipeableRef.current?.close();
    onAction({ type: 'deleteEntry', entry });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={requestDelete}
      childrenContainerStyle={styles.foreground}
      renderRightActions={() => (
        <View aria-hidden style={styles.deleteIndicator}>
          <Icon glyph={TrashIcon} color="onDestructive" size={20} />
          <Text variant="control" color="onDestructive">
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      <Pressable
        label={[describeEntry(t, formats, entry), ...details].join(', ')}
        accessibilityHint={t('history.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDelete}
        // The release that ends a swipe is not a press.
        onPress={() => !isSwiping && onAction({ type: 'editEntry', entry })}
        style={rowStyles.row}
      >
        <EntryKindIcon kind={entry.kind} />
        <View style={[layoutStyles.fill, !isLargeText && layoutStyles.row]}>
          <View style={!isLargeText && layoutStyles.fill}>
            <View style={layoutStyles.row}>
              {behavior?.emoji && <Emoji emoji={behavior.emoji} size={18} />}
              <Text variant={behavior ? 'bodyStrong' : 'body'} style={layoutStyles.fill}>
                {title}
              </Text>
            </View>
            {subtitle !== undefined && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
          {entry.isTimeKnown && (
            <Text variant="monospace" color="textSecondary">
              {formats.formatTime(entry.localTime)}
            </Text>
          )}
        </View>
      </Pressable>
    </Swipeable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  foreground: { backgroundColor: colors.surface },
  deleteIndicator: {
    ...layoutStyles.row,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.destructive,
  },
}));
