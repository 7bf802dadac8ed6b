import { memo, type ReactNode } from 'react';

import { rowStyles } from '../../components/ActionRow';
import { Avatar } from '../../components/Avatar';
import { CheckMark } from '../../components/CheckMark';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { Person } from '../../domain/person';
import { layoutStyles } from '../../theme/layout';

interface MemberRowProps {
  person: Person;
  isMember: boolean;
  onToggle: (personId: string) => void;
}

export const MemberRow = memo(function MemberRow({
  person,
  isMember,
  onToggle,
}: MemberRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isMember}
      label={person.name}
      onPress={() => onToggle(person.id)}
      style={rowStyles.row}
    >
      <Avatar person={person} size={36} />
      <Text variant="bodyStrong" style={layoutStyles.fill}>
        {person.name}
      </Text>
      <CheckMark state={isMember} />
    </Pressable>
  );
});
