import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDay } from '../../domain/localDay';

interface ClockState {
  today: LocalDay;
  timeZone: string;
  uses24HourClock: boolean;
}

interface DeviceState extends ClockState {
  isSystemMotionReduced: boolean;
}

// `startApp` replaces the clock values before any screen renders.
const initialState: DeviceState = {
  today: '1970-01-01',
  timeZone: 'UTC',
  uses24HourClock: true,
  isSystemMotionReduced: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, { payload }: PayloadAction<ClockState>) {
      Object.assign(state, payload);
    },
    systemReduceMotionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSystemMotionReduced = payload;
    },
  },
  selectors: {
    selectDevice: (state) => state,
    selectToday: (state) => state.today,
  },
});

export const { clockRead, systemReduceMotionChanged } = deviceSlice.actions;
export const { selectDevice, selectToday } = deviceSlice.selectors;
