import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { Overlay } from '../../../components/overlay/Overlay';
import { Sheet } from '../../../components/overlay/Sheet';
import type { FailureReason } from '../../../domain/failureReason';
import { DiscardDialog } from '../form/DiscardDialog';

interface DraftSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** While true, closing the sheet asks first. */
  isDirty: boolean;
  /** Why the latest save failed, or null. It is shown above `actions`. */
  failureReason: FailureReason | null;
  actions: ReactNode;
  /** Replaces the sheet while it is set. */
  dialog?: ReactNode;
  onClose: () => void;
}

/** A modal sheet with unsaved input. The caller holds that input, so a dialog does not reset it. */
export function DraftSheet({
  title,
  subtitle,
  isDirty,
  failureReason,
  actions,
  dialog,
  onClose,
  children,
}: DraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (isDirty) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  const footer = (
    <>
      {failureReason && <ErrorMessage message={t(`errors.notSaved.${failureReason}`)} />}
      {actions}
    </>
  );

  return (
    <Overlay onClose={requestClose}>
      {isConfirmingDiscard ? (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      ) : (
        dialog || (
          <Sheet title={title} subtitle={subtitle} footer={footer} onClose={requestClose}>
            {children}
          </Sheet>
        )
      )}
    </Overlay>
  );
}
