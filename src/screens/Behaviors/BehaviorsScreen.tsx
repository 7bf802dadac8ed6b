import type { ReactNode } from 'react';

export function BehaviorsScreen(): ReactNode {
  return null;
}
