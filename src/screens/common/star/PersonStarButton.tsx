import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { StarBurst } from '../../../components/motion/StarBurst';
import { Pressable } from '../../../components/Pressable';
import { StarShape } from '../../../components/StarShape';
import type { Person } from '../../../domain/person';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles } from '../../../theme/layout';
import { BORDER_WIDTH, RADIUS } from '../../../theme/tokens';
import { useAddStar } from './useAddStar';

export const STAR_BUTTON_SIZES = {
  card: { width: 56, height: 56 },
  row: { width: 48, height: 48 },
  tile: { width: 48, height: 56 },
} as const;

interface PersonStarButtonProps {
  person: Person;
  /** Today's count, for the screen-reader label. */
  starCount: number;
  /** On a tile the button is a flat star; elsewhere it is a raised square. */
  variant: keyof typeof STAR_BUTTON_SIZES;
}

export function PersonStarButton({ person, starCount, variant }: PersonStarButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { burst, addStar } = useAddStar([person.id]);
  const size = STAR_BUTTON_SIZES[variant];
  const isRaised = variant !== 'tile';
  return (
    <StarBurst burst={burst} radius={size.width}>
      <Pressable
        label={t('board.addStarLabel', { name: person.name, count: starCount })}
        isRaised={isRaised}
        onPress={addStar}
        style={[layoutStyles.centered, size, isRaised && styles.raised]}
      >
        {isRaised ? (
          <>
            <Icon glyph={PlusIcon} color="onStar" size={size.width / 4} />
            <Icon glyph={StarIcon} color="onStar" size={size.width / 2 - 2} />
          </>
        ) : (
          <>
            <StarShape size={36} />
            <View style={styles.plus}>
              <Icon glyph={PlusIcon} color="onStar" size={13} />
            </View>
          </>
        )}
      </Pressable>
    </StarBurst>
  );
}

const useStyles = createStyles(({ colors }) => ({
  raised: {
    flexDirection: 'row',
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.star,
  },
  // A five-pointed star's centre is below the centre of its box.
  plus: { ...layoutStyles.overlay, paddingTop: 2 },
}));
