import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import type { ReactNode } from 'react';

import type { EntryKind } from '../domain/entry';
import { Icon } from './Icon';
import { StarShape } from './StarShape';

export function EntryKindIcon({ kind }: { kind: EntryKind }): ReactNode {
  return kind === 'star' ? (
    <StarShape size={24} />
  ) : (
    <Icon glyph={MinusCircleIcon} color="textSecondary" />
  );
}
