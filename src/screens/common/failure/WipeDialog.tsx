import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/Field';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog';
import { Overlay } from '../../../components/overlay/Overlay';
import { TextInput } from '../../../components/TextInput';
import type { RecordCounts } from '../../../domain/recordCounts';

interface WipeDialogProps {
  /** Undefined if the records cannot be counted. */
  recordCounts?: RecordCounts;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function WipeDialog({ recordCounts, onConfirm, onClose }: WipeDialogProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const keyword = t('wipe.keyword');
  const isMismatch = !keyword.startsWith(text.trim());
  const message = recordCounts
    ? t('wipe.message', {
        people: t('common.count.person', { count: recordCounts.personCount }),
        entries: t('common.count.entry', { count: recordCounts.entryCount }),
        goals: t('common.count.goal', { count: recordCounts.goalCount }),
      })
    : t('wipe.uncountedMessage');

  return (
    <Overlay onClose={onClose}>
      <ConfirmDialog
        title={t('wipe.title')}
        message={message}
        confirmTitle={t('wipe.action')}
        isConfirmDisabled={text.trim() !== keyword}
        operation="wipeAllData"
        failureMessageKey="errors.notDeleted"
        onConfirm={onConfirm}
        onCancel={onClose}
      >
        <Field label={t('wipe.prompt')} errorMessage={isMismatch ? t('wipe.mismatch') : undefined}>
          <TextInput
            label={t('wipe.prompt')}
            value={text}
            onChangeText={setText}
            isInvalid={isMismatch}
            autoCapitalize="characters"
            autoCorrect={false}
            spellCheck={false}
          />
        </Field>
      </ConfirmDialog>
    </Overlay>
  );
}
