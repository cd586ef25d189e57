import { reviewDay } from '@/exports/checklistReview';
import { dayReviewed } from '@/store/exportSlice';
import { useAppDispatch } from '@/store/store';
import type { ChecklistChoices, DayChoices } from '@/types/exports';

import { useCoreQuery } from './useCoreQuery';
import { useExportOptions, useShareExport } from './useExports';

export function useChecklistReview(tripId: string) {
  const dispatch = useAppDispatch();
  const { review, scientificOnly } = useExportOptions().options;
  const query = useCoreQuery(
    ['exports.checklistDays', tripId],
    (core) => core.exports.checklistDays(tripId),
    ['photos', 'lifeList', 'places'],
    { fleeting: true },
  );
  const drafts = query.data ?? [];
  const choices: ChecklistChoices = {
    days: review.tripId === tripId ? review.days : {},
    scientificOnly,
  };
  const days = drafts.map((day) => reviewDay(day, choices.days[day.date]));
  const names = days.flatMap(({ reported }) => reported.map(({ form }) => form.scientificName));

  return {
    query,
    days,
    speciesCount: new Set(names).size,
    choose: (date: string, change: DayChoices) =>
      void dispatch(dayReviewed({ tripId, date, ...change })),
    share: useShareExport((core) => core.exports.checklist(tripId, drafts, choices)),
  };
}
