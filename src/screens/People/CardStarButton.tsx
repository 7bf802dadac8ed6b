import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { StarBurst } from '../../components/motion/StarBurst';
import { Pressable } from '../../components/Pressable';
import type { Person } from '../../domain/person';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS } from '../../theme/tokens';
import { useAddStar } from './useAddStar';

export const STAR_BUTTON_SIZE = 56;

interface CardStarButtonProps {
  person: Person;
  starCount: number;
}

export function CardStarButton({ person, starCount }: CardStarButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { burst, addStar } = useAddStar([person.id]);
  return (
    <StarBurst burst={burst} radius={STAR_BUTTON_SIZE}>
      <Pressable
        label={t('board.addStarLabel', { name: person.name, count: starCount })}
        isRaised
        onPress={addStar}
        style={styles.button}
      >
        <Icon glyph={PlusIcon} color="onStar" size={14} />
        <Icon glyph={StarIcon} color="onStar" size={26} />
      </Pressable>
    </StarBurst>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    ...layoutStyles.centered,
    flexDirection: 'row',
    width: STAR_BUTTON_SIZE,
    height: STAR_BUTTON_SIZE,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.star,
  },
}));
