import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { ReactNode } from 'react';

import type { Reward } from '../domain/reward';
import type { ColorRole } from '../theme/palettes/palette';
import { Icon } from './Icon';
import { Emoji } from './Text';

interface RewardSymbolProps {
  reward: Reward;
  size: number;
  iconColor?: ColorRole;
}

/** The reward's emoji, or a gift icon if it has none. */
export function RewardSymbol({ reward, size, iconColor }: RewardSymbolProps): ReactNode {
  if (reward.emoji === null) return <Icon glyph={GiftIcon} color={iconColor} size={size} />;
  return <Emoji emoji={reward.emoji} size={size} />;
}

/** Returns the name that a screen reader speaks for `reward`. */
export function getRewardLabel({ text, emoji }: Reward): string {
  return text ?? emoji ?? '';
}
