import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ImportOptions } from '@/types/import';

const initialState: ImportOptions = { pairs: 'both', previewsOnly: false };

const slice = createSlice({
  name: 'importOptions',
  initialState,
  reducers: {
    importOptionsChanged: (state, { payload }: PayloadAction<Partial<ImportOptions>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const importOptions = slice.reducer;
export const { importOptionsChanged } = slice.actions;
