import type { ReactNode } from 'react';

export function BehaviorEditScreen(): ReactNode {
  return null;
}
