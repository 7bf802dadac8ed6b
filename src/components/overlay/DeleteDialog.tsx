import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DeleteDialogProps {
  title: string;
  message: string;
  /** Names `onConfirm` in the error log. */
  operation: string;
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

export function DeleteDialog(props: DeleteDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      confirmTitle={t('common.delete')}
      failureMessageKey="errors.notDeleted"
    />
  );
}
