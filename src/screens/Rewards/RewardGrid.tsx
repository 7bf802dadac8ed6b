import type { ReactNode } from 'react';

import { Grid } from '../../components/Grid';
import type { ColorKey } from '../../domain/person';
import { isSameReward, type Reward } from '../../domain/reward';
import { useLayout } from '../../theme/layout';
import { RewardTile } from './RewardTile';

const TILE_COLOR_KEYS: ColorKey[] = ['orange', 'sky', 'green', 'violet', 'pink', 'teal'];
const MAX_SINGLE_ROW_COUNT = 4;

interface RewardGridProps {
  label: string;
  rewards: Reward[];
  currentReward: Reward | null;
  onSelect: (reward: Reward) => void;
}

export function RewardGrid({
  label,
  rewards,
  currentReward,
  onSelect,
}: RewardGridProps): ReactNode {
  const { isLandscape, isLandscapePhone, isLargeText, isNarrow } = useLayout();

  function getColumnCount(): number {
    if (rewards.length === 1 || (isNarrow && isLargeText)) return 1;
    if (isLandscapePhone && rewards.length <= MAX_SINGLE_ROW_COUNT) return rewards.length;
    return isLandscape && rewards.length > MAX_SINGLE_ROW_COUNT ? 3 : 2;
  }

  return (
    <Grid role="radiogroup" aria-label={label} columnCount={getColumnCount()}>
      {rewards.map((reward, index) => (
        <RewardTile
          key={index}
          reward={reward}
          colorKey={TILE_COLOR_KEYS[index] ?? 'slate'}
          isChecked={currentReward !== null && isSameReward(reward, currentReward)}
          onPress={() => onSelect(reward)}
        />
      ))}
    </Grid>
  );
}
