import type { ReactNode } from 'react';

export function RewardListScreen(): ReactNode {
  return null;
}
