import type { ReactNode } from 'react';

export function GroupEditScreen(): ReactNode {
  return null;
}
