import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from 'react-native';

import type { PersonGroup } from '../../../domain/personGroup';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';
import { Chip, IconChip } from './Chip';
import { GroupListSheet } from './GroupListSheet';

interface GroupChipsProps {
  groups: PersonGroup[];
  shownGroupId: string | undefined;
  /** Receives undefined for All. */
  onChoose: (group: PersonGroup | undefined) => void;
}

export function GroupChips({ groups, shownGroupId, onChoose }: GroupChipsProps): ReactNode {
  const { t } = useTranslation();
  const { width: windowWidth } = useLayout();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [isListOpen, setIsListOpen] = useState(false);

  /** The shown group's chip can be out of view when it is new, after a search, or at a new text size. */
  function revealShownChip(groupId: string, { nativeEvent }: LayoutChangeEvent): void {
    const { x, width } = nativeEvent.layout;
    if (groupId !== shownGroupId) return;
    const fitsUnscrolled = x + width < windowWidth - 2 * MIN_TARGET_SIZE;
    const offset = fitsUnscrolled ? 0 : Math.max(0, x - MIN_TARGET_SIZE);
    // Android would clamp an offset in this frame to the content's previous width.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ x: offset, animated: false }));
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View role="radiogroup" aria-label={t('groups.title')} style={layoutStyles.row}>
          <Chip
            label={t('groups.all')}
            isChecked={shownGroupId === undefined}
            onPress={() => onChoose(undefined)}
          />
          {groups.map((group) => (
            <Chip
              key={group.id}
              label={group.name}
              isChecked={group.id === shownGroupId}
              onLayout={(event) => revealShownChip(group.id, event)}
              onPress={() => onChoose(group)}
            />
          ))}
        </View>
        <IconChip
          icon={PencilSimpleIcon}
          label={t('groups.title')}
          onPress={() => setIsListOpen(true)}
        />
      </ScrollView>
      {isListOpen && <GroupListSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
});
