import {createSlice} from '@reduxjs/toolkit';

const startupSlice = createSlice({
  name: 'startup',
  // 'loading', 'ready', 'newerFormat' or 'failed'
  initialState: 'loading',
  reducers: {
    startupPhaseChanged: (state, {payload}) => payload,
  },
});

export const {startupPhaseChanged} = startupSlice.actions;

export const selectStartupPhase = (state) => state.startup;

export default startupSlice.reducer;
