import type { Entry } from '../../src/domain/entry';
import type { Person } from '../../src/domain/person';
import { calculateBestStreak } from '../../src/domain/streak';
import {
  selectCurrentGoal,
  selectCurrentStreak,
  selectTodayCounts,
} from '../../src/store/selectors';
import { selectToday } from '../../src/store/slices/device';
import { selectUndoableBatch } from '../../src/store/slices/entryBatch';
import { selectActivePeople, selectPeople } from '../../src/store/slices/people';
import { selectWriteFailures } from '../../src/store/slices/writeFailures';
import type { AppStore, AppThunk } from '../../src/store/store';
import { syncClock } from '../../src/store/thunks/clock';
import { loadHistory } from '../../src/store/thunks/history';
import { loadAllRecordCounts } from '../../src/store/thunks/recordCounts';
import { expireOverdueUndo } from '../../src/store/thunks/undo';
import { launchStore } from '../support/launchStore';
import { recordCelebrations } from '../support/recordCelebrations';
import type { startStore } from '../support/startStore';

/** Drives the real store and SQLite as the screens do, across restarts. */
export class AppDriver {
  private store: AppStore;
  private readonly celebrations: string[][];
  private noteCount = 0;

  constructor(private readonly context: Awaited<ReturnType<typeof startStore>>) {
    this.store = context.store;
    this.celebrations = recordCelebrations(this.store);
  }

  dispatch<Result>(thunk: AppThunk<Result>) {
    return this.store.dispatch(thunk);
  }

  createUniqueNote() {
    this.noteCount += 1;
    return `Note ${this.noteCount}`;
  }

  setClock(timestamp: number, timeZone: string) {
    this.context.clock.setTime(new Date(timestamp).toISOString());
    this.context.clock.timeZone = timeZone;
    this.dispatch(syncClock());
    this.dispatch(expireOverdueUndo());
  }

  async restartApp() {
    this.store = await launchStore(this.context.services);
    recordCelebrations(this.store, this.celebrations);
  }

  /** Returns the person's entries in insertion order. */
  readEntries(personId: string) {
    const sql = 'SELECT * FROM Entry WHERE personId = ? ORDER BY rowid';
    return this.context.database.getAllAsync<Entry>(sql, [personId]);
  }

  async readSnapshot() {
    // Read first, because it waits in the queue behind any reload that `syncClock` started.
    const recordCounts = await this.dispatch(loadAllRecordCounts());
    const state = this.store.getState();
    return {
      people: selectPeople(state),
      activePeople: await Promise.all(
        selectActivePeople(state).map((person) => this.readPersonSnapshot(person)),
      ),
      recordCounts,
      celebrations: this.celebrations,
      hapticCount: this.context.services.hapticCount,
      canUndo: selectUndoableBatch(state) !== null,
      writeFailures: selectWriteFailures(state),
    };
  }

  private async readPersonSnapshot({ id, streakWeekdays }: Person) {
    const { dailyTotals, goals } = await this.dispatch(loadHistory(id));
    const state = this.store.getState();
    return {
      todayCounts: selectTodayCounts(state, id),
      dailyTotals,
      currentStreak: selectCurrentStreak(state, id),
      bestStreak: calculateBestStreak(dailyTotals, { today: selectToday(state), streakWeekdays }),
      goals,
      currentGoal: selectCurrentGoal(state, id),
      entries: await this.readEntries(id),
    };
  }
}
