import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import type { PersonInput } from '../../domain/person';
import type { FieldErrors } from '../../domain/validation';
import { useLayout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

interface AvatarPreviewProps {
  input: PersonInput;
  errors: FieldErrors<PersonInput>;
}

export function AvatarPreview({ input, errors }: AvatarPreviewProps): ReactNode {
  const { boxShadow } = useTheme();
  // A larger size pushes the Options row under the footer of a phone.
  const size = useLayout().sizeClass === 'expanded' ? 96 : 64;
  const person = {
    name: errors.name ? '' : input.name.trim(),
    colorKey: input.colorKey,
    avatarEmoji: errors.avatarEmoji ? null : input.avatarEmoji.trim(),
  };
  return (
    <View style={{ alignSelf: 'center', borderRadius: RADIUS.large, boxShadow }}>
      <Avatar person={person} size={size} />
    </View>
  );
}
