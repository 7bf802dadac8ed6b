import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarSymbol } from '../../../components/Avatar';
import type { ColorKey, Person } from '../../../domain/person';
import { layoutStyles } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { BORDER_WIDTH } from '../../../theme/tokens';

interface RoundAvatarProps {
  person: Person;
  size: number;
  fill?: ColorKey;
}

/** The person as a marker on another drawing. */
export function RoundAvatar({ person, size, fill = person.colorKey }: RoundAvatarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        ...layoutStyles.centered,
        width: size,
        height: size,
        borderWidth: BORDER_WIDTH.medium,
        borderRadius: size / 2,
        borderColor: colors.onPerson,
        backgroundColor: colors[fill],
      }}
    >
      <AvatarSymbol person={person} size={size} />
    </View>
  );
}
