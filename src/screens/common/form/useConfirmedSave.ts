import { useState } from 'react';

export interface Confirmation {
  title: string;
  message: string;
  confirmTitle: string;
}

/** A save that waits for the answer to its confirmation. */
export interface PendingSave extends Confirmation {
  onConfirm: () => Promise<void>;
  onCancel: () => void;
}

interface ConfirmedSave<Fields> {
  isSaved: boolean;
  pendingSave: PendingSave | null;
  requestSave: (fields: Fields) => Promise<void>;
}

/** `getConfirmation` returns the question to ask before `saveFields`, or null to save at once. */
export function useConfirmedSave<Fields>(
  getConfirmation: (fields: Fields) => Confirmation | null,
  saveFields: (fields: Fields) => Promise<unknown>,
): ConfirmedSave<Fields> {
  const [isSaved, setIsSaved] = useState(false);
  const [pendingSave, setPendingSave] = useState<PendingSave | null>(null);

  async function completeSave(fields: Fields): Promise<void> {
    await saveFields(fields);
    setPendingSave(null);
    setIsSaved(true);
  }

  async function requestSave(fields: Fields): Promise<void> {
    const confirmation = getConfirmation(fields);
    if (!confirmation) return completeSave(fields);
    setPendingSave({
      ...confirmation,
      onConfirm: () => completeSave(fields),
      onCancel: () => setPendingSave(null),
    });
  }

  return { isSaved, pendingSave, requestSave };
}
