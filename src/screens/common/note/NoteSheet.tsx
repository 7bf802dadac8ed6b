import type { ReactNode } from 'react';

import { useAppSelector } from '../../../store/hooks/redux';
import { useQuery } from '../../../store/hooks/useQuery';
import { selectToday } from '../../../store/slices/device';
import { loadLatestEntry } from '../../../store/thunks/entries';
import { NoteTabs, type NoteTabsProps } from './NoteTabs';

type NoteSheetProps = Pick<NoteTabsProps, 'onClose' | 'onLog' | 'person'>;

/** The Board's note sheet. It opens once the latest entry is read, which decides its first tab. */
export function NoteSheet(props: NoteSheetProps): ReactNode {
  const today = useAppSelector(selectToday);
  const { data: latestEntry, hasFailed } = useQuery(loadLatestEntry, props.person.id, today);
  if (latestEntry === undefined && !hasFailed) return null;

  return <NoteTabs {...props} initialEntry={latestEntry ?? null} hasLoadFailed={hasFailed} />;
}
