import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { GoalProgressGroup } from '../../../components/GoalProgress';
import { BurstHop } from '../../../components/motion/BurstHop';
import type { Burst } from '../../../components/motion/useBurst';
import { Pressable } from '../../../components/Pressable';
import { getRewardLabel } from '../../../components/RewardSymbol';
import { getGoalReward, type Goal } from '../../../domain/goal';
import { listProgressStops } from '../../../domain/goalSegments';
import type { Person } from '../../../domain/person';
import { layoutStyles } from '../../../theme/layout';
import { SPACING } from '../../../theme/tokens';
import type { TrackLayout } from '../layout/trackLayout';
import { RewardPicture } from './RewardPicture';
import { SegmentedProgressBar } from './SegmentedProgressBar';

interface LongGoalProgressProps {
  goal: Goal;
  person: Person;
  track: TrackLayout;
  burst: Burst;
  /** Undefined if the reward cannot change. */
  onRewardPress?: () => void;
}

/** The segmented bar, with the avatar as its marker and the main reward at its end. */
export function LongGoalProgress({
  goal,
  person,
  track,
  burst,
  onRewardPress,
}: LongGoalProgressProps): ReactNode {
  const { t } = useTranslation();
  const reward = getGoalReward(goal, 'main');
  const { endCenter, endSize } = track;
  const endStyle: ViewStyle = {
    ...layoutStyles.centered,
    position: 'absolute',
    left: endCenter.x - endSize / 2,
    top: endCenter.y - endSize / 2,
    width: endSize,
    height: endSize,
  };
  const picture = <RewardPicture reward={reward} colorKey="amber" size={endSize - SPACING.xs} />;

  return (
    <View>
      <GoalProgressGroup goal={goal}>
        <SegmentedProgressBar
          track={track}
          stops={listProgressStops(goal)}
          progress={goal.progress}
          marker={
            <BurstHop burst={burst}>
              <Avatar isRound person={person} size={track.markerSize} />
            </BurstHop>
          }
        />
      </GoalProgressGroup>
      {onRewardPress && reward ? (
        <Pressable
          label={t('board.reward.atTarget', {
            count: goal.targetStars,
            reward: getRewardLabel(reward),
          })}
          accessibilityHint={t('board.reward.changeHint')}
          onPress={onRewardPress}
          style={endStyle}
        >
          {picture}
        </Pressable>
      ) : (
        <View style={endStyle}>{picture}</View>
      )}
    </View>
  );
}
