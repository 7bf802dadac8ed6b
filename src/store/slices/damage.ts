import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecoveryReport } from '../../domain/recoveryReport';
import { dataLoaded } from '../events';
import { startupFailed } from './startup';

type DamageState =
  | { status: 'none' }
  /** The banner offers Recover, and the app stays usable as far as the file allows. */
  | { status: 'detected' }
  /** The damage screen replaces the app. */
  | { status: 'reviewing' }
  /** The result screen replaces the app. */
  | { status: 'recovered'; report: RecoveryReport };

export const damageSlice = createSlice({
  name: 'damage',
  initialState: { status: 'none' } as DamageState,
  reducers: {
    damageDetected: (state) => (state.status === 'none' ? { status: 'detected' as const } : state),
    damageScreenOpened: () => ({ status: 'reviewing' as const }),
    damageScreenClosed: () => ({ status: 'detected' as const }),
    dataRecovered: (_state, { payload: report }: PayloadAction<RecoveryReport>) => ({
      status: 'recovered' as const,
      report,
    }),
    recoveryReportDismissed: () => ({ status: 'none' as const }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(dataLoaded, () => ({ status: 'none' }))
      .addCase(startupFailed, (_state, { payload: reason }) => ({
        status: reason === 'damage' ? 'detected' : 'none',
      }));
  },
  selectors: {
    selectDamage: (state) => state,
    selectIsDamaged: (state) => state.status === 'detected' || state.status === 'reviewing',
  },
});

export const {
  recoveryReportDismissed,
  damageDetected,
  damageScreenClosed,
  damageScreenOpened,
  dataRecovered,
} = damageSlice.actions;
export const { selectDamage, selectIsDamaged } = damageSlice.selectors;
