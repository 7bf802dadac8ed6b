import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({ onDiscard, onCancel }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('form.discard.title')}
      message={t('form.discard.message')}
      confirmTitle={t('form.discard.confirm')}
      cancelTitle={t('form.discard.cancel')}
      operation="discardChanges"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
