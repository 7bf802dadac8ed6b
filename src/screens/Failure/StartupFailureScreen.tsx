import { ArrowCircleUpIcon } from 'phosphor-react-native/src/icons/ArrowCircleUp';
import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useAppDispatch } from '../../store/hooks/redux';
import type { StartupFailureReason } from '../../store/slices/startup';
import { replaceUnreadableDatabase, startApp } from '../../store/thunks/startup';
import { WipeDialog } from '../common/failure/WipeDialog';
import { FailureScreen } from './FailureScreen';

interface StartupFailureScreenProps {
  reason: StartupFailureReason;
  attemptCount: number;
}

export function StartupFailureScreen({
  reason,
  attemptCount,
}: StartupFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  const isWipeOffered = reason === 'unreadable' && attemptCount > 1;
  const textKey = reason === 'unsupportedSchema' ? reason : 'unreadable';

  return (
    <FailureScreen
      icon={textKey === 'unreadable' ? DatabaseIcon : ArrowCircleUpIcon}
      title={t(`errors.startup.${textKey}.title`)}
      message={t(
        isWipeOffered ? 'errors.startup.stillUnreadable' : `errors.startup.${textKey}.message`,
      )}
      onRetry={() => dispatch(startApp())}
    >
      {isWipeOffered && (
        <Button
          title={t('wipe.action')}
          icon={TrashIcon}
          variant="secondary"
          onPress={() => setIsWipeOpen(true)}
        />
      )}
      {isWipeOpen && (
        <WipeDialog
          onConfirm={() => dispatch(replaceUnreadableDatabase())}
          onClose={() => setIsWipeOpen(false)}
        />
      )}
    </FailureScreen>
  );
}
