import type { TFunction } from 'i18next';

import type { CalendarContext } from '../../domain/goalDates';
import type { Period } from '../../domain/period';
import type { StreakOptions } from '../../domain/streak';
import type { DateFormats } from '../../i18n/dateFormats';
import type { SummaryReport } from '../../store/thunks/reports';

/** Everything that the Summary's sentences are made from. */
export interface SummaryContext extends SummaryReport, StreakOptions, CalendarContext {
  t: TFunction;
  formats: DateFormats;
  period: Period;
}

/** One or more whole sentences. */
export type Paragraph = string[];
