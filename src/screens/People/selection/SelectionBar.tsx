import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { ReducedMotionScope } from '../../../components/motion/ReducedMotionScope';
import { StarBurst } from '../../../components/motion/StarBurst';
import { Text } from '../../../components/Text';
import type { Person } from '../../../domain/person';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/tokens';
import { UndoSlot } from '../../common/bottomBar/UndoSlot';
import { useAddStar } from '../../common/star/useAddStar';
import { useNames } from '../useNames';
import { SharedBehaviorRow } from './SharedBehaviorRow';

const BURST_RADIUS = 110;
/** In a narrower window, the large button's title wraps in German and Spanish. */
const MIN_LARGE_BUTTON_WINDOW_WIDTH = 390;

function SelectionStarButton({ personIds }: { personIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, sizeClass, width } = useLayout();
  const isLarge = !isLargeText && sizeClass !== 'compact' && width >= MIN_LARGE_BUTTON_WINDOW_WIDTH;
  const { burst, addStar } = useAddStar(personIds);
  return (
    <StarBurst burst={burst} radius={BURST_RADIUS}>
      <Button
        title={t('board.addStar')}
        label={t('selection.addStar', { count: personIds.length })}
        icon={isLargeText ? undefined : StarIcon}
        variant="star"
        size={isLarge ? 'large' : 'medium'}
        disabled={personIds.length === 0}
        onPress={addStar}
      />
    </StarBurst>
  );
}

interface SelectionBarProps {
  /** The selected people. */
  people: Person[];
  onMore: () => void;
}

/** The content of the bottom bar in selection mode. */
export function SelectionBar({ people, onMore }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText, sizeClass, width } = useLayout();
  const isSlotInline = width >= MAX_CONTENT_WIDTH;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const names = useNames(people);
  const personIds = people.map((person) => person.id);

  const undoSlot = (
    <UndoSlot style={isSlotInline && layoutStyles.fill}>
      <Text variant="iconLabel" color="textSecondary" isCentered numberOfLines={2}>
        {people.length > 0 ? names : t('selection.hint')}
      </Text>
    </UndoSlot>
  );
  // On a short screen, the keyboard and the buttons together would leave no room for the list.
  if (isKeyboardVisible && sizeClass === 'compact') return <View>{undoSlot}</View>;

  return (
    <ReducedMotionScope isReduced={people.every((person) => person.isFeedbackMuted)}>
      <View style={isSlotInline ? styles.columns : layoutStyles.stack}>
        {!isSlotInline && undoSlot}
        <View style={[layoutStyles.stack, isSlotInline && styles.buttonColumn]}>
          <SharedBehaviorRow personIds={personIds} />
          <View style={styles.actions}>
            <View style={layoutStyles.fill}>
              <SelectionStarButton personIds={personIds} />
            </View>
            <Button
              title={t('selection.more')}
              icon={isLargeText ? undefined : DotsThreeIcon}
              variant="secondary"
              size="small"
              disabled={people.length === 0}
              onPress={onMore}
            />
          </View>
        </View>
        {isSlotInline && undoSlot}
      </View>
    </ReducedMotionScope>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  buttonColumn: { flex: 2 },
  actions: { flexDirection: 'row', gap: SPACING.md },
});
