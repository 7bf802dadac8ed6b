import type { SqlInterceptor } from '../../fakes/interceptDatabase';
import type { Fixture } from '../../fixtures/seedDatabase';

export interface Scenario {
  createFixture: () => Fixture;
  /** Runs after the fixture is inserted. */
  setupSql?: string;
  interceptSql?: SqlInterceptor;
  locale?: string;
}
