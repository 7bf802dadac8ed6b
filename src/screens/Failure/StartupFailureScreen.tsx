import { ArrowCircleUpIcon } from 'phosphor-react-native/src/icons/ArrowCircleUp';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '../../hooks/useSubmit';
import { useAppDispatch } from '../../store/hooks/redux';
import type { StartupFailureReason } from '../../store/slices/startup';
import { reloadData } from '../../store/thunks/startup';
import { RetryButton } from './RetryButton';
import { StatusScreen } from './StatusScreen';

/** For a file that is not known to be damaged, so it offers only Retry. */
export function StartupFailureScreen({ reason }: { reason: StartupFailureReason }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = useSubmit('reloadData');
  const actions = (
    <RetryButton
      isBusy={retry.isPending}
      failureReason={retry.failureReason}
      onPress={() => retry.submitAction(() => dispatch(reloadData()))}
    />
  );

  return reason === 'unsupportedSchema' ? (
    <StatusScreen
      icon={ArrowCircleUpIcon}
      title={t('errors.unsupportedSchema.title')}
      message={t('errors.unsupportedSchema.message')}
      actions={actions}
    />
  ) : (
    <StatusScreen
      icon={DatabaseIcon}
      title={t('errors.startup.title')}
      message={t(reason === 'storage' ? 'errors.startup.storage' : 'errors.startup.unknown')}
      actions={actions}
    />
  );
}
