import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { rowStyles } from '../../components/ActionRow';
import { EntryKindIcon } from '../../components/EntryKindIcon';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { Entry } from '../../domain/entry';
import { useDateFormats } from '../../i18n/dateFormats';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import type { EntryAction } from './EntryOverlay';

interface EntryRowProps {
  entry: Entry;
  onAction: (action: EntryAction) => void;
}

/** A tap edits the entry. A swipe to the left, or the accessibility action, asks to delete it. */
export const EntryRow = memo(function EntryRow({ entry, onAction }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const kind = t(`common.kind.${entry.kind}`);
  const time = useDateFormats().formatTime(entry.localTime);
  const description = t('history.entry.label', { kind, time });

  function requestDelete(): void {
    swipeableRef.current?.close();
    onAction({ entry, type: 'delete' });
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
        label={entry.note === null ? description : `${description}, ${entry.note}`}
        accessibilityHint={t('history.entry.hint')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={requestDelete}
        // The release that ends a swipe is not a press.
        onPress={() => !isSwiping && onAction({ entry, type: 'edit' })}
        style={rowStyles.row}
      >
        <EntryKindIcon kind={entry.kind} />
        <View style={[layoutStyles.fill, !isLargeText && layoutStyles.row]}>
          <Text style={!isLargeText && layoutStyles.fill}>{entry.note ?? kind}</Text>
          <Text variant="monospace" color="textSecondary">
            {time}
          </Text>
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
