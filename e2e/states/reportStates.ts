import type { AppState } from './appState';
import { LONG_NAME, openBoard, type Step, tapButton, tapControl } from './steps';

function openReport(title: 'Patterns' | 'Summary', personName: string, range?: string): Step[] {
  const rangeSteps = range === undefined ? [] : [tapControl('radio', range)];
  return [openBoard(personName), tapButton('History'), ...rangeSteps, tapButton(title)];
}

export const REPORT_STATES = {
  'patterns-empty': {
    scenario: 'new-person',
    steps: openReport('Patterns', 'Mia'),
    expectedText: 'Patterns appear once',
  },
  'patterns-one-entry': {
    scenario: 'one-entry',
    steps: openReport('Patterns', 'Mia'),
    expectedText: 'Stars per setback',
  },
  'patterns-crowded': {
    scenario: 'crowded',
    steps: openReport('Patterns', 'Mia', '90 days'),
    expectedText: 'Stars per setback',
  },
  'patterns-typical': {
    scenario: 'behavior-report',
    steps: openReport('Patterns', 'Mia', '30 days'),
    expectedText: 'Averages for a recorded day',
  },
  'patterns-long-text': {
    scenario: 'behavior-report-long-text',
    steps: openReport('Patterns', LONG_NAME),
    expectedText: 'Averages for a recorded day',
  },
  'patterns-behavior': {
    scenario: 'behavior-report',
    steps: [...openReport('Patterns', 'Mia', '30 days'), tapButton(/^Hitting: /)],
    expectedText: 'Day by day',
  },
  'patterns-behavior-long-text': {
    scenario: 'behavior-report-long-text',
    steps: [...openReport('Patterns', LONG_NAME), tapButton(/^W+: /)],
    expectedText: 'Day by day',
  },
  'summary-empty': {
    scenario: 'new-person',
    steps: openReport('Summary', 'Mia'),
    expectedText: 'No entries were recorded',
  },
  'summary-read-failure': {
    scenario: 'read-failure',
    steps: openReport('Summary', 'Mia'),
    expectedText: 'could not be loaded',
  },
  'summary-typical': {
    scenario: 'behavior-report',
    steps: openReport('Summary', 'Mia', '30 days'),
    expectedText: 'Entries were recorded',
  },
  'summary-long-text': {
    scenario: 'behavior-report-long-text',
    steps: openReport('Summary', LONG_NAME),
    expectedText: 'Entries were recorded',
  },
} satisfies Record<string, AppState>;
