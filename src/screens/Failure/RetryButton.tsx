import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import type { FailureReason } from '../../domain/failureReason';

interface RetryButtonProps {
  variant?: 'primary' | 'secondary';
  disabled?: boolean;
  isBusy?: boolean;
  /** Why the latest retry failed. */
  failureReason?: FailureReason | null;
  onPress: () => void;
}

export function RetryButton({ failureReason, ...props }: RetryButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {failureReason && <ErrorMessage message={t(`errors.retryFailed.${failureReason}`)} />}
      <Button {...props} title={t('common.retry')} icon={ArrowClockwiseIcon} />
    </>
  );
}
