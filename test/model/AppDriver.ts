import type { UnknownAction } from '@reduxjs/toolkit';

import type { Entry, EntryKind } from '../../src/domain/entry';
import { selectCurrentGoal } from '../../src/store/selectors';
import { selectBehaviors } from '../../src/store/slices/boardSetups';
import type { AppStore, AppThunk } from '../../src/store/store';
import { syncClock } from '../../src/store/thunks/clock';
import { expireOverdueUndo } from '../../src/store/thunks/undo';
import { flushPromises } from '../support/flushPromises';
import { launchStore } from '../support/launchStore';
import { recordCelebrations } from '../support/recordCelebrations';
import type { startStore } from '../support/startStore';

/** Drives the real store and SQLite as the screens do, across restarts. */
export class AppDriver {
  readonly celebrations: string[][];
  private store: AppStore;

  constructor(private readonly context: Awaited<ReturnType<typeof startStore>>) {
    this.store = context.store;
    this.celebrations = recordCelebrations(this.store);
  }

  get state() {
    return this.store.getState();
  }

  get services() {
    return this.context.services;
  }

  dispatch<Result>(action: AppThunk<Result> | UnknownAction) {
    return this.store.dispatch(action as AppThunk<Result>);
  }

  async setClock({ now, timeZone }: { now: number; timeZone: string }) {
    this.context.clock.setTime(new Date(now).toISOString());
    this.context.clock.timeZone = timeZone;
    this.dispatch(syncClock());
    this.dispatch(expireOverdueUndo());
    // An earlier date starts a reload.
    await flushPromises();
  }

  async restartApp() {
    this.store = await launchStore(this.services);
    recordCelebrations(this.store, this.celebrations);
  }

  getCurrentGoal(personId: string) {
    return selectCurrentGoal(this.state, personId);
  }

  listBehaviors(personId: string, kind: EntryKind) {
    return selectBehaviors(this.state, personId).filter((behavior) => behavior.kind === kind);
  }

  /** Returns the person's rows in insertion order. */
  readEntries(personId: string) {
    const sql = 'SELECT * FROM Entry WHERE personId = ? ORDER BY rowid';
    return this.context.database.getAllAsync<Entry & { amount: number }>(sql, [personId]);
  }
}
