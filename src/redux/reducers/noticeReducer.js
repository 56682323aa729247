import {createSlice} from '@reduxjs/toolkit';

const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    /** Payload: `{tone: 'success' | 'warning' | 'error', title, description}`. */
    showNotice: (state, {payload}) => payload,
  },
});

export const {showNotice} = noticeSlice.actions;

export const selectNotice = (state) => state.notice;

export default noticeSlice.reducer;
