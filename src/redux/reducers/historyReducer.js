import {createSlice} from '@reduxjs/toolkit';

// Entries stay in storage. An open history screen reloads when `revision` changes.
const historySlice = createSlice({
  name: 'history',
  initialState: {revision: 0},
  reducers: {
    historyChanged: (state) => {
      state.revision += 1;
    },
  },
});

export const {historyChanged} = historySlice.actions;

export const selectHistoryRevision = (state) => state.history.revision;

export default historySlice.reducer;
