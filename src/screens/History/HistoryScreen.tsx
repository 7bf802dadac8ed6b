import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LocalDay } from '../../domain/localDay';
import { createPeriod, PERIOD_DAY_COUNTS, shiftPeriod } from '../../domain/period';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks/redux';
import { usePerson } from '../../store/hooks/usePerson';
import { useQuery } from '../../store/hooks/useQuery';
import { selectToday } from '../../store/slices/device';
import { loadHistory } from '../../store/thunks/history';
import { CelebrationBanner } from '../common/celebration/CelebrationBanner';
import { QueryBoundary } from '../common/failure/QueryBoundary';
import { WriteFailureBanner } from '../common/failure/WriteFailureBanner';
import { DailyChart } from './DailyChart';
import { HistoryBody } from './HistoryBody';
import { HistoryHeader } from './HistoryHeader';
import { PatternsLink } from './PatternsLink';
import { PeriodStepper } from './PeriodStepper';
import { Streaks } from './Streaks';

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const { personId } = route.params;
  const person = usePerson(personId);
  const today = useAppSelector(selectToday);
  const query = useQuery(loadHistory, personId);
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);
  // 0 is the period that ends today, and -1 the one before it.
  const [periodOffset, setPeriodOffset] = useState(0);
  // Held here because the chart remounts when a tablet is rotated.
  const [tappedDay, setTappedDay] = useState<LocalDay | undefined>();
  const period = useMemo(
    () => shiftPeriod(createPeriod(today, dayCount), periodOffset),
    [today, dayCount, periodOffset],
  );

  function changeRange(newDayCount: number): void {
    setDayCount(newDayCount);
    setPeriodOffset(0);
  }

  return (
    <Screen
      header={
        <HistoryHeader
          personName={person.name}
          onOpenSummary={() => navigation.navigate('Summary', { personId, period })}
        />
      }
    >
      <WriteFailureBanner />
      <QueryBoundary query={query}>
        {(history) => (
          <HistoryBody personId={personId} period={period} history={history}>
            <SegmentedControl
              label={t('history.range')}
              segments={PERIOD_DAY_COUNTS.map((count) => ({
                value: count,
                title: t('common.count.day', { count }),
              }))}
              value={dayCount}
              onChange={changeRange}
            />
            <DailyChart
              period={period}
              history={history}
              tappedDay={tappedDay}
              onTapDay={setTappedDay}
            >
              <PeriodStepper
                period={period}
                hasLater={periodOffset < 0}
                onStep={(direction) => setPeriodOffset(periodOffset + direction)}
              />
            </DailyChart>
            <Streaks
              dailyTotals={history.dailyTotals}
              today={today}
              streakWeekdays={person.streakWeekdays}
            />
            <PatternsLink
              hasBehaviors={history.behaviors.length > 0}
              onPress={() => navigation.navigate('Patterns', { personId, period })}
            />
          </HistoryBody>
        )}
      </QueryBoundary>
      <CelebrationBanner personId={personId} placement="bottomEdge" />
    </Screen>
  );
}
