import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Emoji, Text } from '../../components/Text';
import type { Behavior } from '../../domain/behavior';
import { isKindHidden } from '../../domain/entry';
import type { Person } from '../../domain/person';
import { useAppSelector } from '../../store/hooks/redux';
import { selectTodayBehaviorCount } from '../../store/selectors';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';

interface BehaviorButtonProps {
  person: Person;
  behavior: Behavior;
  /** The index among the behaviours of its kind. */
  index: number;
  emojiSize: number;
  textVariant: TextVariant;
  /** Omits the vertical padding, so that the button fits the row of Log setback. */
  isInline?: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** If the person's setbacks are hidden, a setback shows only its emoji, or else its number. */
export function BehaviorButton({
  person,
  behavior,
  index,
  emojiSize,
  textVariant,
  isInline = false,
  style,
  onPress,
}: BehaviorButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useAppSelector((state) => selectTodayBehaviorCount(state, behavior));
  const { kind, name, emoji } = behavior;
  const isStar = kind === 'star';
  const isNameHidden = isKindHidden(person, kind);
  const values = { name: person.name, behavior: name };
  const position = index + 1;
  const hiddenLabel =
    emoji === null
      ? t('board.behaviorLabel.numberedSetback', { ...values, position })
      : t('board.behaviorLabel.hiddenSetback', values);

  return (
    <View style={style}>
      <Pressable
        label={isNameHidden ? hiddenLabel : t(`board.behaviorLabel.${kind}`, { ...values, count })}
        isRaised={isStar}
        onPress={onPress}
        style={[styles.button, !isStar && styles.setback, isInline && styles.inline]}
      >
        {emoji !== null && <Emoji emoji={emoji} size={emojiSize} />}
        {emoji === null && isStar && (
          <View style={[layoutStyles.centered, { height: emojiSize * 1.25 }]}>
            <Icon glyph={StarIcon} size={emojiSize * 0.9} />
          </View>
        )}
        {emoji === null && isNameHidden && (
          <Text variant="title" color="textSecondary">
            {position}
          </Text>
        )}
        {!isNameHidden && (
          <View style={[styles.name, isStar && layoutStyles.grow]}>
            <Text variant={textVariant} color={isStar ? 'text' : 'textSecondary'} isCentered>
              {name}
            </Text>
          </View>
        )}
      </Pressable>
      {/* Outside the button, so that voice control has only the name to match. */}
      {isStar && count > 0 && (
        <View aria-hidden style={styles.count}>
          <Icon glyph={StarIcon} color="onStar" size={12} />
          <Text variant="iconLabel" color="onStar">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    ...layoutStyles.centered,
    flexGrow: 1,
    paddingHorizontal: BORDER_WIDTH.medium,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  setback: { backgroundColor: colors.surfaceMuted },
  inline: { paddingVertical: 0 },
  name: { alignSelf: 'stretch', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: SPACING.xs - 1,
    pointerEvents: 'none',
    borderWidth: BORDER_WIDTH.medium,
    borderTopRightRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.star,
  },
}));
