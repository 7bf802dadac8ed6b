import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FailureReason } from '../../domain/failureReason';
import { dataLoaded } from '../events';

export type StartupFailureReason = FailureReason | 'unsupportedSchema';

type StartupState =
  { status: 'loading' } | { status: 'ready' } | { status: 'failed'; reason: StartupFailureReason };

export const startupSlice = createSlice({
  name: 'startup',
  initialState: { status: 'loading' } as StartupState,
  reducers: {
    startupFailed: (_state, { payload: reason }: PayloadAction<StartupFailureReason>) => ({
      status: 'failed' as const,
      reason,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, () => ({ status: 'ready' }));
  },
  selectors: { selectStartup: (state) => state },
});

export const { startupFailed } = startupSlice.actions;
export const { selectStartup } = startupSlice.selectors;
