import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '../../components/chart/BarChart';
import type { ChartBar } from '../../components/chart/chartLayout';
import { Text } from '../../components/Text';
import { describeCounts } from '../../i18n/phrases';

interface NamedBar extends ChartBar {
  name: string;
}

interface PatternChartProps {
  dimension: 'hours' | 'weekdays';
  bars: NamedBar[];
}

function hasEntries(bar: NamedBar): boolean {
  return bar.starCount + bar.setbackCount > 0;
}

/** A tap shows the counts of one bar. The text alternative lists them all. */
export function PatternChart({ dimension, bars }: PatternChartProps): ReactNode {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedBar = bars.find((_, index) => index === selectedIndex);

  function describeBar(bar: NamedBar): string {
    return `${bar.name}: ${describeCounts(t, hasEntries(bar) ? bar : undefined)}`;
  }
  const figures = bars
    .filter(hasEntries)
    .map((bar) => `${describeBar(bar)}.`)
    .join(' ');

  return (
    <>
      <BarChart
        bars={bars}
        accessibilityProps={{
          accessible: true,
          role: 'img',
          'aria-label': t(`patterns.${dimension}.label`, { figures }),
        }}
        canCutOutlier={false}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Text variant={selectedBar ? 'label' : 'caption'} isCentered>
        {selectedBar ? describeBar(selectedBar) : t('patterns.tapHint')}
      </Text>
    </>
  );
}
