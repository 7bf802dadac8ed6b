import type { ReactNode } from 'react';

export function BehaviorCreateScreen(): ReactNode {
  return null;
}
