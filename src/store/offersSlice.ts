import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const REMEMBERED = 500;

const initialState: { declined: string[] } = { declined: [] };

const slice = createSlice({
  name: 'offers',
  initialState,
  reducers: {
    offerDeclined(state, { payload }: PayloadAction<string>) {
      state.declined = [...state.declined, payload].slice(-REMEMBERED);
    },
  },
});

export const offers = slice.reducer;
export const { offerDeclined } = slice.actions;
