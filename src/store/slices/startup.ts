import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { dataLoaded } from '../events';

export type StartupFailureReason = 'unreadable' | 'unavailable' | 'unsupportedSchema';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; reason: StartupFailureReason; attemptCount: number };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'loading' } as StartupState,
  reducers: {
    startupFailed: (state, { payload: reason }: PayloadAction<StartupFailureReason>) => ({
      status: 'failed' as const,
      reason,
      attemptCount: state.status === 'failed' ? state.attemptCount + 1 : 1,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, () => ({ status: 'ready' }));
  },
  selectors: { selectStartup: (state) => state },
});

export const { startupFailed } = startupSlice.actions;
export const { selectStartup } = startupSlice.selectors;
