import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'field',
  initialState: { checksOpen: false },
  reducers: {
    checksToggled(state) {
      state.checksOpen = !state.checksOpen;
    },
  },
});

export const field = slice.reducer;
export const { checksToggled } = slice.actions;
