import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { settingsSchema, type Settings } from '@/types/settings';

type State = {
  status: 'loading' | 'ready' | 'failed';
  saved: Settings;
  /** Changes on their way to the core, oldest first. Screens show them at once. */
  saving: Partial<Settings>[];
};

const initialState: State = { status: 'loading', saved: settingsSchema.parse({}), saving: [] };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded(state, { payload }: PayloadAction<Settings>) {
      state.status = 'ready';
      state.saved = payload;
    },
    settingsFailed(state) {
      if (state.status === 'loading') state.status = 'failed';
    },
    saveStarted(state, { payload }: PayloadAction<Partial<Settings>>) {
      state.saving.push(payload);
    },
    /** With null, the save failed and its change is taken back. */
    saveEnded(state, { payload }: PayloadAction<Settings | null>) {
      state.saving.shift();
      state.saved = payload ?? state.saved;
    },
  },
  selectors: {
    selectSettings: createSelector(
      [(state: State) => state.saved, (state: State) => state.saving],
      (saved, saving) =>
        saving.reduce<Settings>((all, change) => ({ ...all, ...change }), { ...saved }),
    ),
  },
});

export const { settingsLoaded, settingsFailed, saveStarted, saveEnded } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
