import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Overlay } from '../../../components/overlay/Overlay';
import { Sheet } from '../../../components/overlay/Sheet';
import type { FailureReason } from '../../../domain/failureReason';
import { SPACING } from '../../../theme/tokens';
import { DiscardDialog } from '../form/DiscardDialog';

interface DeleteAction {
  title: string;
  /** Returns the confirmation, which replaces the sheet until it calls `onCancel`. */
  renderDialog: (onCancel: () => void) => ReactNode;
}

interface DraftSheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** While true, closing the sheet asks first. */
  isDirty: boolean;
  /** Why the latest save failed, or null. It is shown above `actions`. */
  failureReason: FailureReason | null;
  actions: ReactNode;
  /** Adds a delete button below `children`. */
  deleteAction?: DeleteAction;
  onClose: () => void;
}

/** A modal sheet with unsaved input. The caller holds that input, so a dialog does not reset it. */
export function DraftSheet({
  title,
  subtitle,
  isDirty,
  failureReason,
  actions,
  deleteAction,
  onClose,
  children,
}: DraftSheetProps): ReactNode {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'delete' | 'discard' | null>(null);

  function closeDialog(): void {
    setDialog(null);
  }

  function requestClose(): void {
    if (isDirty) setDialog('discard');
    else onClose();
  }

  const footer = (
    <>
      {failureReason && <ErrorMessage message={t(`errors.notSaved.${failureReason}`)} />}
      {actions}
    </>
  );

  return (
    <Overlay onClose={dialog ? closeDialog : requestClose}>
      {dialog === 'discard' && <DiscardDialog onDiscard={onClose} onCancel={closeDialog} />}
      {dialog === 'delete' && deleteAction?.renderDialog(closeDialog)}
      {dialog === null && (
        <Sheet title={title} subtitle={subtitle} footer={footer} onClose={requestClose}>
          {children}
          {deleteAction && (
            <Button
              title={deleteAction.title}
              icon={TrashIcon}
              variant="secondary"
              size="small"
              onPress={() => setDialog('delete')}
              style={styles.deleteButton}
            />
          )}
        </Sheet>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // Narrower than the option tiles above it, so that it is not taken for one of them.
  deleteButton: { alignSelf: 'center', maxWidth: '100%', marginTop: SPACING.sm },
});
