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
import { reportError } from '../services/reportError';
import type { Services } from '../services/services';
import { boardSetupsSlice } from './slices/boardSetups';
import { celebrationSlice } from './slices/celebration';
import { damageDetected, damageSlice } from './slices/damage';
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
  damageSlice,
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
    queue: new TransactionQueue(services, {
      onDamage: () => store.dispatch(damageDetected()),
      onBackgroundError: (operation, error) => reportError(services, operation, error),
    }),
    cuePlayer: new CuePlayer(services),
  };
  const store: AppStore = configureStore({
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
  return store;
}
