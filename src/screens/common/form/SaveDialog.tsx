import type { ReactNode } from 'react';

import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { Overlay } from '../../../components/overlay/Overlay';
import type { PendingSave } from './useConfirmedSave';

interface SaveDialogProps {
  /** Names the save in the error log. */
  operation: string;
  pendingSave: PendingSave;
}

export function SaveDialog({ operation, pendingSave }: SaveDialogProps): ReactNode {
  return (
    <Overlay onClose={pendingSave.onCancel}>
      <ConfirmDialog {...pendingSave} operation={operation} confirmVariant="primary" />
    </Overlay>
  );
}
