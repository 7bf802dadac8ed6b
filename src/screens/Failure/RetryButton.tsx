import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useSubmit } from '../../hooks/useSubmit';

interface RetryButtonProps {
  variant?: 'primary' | 'secondary';
  disabled?: boolean;
  onRetry: () => Promise<void> | void;
}

/** Says so if `onRetry` rejects. */
export function RetryButton({ onRetry, ...props }: RetryButtonProps): ReactNode {
  const { t } = useTranslation();
  const { submitAction, isPending, failureReason } = useSubmit('retry');
  return (
    <>
      {failureReason && <ErrorMessage message={t(`errors.retryFailed.${failureReason}`)} />}
      <Button
        {...props}
        title={t('common.retry')}
        icon={ArrowClockwiseIcon}
        isBusy={isPending}
        onPress={() => submitAction(onRetry)}
      />
    </>
  );
}
