import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { ENTRY_KINDS } from '../../domain/entry';
import type { Period } from '../../domain/period';
import type { BehaviorStatistics } from '../../domain/statistics/behaviorStatistics';
import type { BehaviorFilter } from '../../domain/statistics/behaviorTracking';
import { BehaviorRow } from './BehaviorRow';

interface BehaviorSectionsProps {
  behaviorStatistics: BehaviorStatistics[];
  period: Period;
  onSelect: (filter: BehaviorFilter) => void;
}

/** One section of rows for each kind that has any. */
export function BehaviorSections({
  behaviorStatistics,
  period,
  onSelect,
}: BehaviorSectionsProps): ReactNode {
  const { t } = useTranslation();
  return ENTRY_KINDS.map((kind) => {
    const rows = behaviorStatistics.filter((statistics) => statistics.kind === kind);
    if (rows.length === 0) return null;
    return (
      <Section key={kind} title={t(`common.kindPlural.${kind}`)}>
        <RowGroup>
          {rows.map((statistics) => (
            <BehaviorRow
              key={statistics.behavior?.id ?? kind}
              statistics={statistics}
              period={period}
              onPress={() => onSelect({ kind, behaviorId: statistics.behavior?.id ?? null })}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
}
