import { buildPerson } from '../../dev/fixtures/builders';
import { WEEKDAYS } from '../../src/domain/localDay';
import { createPeriod } from '../../src/domain/period';
import { createDateFormats } from '../../src/i18n/dateFormats';
import { i18n } from '../../src/i18n/i18n';
import { createSummarySections } from '../../src/screens/Summary/summarySections';
import { selectDevice } from '../../src/store/slices/device';
import type { AppStore } from '../../src/store/store';
import { loadSummaryReport } from '../../src/store/thunks/reports';
import type { TestOptions } from './createTestServices';
import { startStore } from './startStore';

/** Returns the paragraphs by heading, for the 7 days that end at `lastDay` or today. */
export async function readSummary(store: AppStore, lastDay?: string) {
  const { today, timeZone } = selectDevice(store.getState());
  const period = createPeriod(lastDay ?? today, 7);
  const sections = createSummarySections({
    ...(await store.dispatch(loadSummaryReport('mia', period))),
    t: i18n.t,
    formats: createDateFormats({ today, locale: 'en-GB', uses24HourClock: false }),
    period,
    today,
    timeZone,
    streakWeekdays: WEEKDAYS,
  });
  return Object.fromEntries(
    sections.map(({ heading, paragraphs }) => [
      heading ?? 'opening',
      paragraphs.map((sentences) => sentences.join(' ').replaceAll('\u00A0', ' ')),
    ]),
  );
}

/** Summarises 4 to 10 March by default. The period before is 25 February to 3 March. */
export async function summarizeFixture(options: TestOptions, lastDay?: string) {
  const { store } = await startStore({ people: [buildPerson()], ...options });
  return readSummary(store, lastDay);
}
