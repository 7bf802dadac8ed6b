import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { TransactionQueue } from '../db/TransactionQueue';
import { CuePlayer } from '../services/CuePlayer';
import type { Services } from '../services/services';
import { boardSetupsSlice } from './slices/boardSetups';
import { celebrationSlice } from './slices/celebration';
import { dataVersionSlice } from './slices/dataVersion';
import { deviceSlice } from './slices/device';
import { entryBatchSlice } from './slices/entryBatch';
import { groupsSlice } from './slices/groups';
import { peopleSlice } from './slices/people';
import { progressSlice } from './slices/progress';
import { settingsSlice } from './slices/settings';
import { startupSlice } from './slices/startup';
import { writeFailuresSlice } from './slices/writeFailures';

const rootReducer = combineSlices(
  boardSetupsSlice,
  celebrationSlice,
  dataVersionSlice,
  deviceSlice,
  entryBatchSlice,
  groupsSlice,
  peopleSlice,
  progressSlice,
  settingsSlice,
  startupSlice,
  writeFailuresSlice,
);

interface ThunkDependencies {
  services: Services;
  queue: TransactionQueue;
  cuePlayer: CuePlayer;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppAsyncThunk<Result = void> = AppThunk<Promise<Result>>;

export function createStore(services: Services): AppStore {
  const extraArgument: ThunkDependencies = {
    services,
    queue: new TransactionQueue(() => services.openDatabase()),
    cuePlayer: new CuePlayer(services),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks traverse the whole state on every action, which delays a tap.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}
