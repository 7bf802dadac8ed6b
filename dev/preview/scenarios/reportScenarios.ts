import {
  createBehaviorReportFixture,
  createLongBehaviorReportFixture,
} from '../../fixtures/behaviorReportFixture';
import type { Scenario } from './scenario';

export const REPORT_SCENARIOS: Record<string, Scenario> = {
  'behavior-report': { createFixture: createBehaviorReportFixture },
  'behavior-report-long-text': { createFixture: createLongBehaviorReportFixture },
};
