import { FirstAidKitIcon } from 'phosphor-react-native/src/icons/FirstAidKit';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconButton } from '../../components/IconButton';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../store/hooks/redux';
import { damageScreenClosed } from '../../store/slices/damage';
import { recoverData, reloadData, wipeAllData } from '../../store/thunks/startup';
import { WipeDialog } from '../common/failure/WipeDialog';
import { RetryButton } from './RetryButton';
import { StatusScreen } from './StatusScreen';

/** Returns to the app with the damage unrepaired. Android Back does the same. */
function NotNowButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(damageScreenClosed());
      return true;
    });
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <IconButton
      icon={XIcon}
      color="onHeader"
      label={t('recovery.notNow')}
      onPress={() => dispatch(damageScreenClosed())}
    />
  );
}

/** `canContinue` is true if the app started, and met the damage later. */
export function DamageScreen({ canContinue }: { canContinue: boolean }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  const { submitAction, isPending, failureReason } = useSubmit('recoverData');
  const retry = useSubmit('reloadData');

  const actions = (
    <>
      {failureReason && <ErrorMessage message={t(`recovery.failed.${failureReason}`)} />}
      <Button
        title={t('recovery.action')}
        icon={WrenchIcon}
        isBusy={isPending}
        onPress={() => submitAction(() => dispatch(recoverData()))}
      />
      <RetryButton
        variant="secondary"
        disabled={isPending}
        isBusy={retry.isPending}
        failureReason={retry.failureReason}
        onPress={() => retry.submitAction(() => dispatch(reloadData()))}
      />
      <Button
        title={t('wipe.action')}
        icon={TrashIcon}
        variant="secondary"
        disabled={isPending}
        onPress={() => setIsWipeOpen(true)}
      />
    </>
  );
  return (
    <>
      <StatusScreen
        icon={FirstAidKitIcon}
        title={t('recovery.title')}
        message={t(isPending ? 'recovery.pending' : 'recovery.message')}
        actions={actions}
        headerAction={canContinue && !isPending && <NotNowButton />}
      />
      {isWipeOpen && (
        <WipeDialog
          onConfirm={() => dispatch(wipeAllData())}
          onClose={() => setIsWipeOpen(false)}
        />
      )}
    </>
  );
}
