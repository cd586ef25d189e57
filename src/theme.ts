export const ochre = {
  50: '#f5ede0',
  100: '#e8d4b8',
  200: '#d4b88a',
  300: '#c09c5c',
  400: '#ac802e',
  500: '#8b6419',
  600: '#6d4e14',
  700: '#4f380f',
  800: '#31220a',
  900: '#130c05',
} as const;

const day = {
  page: '#f5f0e8',
  card: '#ffffff',
  header: ochre[200],
  headerLine: ochre[300],
  /** A card's border. */
  line: ochre[200],
  /** Between the rows of one card. */
  divider: ochre[100],
  /** A control's border. */
  outline: ochre[500],
  ink: ochre[800],
  soft: ochre[700],
  hint: '#7a5816',
  note: ochre[50],
  tint: ochre[100],
  accent: ochre[400],
  action: ochre[600],
  onAction: '#ffffff',
  success: '#1a6b1a',
  successTint: '#d4e8d4',
  warning: '#7a3d00',
  warningTint: '#fff4e6',
  /** A chart's slow bars. `warning` is made for text, and by day it is too dark to read as amber. */
  amber: '#f5a02e',
  error: '#990000',
  errorTint: '#ffe5e5',
  gold: '#fcd34d',
  onGold: ochre[900],
  scrim: '#130c0599',
};

export type Role = keyof typeof day;
export type Palette = Record<Role, string>;

const dawn: Palette = {
  ...day,
  page: ochre[900],
  card: ochre[800],
  header: ochre[800],
  headerLine: ochre[600],
  line: ochre[600],
  divider: ochre[700],
  outline: ochre[400],
  ink: ochre[50],
  soft: ochre[200],
  hint: '#caa970',
  note: '#402d0c',
  tint: ochre[700],
  action: ochre[300],
  onAction: ochre[900],
  success: '#8fd18f',
  successTint: '#1d3a1a',
  warning: '#ffb866',
  warningTint: '#4a2a08',
  error: '#ff9d94',
  errorTint: '#4a1712',
  scrim: '#000000b3',
};

/** Inside the dark lead card, by day and at dawn. */
const lead: Palette = { ...dawn, page: ochre[800] };

/** Neutral, because ochre around a photo skews how plumage looks. */
const viewer: Palette = {
  ...dawn,
  page: '#111111',
  card: '#242424',
  header: '#242424',
  headerLine: '#363636',
  line: '#454545',
  divider: '#363636',
  outline: '#8a8a8a',
  ink: '#f2f2f2',
  soft: '#b8b8b8',
  hint: '#a8a8a8',
  note: '#363636',
  tint: '#363636',
  accent: '#8a8a8a',
  action: '#f2f2f2',
  onAction: '#111111',
};

/** X-Ray's bands. They differ in lightness too, and none is a colour of leaves or bark. */
export const focusColors = { sharp: '#22e5ff', fair: '#ffe14d', soft: '#ff3d8b' } as const;

/** The base map's ground. Its lines and names take the roles above. */
export const mapColors = {
  day: { land: '#f1e6cf', water: '#bcd3d0', shallows: '#cfe0da', shore: '#7fa3a1' },
  dawn: { land: '#2a1d09', water: '#0f1f22', shallows: '#172d30', shore: '#41666a' },
} as const;

export const palettes = { day, dawn, lead, viewer } satisfies Record<string, Palette>;
export type PaletteName = keyof typeof palettes;

/** A role as class names and CSS variables spell it: `onAction` is `on-action`. */
export function roleToken(role: string): string {
  return role.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
}
