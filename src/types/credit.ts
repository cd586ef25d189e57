export type Credit = {
  title: string;
  by?: string;
  licence?: string;
  /** Where it came from and what was changed. */
  note?: string;
  url?: string;
};
