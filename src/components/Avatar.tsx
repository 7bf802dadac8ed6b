import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PersonFields } from '../domain/person';
import { getFirstGrapheme } from '../domain/text';
import { layoutStyles } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Emoji, Text } from './Text';

interface AvatarProps {
  person: Pick<PersonFields, 'avatarEmoji' | 'colorKey' | 'name'>;
  size: number;
}

/** The content of an avatar of `size`, without its fill. */
export function AvatarSymbol({ person, size }: AvatarProps): ReactNode {
  if (person.avatarEmoji) return <Emoji emoji={person.avatarEmoji} size={size * 0.56} />;
  if (!person.name) return <Icon glyph={UserIcon} color="onPerson" size={size / 2} />;
  return (
    <Text variant="display" color="onPerson" style={{ fontSize: size / 2, lineHeight: size * 0.7 }}>
      {getFirstGrapheme(person.name).toUpperCase()}
    </Text>
  );
}

/** The person's emoji, or their initial, on their colour. A round one marks another drawing. */
export function Avatar({
  person,
  size,
  isRound = false,
}: AvatarProps & { isRound?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        ...layoutStyles.centered,
        width: size,
        height: size,
        borderWidth: BORDER_WIDTH.medium,
        borderRadius: isRound ? size / 2 : RADIUS.large,
        borderColor: colors.onPerson,
        backgroundColor: colors[person.colorKey],
      }}
    >
      <AvatarSymbol person={person} size={size} />
    </View>
  );
}
