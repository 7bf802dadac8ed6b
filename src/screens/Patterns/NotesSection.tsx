import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { NoteCount } from '../../domain/statistics/notes';
import { ValueBar } from './ValueBar';

const MAX_NOTE_COUNT = 5;

interface NotesSectionProps {
  title: string;
  rankedNotes: NoteCount[];
}

export function NotesSection({ title, rankedNotes }: NotesSectionProps): ReactNode {
  const { t } = useTranslation();
  const [topNote] = rankedNotes;
  return (
    <Section title={title}>
      <Card isPadded>
        {topNote ? (
          rankedNotes
            .slice(0, MAX_NOTE_COUNT)
            .map(({ kind, note, entryCount }) => (
              <ValueBar
                key={note}
                title={note}
                kind={kind}
                value={entryCount}
                maxValue={topNote.entryCount}
              />
            ))
        ) : (
          <Text color="textSecondary">{t('patterns.notes.empty')}</Text>
        )}
      </Card>
    </Section>
  );
}
