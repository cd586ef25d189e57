import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ChecklistChoices, DayChoices, SidecarNaming } from '@/types/exports';

type Options = { naming: SidecarNaming; scientificOnly: boolean; stopAtLastPhoto: boolean };

/** Only the trip that was reviewed last keeps its ticks and places. */
type Review = { tripId: string | null; days: ChecklistChoices['days'] };

const initialState: Options & { review: Review } = {
  naming: 'base',
  scientificOnly: false,
  // A trip that ends itself has by then recorded the way to the user's door.
  stopAtLastPhoto: true,
  review: { tripId: null, days: {} },
};

const slice = createSlice({
  name: 'exportOptions',
  initialState,
  reducers: {
    exportOptionsChanged: (state, { payload }: PayloadAction<Partial<Options>>) => ({
      ...state,
      ...payload,
    }),
    dayReviewed(state, action: PayloadAction<DayChoices & { tripId: string; date: string }>) {
      const { tripId, date, place, ticked, forms } = action.payload;
      if (state.review.tripId !== tripId) state.review = { tripId, days: {} };
      const before = state.review.days[date];
      state.review.days[date] = {
        place: place ?? before?.place,
        ticked: { ...before?.ticked, ...ticked },
        forms: { ...before?.forms, ...forms },
      };
    },
  },
});

export const exportOptions = slice.reducer;
export const { exportOptionsChanged, dayReviewed } = slice.actions;
