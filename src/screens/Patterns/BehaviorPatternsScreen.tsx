import type { ReactNode } from 'react';

export function BehaviorPatternsScreen(): ReactNode {
  return null;
}
