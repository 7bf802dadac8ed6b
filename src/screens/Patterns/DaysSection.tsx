import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAdjustableProps } from '../../components/adjustableProps';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { createDayBars } from '../../components/chart/dayBars';
import { MarkerLegend } from '../../components/chart/MarkerLegend';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { ChartMarker } from '../../domain/chartMarkers';
import { clamp } from '../../domain/clamp';
import { type DailyTotal, getKindCount } from '../../domain/dailyTotal';
import type { EntryKind } from '../../domain/entry';
import { addLocalDays } from '../../domain/localDay';
import type { Period } from '../../domain/period';
import { countEntries } from '../../domain/statistics/periodTotals';
import { useDateFormats } from '../../i18n/dateFormats';
import { SelectionCaption } from './SelectionCaption';

interface DaysSectionProps {
  period: Period;
  /** One for each recorded day on which the behaviour was tracked. */
  dailyTotals: DailyTotal[];
  markers: ChartMarker[];
  kind: EntryKind;
}

/** One behaviour's count on each day. A screen reader steps through the days from the last. */
export function DaysSection({ period, dailyTotals, markers, kind }: DaysSectionProps): ReactNode {
  const { t } = useTranslation();
  const formats = useDateFormats();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const lastIndex = period.dayCount - 1;
  const focusedIndex = selectedIndex ?? lastIndex;
  const focusedDay = addLocalDays(period.firstDay, focusedIndex);
  const focusedTotal = dailyTotals.find((total) => total.localDay === focusedDay);
  const valueText = t('patterns.labeledValue', {
    title: formats.formatMediumDate(focusedDay),
    value: focusedTotal
      ? t(`common.count.${kind}`, { count: getKindCount(focusedTotal, kind) })
      : t('patterns.notRecorded'),
  });
  const hasSelection = selectedIndex !== null;
  const zeroDays = new Set(
    dailyTotals.filter((total) => countEntries(total) === 0).map((total) => total.localDay),
  );
  const bars = createDayBars(period, dailyTotals, markers, formats).map((bar) => ({
    ...bar,
    hasZeroMark: zeroDays.has(bar.localDay),
  }));

  return (
    <Section title={t('patterns.days.title')}>
      <Card isPadded>
        <BarChart
          bars={bars}
          accessibilityProps={createAdjustableProps({
            label: t(`patterns.days.label.${kind}`),
            value: focusedIndex,
            maxValue: lastIndex,
            valueText,
            onStep: (direction) => setSelectedIndex(clamp(focusedIndex + direction, 0, lastIndex)),
          })}
          isInverted={kind === 'setback'}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        {bars.some((bar) => bar.hasZeroMark) && (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('patterns.days.zeroMark')}
          </Text>
        )}
        <SelectionCaption text={hasSelection ? valueText : undefined} />
        <MarkerLegend markers={markers} selectedDay={hasSelection ? focusedDay : undefined} />
      </Card>
    </Section>
  );
}
