import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatList } from '../i18n/phrases';
import { useWriteFailureMessage } from '../screens/common/failure/WriteFailureBanner';
import { useUndoMessage } from '../screens/common/undo/UndoToast';
import { useAppSelector } from '../store/hooks/redux';
import { usePeople } from '../store/hooks/usePerson';
import { selectCelebration } from '../store/slices/celebration';
import { selectUndoableBatch } from '../store/slices/entryBatch';

/**
 * Announces entries, celebrations and failed writes. Several mounted screens can show the same
 * event, so the announcement is made here, once.
 */
export function StoreAnnouncer(): null {
  const { t } = useTranslation();
  const log = useAppSelector(selectUndoableBatch);
  const celebration = useAppSelector(selectCelebration);
  const achievers = usePeople(celebration?.goals.map((goal) => goal.personId) ?? []);
  const names = formatList(
    t,
    achievers.map((person) => person.name),
  );

  useAnnouncement(useUndoMessage(log), log?.id);
  useAnnouncement(celebration && t('celebration.announcement', { names }), celebration?.startedAt);
  useAnnouncement(useWriteFailureMessage());

  return null;
}
