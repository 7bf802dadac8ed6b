import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { RetryButton } from './RetryButton';
import { StatusScreen } from './StatusScreen';

/** Replaces `children` with the error screen if rendering them throws. */
export function RenderErrorBoundary({
  onBack,
  children,
}: PropsWithChildren<{ onBack?: () => void }>): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <StatusScreen
          icon={WarningCircleIcon}
          title={t('errors.render.title')}
          message={t('errors.render.message')}
          actions={
            <>
              {onBack && <Button title={t('common.back')} variant="secondary" onPress={onBack} />}
              <RetryButton onPress={retry} />
            </>
          }
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
