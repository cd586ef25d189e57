import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhotoFilter } from '@/types/photoFilter';

/** Only the trip that was filtered last keeps its filter, so another one opens with every photo. */
const initialState: { filter: PhotoFilter } = { filter: {} };

const slice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    photosFiltered(state, { payload }: PayloadAction<PhotoFilter>) {
      state.filter = payload;
    },
  },
});

export const journal = slice.reducer;
export const { photosFiltered } = slice.actions;
