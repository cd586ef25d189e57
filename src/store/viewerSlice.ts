import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'viewer',
  initialState: { autoAdvance: true, focusPoint: false },
  reducers: {
    autoAdvanceToggled(state) {
      state.autoAdvance = !state.autoAdvance;
    },
    focusPointToggled(state) {
      state.focusPoint = !state.focusPoint;
    },
  },
});

export const viewer = slice.reducer;
export const { autoAdvanceToggled, focusPointToggled } = slice.actions;
