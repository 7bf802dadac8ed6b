import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { Pressable, type PressableProps } from '../../../components/Pressable';
import type { Person } from '../../../domain/person';

/** The props of a card and of a tile. The callbacks are stable, so that both can be memoised. */
export interface PersonItemProps {
  person: Person;
  /** The outer width of the card or tile. */
  width: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (personId: string) => void;
  onLongPress: (personId: string) => void;
}

type PersonPressableProps = PropsWithChildren<
  Omit<PersonItemProps, 'width'> & Pick<PressableProps, 'label' | 'style'>
>;

/** A button with a long press, or a checkbox in selection mode. */
export function PersonPressable({
  person,
  isSelected,
  onPress,
  onLongPress,
  ...props
}: PersonPressableProps): ReactNode {
  const { t } = useTranslation();
  const isSelecting = isSelected !== undefined;
  const longPressGesture = useLongPressGesture({
    testID: `long-press-${person.id}`,
    enabled: !isSelecting,
    runOnJS: true,
    onActivate: () => onLongPress(person.id),
  });
  const modeProps: Partial<PressableProps> = isSelecting
    ? { role: 'checkbox', 'aria-checked': isSelected }
    : {
        accessibilityHint: t('people.cardHint'),
        accessibilityActions: [{ name: 'longpress', label: t('people.actions.open') }],
        onAccessibilityAction: () => onLongPress(person.id),
        // With a long-press handler, Pressable does not report the release as a press.
        onLongPress: () => undefined,
      };

  return (
    <GestureDetector gesture={longPressGesture}>
      <Pressable {...modeProps} {...props} onPress={() => onPress(person.id)} />
    </GestureDetector>
  );
}
