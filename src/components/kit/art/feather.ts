/** The mark, in a square of 100. The app icons are rendered from the same outlines. */
export const FEATHER = {
  tilt: 'rotate(38 50 50)',
  /** With the quill. */
  leftVane:
    'M55 -5C42 4 34 20 33 37L41.5 47L33 43.5C33.4 57 38 68 46.2 76C46.9 86 48.6 96 50.8 104.5Q52 106 52.4 104C47.4 70 47.6 28 55 -5Z',
  rightVane:
    'M56 -4.5C63 5 67 16 67.4 26L58.6 36L67.5 32.4C67.4 38 66.6 44 65.4 49L57.6 57L63.8 55.4C61.4 63 57.4 70 51.8 75C50 48 51 21 56 -4.5Z',
};
