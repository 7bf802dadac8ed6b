import type { ReactNode } from 'react';

import type { Goal, RewardRole } from '../../domain/goal';

interface RewardSheetProps {
  goal: Goal;
  role: RewardRole;
  onClose: () => void;
}

export function RewardSheet(_props: RewardSheetProps): ReactNode {
  return null;
}
