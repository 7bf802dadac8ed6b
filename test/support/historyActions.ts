import { fireEvent, screen, within } from '@testing-library/react-native';

import type { TestOptions } from './createTestServices';
import { fireListLayoutEvent } from './device';
import { getDailyChart } from './elements';
import { renderHistory } from './renderScreens';
import { pressButton } from './userActions';

export const CHART_WIDTH = 350;

/** Opens History and measures its day list, which renders only its first rows until then. */
export async function renderDayList(options?: TestOptions) {
  const app = await renderHistory(options);
  await fireListLayoutEvent();
  return app;
}

/** Opens History and measures its chart, which draws nothing until then. */
export async function renderChart(options: TestOptions) {
  const app = await renderHistory(options);
  await fireEvent.layout(getDailyChart(), { width: CHART_WIDTH, height: 184 });
  return app;
}

/** Opens History with only the day `dayName` expanded. */
export async function renderExpandedDay(dayName: RegExp, options?: TestOptions) {
  const app = await renderDayList(options);
  await pressButton(/^Today/);
  await pressButton(dayName);
  await fireListLayoutEvent();
  return app;
}

/** Returns the chart's numeric labels: its ticks from top to bottom, then its badges. */
export function listChartNumbers() {
  return within(getDailyChart())
    .getAllByText(/^\d+$/, { includeHiddenElements: true })
    .map((label) => label.children.join(''));
}

/** Finds text that is visible but hidden from screen readers, as a chart's legend is. */
export function queryChartText(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true });
}
