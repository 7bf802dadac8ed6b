import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { SpringIn } from '../../components/motion/SpringIn';
import { StarBurst } from '../../components/motion/StarBurst';
import type { Burst } from '../../components/motion/useBurst';
import type { Person } from '../../domain/person';
import type { Reward } from '../../domain/reward';
import { RewardPicture } from './goal/RewardPicture';

interface CelebrationPictureProps {
  person: Person;
  reward: Reward | null;
  size: number;
  burst: Burst;
}

/** The reward with the avatar on its corner. A further star bursts around the avatar. */
export function CelebrationPicture({
  person,
  reward,
  size,
  burst,
}: CelebrationPictureProps): ReactNode {
  const avatarSize = size * 0.44;
  return (
    <View style={{ paddingHorizontal: avatarSize / 2 }}>
      <SpringIn>
        <RewardPicture reward={reward} colorKey={person.colorKey} size={size} />
      </SpringIn>
      <View style={{ position: 'absolute', right: 0, bottom: -size * 0.04 }}>
        <StarBurst burst={burst} radius={avatarSize}>
          <Avatar
            isRound
            person={{ ...person, colorKey: person.colorKey === 'violet' ? 'teal' : 'violet' }}
            size={avatarSize}
          />
        </StarBurst>
      </View>
    </View>
  );
}
