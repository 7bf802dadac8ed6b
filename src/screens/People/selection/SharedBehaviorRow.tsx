import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { StarBurst } from '../../../components/motion/StarBurst';
import { Pressable } from '../../../components/Pressable';
import { StarShape } from '../../../components/StarShape';
import { Emoji, Text } from '../../../components/Text';
import { findSharedStarBehaviors, type SharedBehavior } from '../../../domain/sharedBehaviors';
import { useAppSelector } from '../../../store/hooks/redux';
import { selectBehaviors } from '../../../store/slices/boardSetups';
import { selectActivePeople } from '../../../store/slices/people';
import type { RootState } from '../../../store/store';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles, useLayout } from '../../../theme/layout';
import { BORDER_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme/tokens';
import { useAddStar } from '../../common/star/useAddStar';

const PICTURE_SIZE = 26;
const BURST_RADIUS = 56;
const TALL_BUTTON_HEIGHT = 64;

function selectHasStarBehaviors(state: RootState): boolean {
  return selectActivePeople(state).some(({ id }) =>
    selectBehaviors(state, id).some(({ kind }) => kind === 'star'),
  );
}

interface BehaviorButtonProps {
  sharedBehavior: SharedBehavior;
  /** Puts the picture above the name instead of beside it. */
  isTall: boolean;
}

function BehaviorButton({ sharedBehavior, isTall }: BehaviorButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, emoji, behaviors } = sharedBehavior;
  const personIds = behaviors.map((behavior) => behavior.personId);
  const { burst, addStar } = useAddStar(personIds, behaviors);
  return (
    <Pressable
      label={t('selection.addBehaviorStar', { behavior: name, count: personIds.length })}
      isRaised
      onPress={addStar}
      style={[styles.button, isTall ? styles.tall : layoutStyles.row]}
    >
      <StarBurst burst={burst} radius={BURST_RADIUS}>
        {emoji ? <Emoji emoji={emoji} size={PICTURE_SIZE} /> : <StarShape size={PICTURE_SIZE} />}
      </StarBurst>
      <Text variant="control">{name}</Text>
    </Pressable>
  );
}

/**
 * A button for each star behaviour that all of `personIds` have. If anyone has a star behaviour,
 * the row keeps its height while it is empty, so that the list does not resize with the selection.
 */
export function SharedBehaviorRow({ personIds }: { personIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLandscapePhone, isLargeText } = useLayout();
  const hasStarBehaviors = useAppSelector(selectHasStarBehaviors);
  const behaviorLists = useAppSelector(
    (state) => personIds.map((personId) => selectBehaviors(state, personId)),
    shallowEqual,
  );
  if (!hasStarBehaviors) return null;

  const sharedBehaviors = findSharedStarBehaviors(behaviorLists);
  const isTall = !isLandscapePhone && !isLargeText;
  if (sharedBehaviors.length === 0) {
    return (
      <View style={[styles.placeholder, isTall && styles.tall]}>
        <Text variant="iconLabel" color="textSecondary" isCentered>
          {t('selection.noSharedBehavior')}
        </Text>
      </View>
    );
  }

  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.buttons}
    >
      {sharedBehaviors.map((sharedBehavior) => (
        <BehaviorButton key={sharedBehavior.name} sharedBehavior={sharedBehavior} isTall={isTall} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The buttons scroll to the edges of the bar.
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.md },
  buttons: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  button: {
    ...layoutStyles.centered,
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tall: { minHeight: TALL_BUTTON_HEIGHT },
  placeholder: {
    ...layoutStyles.centered,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH.medium,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
    borderColor: colors.divider,
  },
}));
