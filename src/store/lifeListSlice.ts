import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LifeOrder } from '@/rules/lifeList';

const initialState: { order: LifeOrder } = { order: 'family' };

const slice = createSlice({
  name: 'lifeList',
  initialState,
  reducers: {
    lifeListSorted(state, { payload }: PayloadAction<LifeOrder>) {
      state.order = payload;
    },
  },
});

export const lifeList = slice.reducer;
export const { lifeListSorted } = slice.actions;
