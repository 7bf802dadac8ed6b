import type { ReactNode } from 'react';

export function RecentStarsScreen(): ReactNode {
  return null;
}
