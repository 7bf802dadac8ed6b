import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { AddRow, EditRow, ROW_PICTURE_SIZE } from '../../components/PictureRow';
import { getRewardLabel, RewardSymbol } from '../../components/RewardSymbol';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { MAX_REWARD_OPTION_COUNT, type Reward } from '../../domain/reward';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { selectRewardList } from '../../store/slices/boardSetups';
import { editReward } from '../../store/thunks/editReward';
import { saveRewardList } from '../../store/thunks/rewards';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { ScreenHeader } from '../common/header/ScreenHeader';
import { RewardEditor } from './RewardEditor';

/** The list as it was when the editor opened, so that a saved reward is not its own duplicate. */
interface EditorState {
  reward: Reward | null;
  otherRewards: Reward[];
}

export function RewardListScreen({ route }: ScreenProps<'RewardList'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { personId } = route.params;
  const { name } = usePerson(personId);
  const rewards = useAppSelector((state) => selectRewardList(state, personId));
  const [editor, setEditor] = useState<EditorState | null>(null);

  function openEditor(reward: Reward | null): void {
    setEditor({ reward, otherRewards: rewards.filter((other) => other !== reward) });
  }

  function saveReward({ reward, otherRewards }: EditorState, newReward: Reward): Promise<void> {
    return reward
      ? dispatch(editReward(personId, reward, newReward))
      : dispatch(saveRewardList(personId, [...otherRewards, newReward]));
  }

  return (
    <Screen header={<ScreenHeader title={t('rewards.title', { name })} />}>
      <WriteFailureBanner />
      <ScrollBody>
        <Text color="textSecondary">{t('rewards.intro', { name })}</Text>
        <RowGroup>
          {rewards.map((reward, index) => (
            <EditRow
              key={index}
              picture={<RewardSymbol reward={reward} size={ROW_PICTURE_SIZE} />}
              title={reward.text ?? t('rewards.pictureOnly')}
              label={
                reward.text === null
                  ? t('rewards.editPictureOnly', { emoji: getRewardLabel(reward) })
                  : t('form.editItem', { name: reward.text })
              }
              onPress={() => openEditor(reward)}
            />
          ))}
          {rewards.length < MAX_REWARD_OPTION_COUNT ? (
            <AddRow title={t('rewards.add')} onPress={() => openEditor(null)} />
          ) : (
            <Notice
              icon={InfoIcon}
              message={t('form.listFull', { maxCount: MAX_REWARD_OPTION_COUNT })}
              isInGroup
            />
          )}
        </RowGroup>
      </ScrollBody>
      {editor && (
        <RewardEditor
          {...editor}
          onSave={(newReward) => saveReward(editor, newReward)}
          onRemove={() => dispatch(saveRewardList(personId, editor.otherRewards))}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
