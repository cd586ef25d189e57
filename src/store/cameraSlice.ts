import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CameraMaker } from '@/types/camera';

const slice = createSlice({
  name: 'camera',
  initialState: { maker: 'canon' as CameraMaker },
  reducers: {
    makerChosen(state, action: PayloadAction<CameraMaker>) {
      state.maker = action.payload;
    },
  },
});

export const camera = slice.reducer;
export const { makerChosen } = slice.actions;
