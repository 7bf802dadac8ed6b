import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/chart/BarChart';
import type { ChartBar } from '../../components/chart/chartLayout';
import { getKindCount } from '../../domain/dailyTotal';
import type { EntryKind } from '../../domain/entry';
import { countEntries } from '../../domain/statistics/periodTotals';
import { describeCounts } from '../../i18n/phrases';
import { SelectionCaption } from './SelectionCaption';

/** The kinds that a chart's bars can hold. */
export type ChartSeries = EntryKind | 'all';

interface NamedBar extends ChartBar {
  name: string;
  /** Set for a bar that sums days. */
  recordedDayCount?: number;
}

interface PatternChartProps {
  dimension: 'hours' | 'weekdays';
  series: ChartSeries;
  bars: NamedBar[];
}

/** A tap shows the counts of one bar. The text alternative lists them all. */
export function PatternChart({ dimension, series, bars }: PatternChartProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = bars.find((_, index) => index === selectedIndex);

  function describeValue(bar: NamedBar): string {
    if (bar.recordedDayCount === 0) return t('patterns.notRecorded');
    if (series === 'all') return describeCounts(t, countEntries(bar) > 0 ? bar : undefined);
    return t(`common.count.${series}`, { count: getKindCount(bar, series) });
  }

  function describeBar(bar: NamedBar): string {
    return t('patterns.labeledValue', { title: bar.name, value: describeValue(bar) });
  }

  const facts = [
    t(`patterns.${dimension}.label.${series}`),
    ...bars.filter((bar) => countEntries(bar) > 0).map(describeBar),
  ];

  return (
    <>
      <BarChart
        bars={bars}
        accessibilityProps={{ accessible: true, role: 'img', 'aria-label': facts.join('. ') }}
        canCutOutlier={false}
        isInverted={series === 'setback'}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <SelectionCaption text={selectedBar && describeBar(selectedBar)} />
    </>
  );
}
